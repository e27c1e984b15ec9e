import { randomUUID } from 'node:crypto'
import type { Change } from '@/domain/editing/replayChange'
import type { Recording } from '@/domain/sheet/model'
import { type RandomSource, createRandomSource } from './randomSource'
import { History, type Snapshot, takeSnapshot } from './history'
import { RANDOM_EDITS } from './randomEdits'
import { applyLateLyrics, saveRecordedSong } from './recordedSong'
import { SimulatedDevice } from './simulatedDevice'

const STEP_COUNT = 80
const STEP_MS = 500
const MINUTE_MS = 60_000
/** The last is beyond what the server accepts, so it replaces that device's stamps. */
const CLOCK_SKEWS_MS = [0, 0, 0, -10 * MINUTE_MS, 3 * MINUTE_MS, 60 * MINUTE_MS]

export interface SimulationResult {
  violations: string[]
  counts: { edits: number; syncs: number; lostMessages: number; kills: number }
}

function describeSnapshot(snapshot: Snapshot): string {
  return JSON.stringify(
    [...snapshot].sort(([first], [second]) => first.localeCompare(second)),
  )
}

class Simulation {
  private readonly login = randomUUID()
  private readonly random: RandomSource
  private readonly devices: SimulatedDevice[] = []
  private readonly syncingDevices = new Set<SimulatedDevice>()
  private readonly pendingLyrics: {
    device: SimulatedDevice
    recording: Recording
  }[] = []
  private readonly undoStacks: Record<string, Change[]> = {}
  private readonly deletionsSeen = new Set<string>()
  private readonly violations: string[] = []
  private readonly counts = { syncs: 0, lostMessages: 0, kills: 0 }
  // Starting in the past keeps each stamp's relation to the server's clock the same in every run.
  private nowMs = Date.now() - 10 * MINUTE_MS
  private readonly history = new History(Date.now() + 5 * MINUTE_MS)
  private hasFaults = false

  constructor(
    private readonly serverUrl: string,
    seed: number,
  ) {
    this.random = createRandomSource(seed)
  }

  async run(): Promise<SimulationResult> {
    for (const id of ['a', 'b', 'c'])
      this.devices.push(await this.addDevice(id))
    await this.recordSong(this.devices[0])
    await this.deliverLyrics()
    await this.recordSong(this.devices[0])
    await this.syncUntilConverged()

    this.hasFaults = true
    for (let step = 0; step < STEP_COUNT; step += 1)
      await this.runStep(this.random.pickItem(this.devices))
    this.hasFaults = false
    await this.syncUntilConverged()

    const newDevice = await this.addDevice('d')
    const expected = await newDevice.inspect(takeSnapshot)
    for (const device of this.devices) {
      if (
        describeSnapshot(await device.inspect(takeSnapshot)) !==
        describeSnapshot(expected)
      ) {
        this.violations.push(`device ${device.id} differs from a new device`)
      }
    }
    return {
      violations: [
        ...this.violations,
        ...this.history.findViolations(expected),
      ],
      counts: { ...this.counts, edits: this.history.editCount },
    }
  }

  private async addDevice(id: string): Promise<SimulatedDevice> {
    const device = await SimulatedDevice.install(id, this.serverUrl, this.login)
    const skewMs = this.random.pickItem(CLOCK_SKEWS_MS)
    device.getNowMs = () => this.nowMs + skewMs
    device.onRequest = device.onResponse = () => this.disturbTransfer(device)
    await device.engine.turnOn()
    return device
  }

  private async runStep(device: SimulatedDevice): Promise<void> {
    const { random } = this
    if (random.isTrue(0.1))
      device.isOnline = !device.isOnline || random.isTrue(0.3)
    if (random.isTrue(0.06)) await this.recordSong(device)
    if (random.isTrue(0.06)) await this.deliverLyrics()
    await (random.isTrue(0.6)
      ? this.editLibrary(device)
      : this.syncDevice(device))
  }

  /** While a message travels, its device edits, another device syncs, or the message is lost. */
  private async disturbTransfer(device: SimulatedDevice): Promise<void> {
    if (!this.hasFaults) return
    if (device.statementsUntilKill === Infinity && this.random.isTrue(0.15))
      await this.editLibrary(device)
    if (this.random.isTrue(0.1))
      await this.syncDevice(this.random.pickItem(this.devices))
    if (this.random.isTrue(0.1)) {
      this.counts.lostMessages += 1
      throw new Error('The message was lost')
    }
  }

  /** Runs `write`, and adds what it changed to the history. */
  private async trackWrite<Result>(
    device: SimulatedDevice,
    origin: 'user' | 'automatic',
    write: () => Promise<Result>,
  ): Promise<Result> {
    this.nowMs += STEP_MS
    const before = await device.inspect(takeSnapshot)
    const result = await write()
    this.history.recordEdits(
      device.id,
      origin === 'automatic',
      before,
      await device.inspect(takeSnapshot),
    )
    return result
  }

  private editLibrary(device: SimulatedDevice): Promise<void> {
    const edit = this.random.pickItem(RANDOM_EDITS)
    const context = {
      random: this.random,
      undoStack: (this.undoStacks[device.id] ??= []),
      reportViolation: (violation: string) => this.violations.push(violation),
    }
    return this.trackWrite(device, 'user', () =>
      device.database.write((transaction) => edit(transaction, context)),
    )
  }

  private async recordSong(device: SimulatedDevice): Promise<void> {
    const recording = await this.trackWrite(device, 'user', () =>
      saveRecordedSong(device.database, this.random),
    )
    this.pendingLyrics.push({ device, recording })
  }

  private async deliverLyrics(): Promise<void> {
    const pending = this.pendingLyrics.shift()
    if (!pending) return
    const { device, recording } = pending
    await this.trackWrite(device, 'automatic', () =>
      applyLateLyrics(device.database, recording),
    )
  }

  private async syncDevice(device: SimulatedDevice): Promise<void> {
    if (this.syncingDevices.has(device)) return
    this.syncingDevices.add(device)
    this.counts.syncs += 1
    await this.checkDeletions(device)
    if (this.random.isTrue(0.25)) {
      device.statementsUntilKill = this.random.pickItem(
        Array.from({ length: 40 }, (_, index) => index + 1),
      )
    }
    await device.engine.syncLibrary()
    if (device.isKilled) {
      this.counts.kills += 1
      await device.launch()
    }
    device.statementsUntilKill = Infinity
    await this.checkDeletions(device)
    this.syncingDevices.delete(device)
  }

  /** A song must not return on a device, even for a moment. */
  private async checkDeletions(device: SimulatedDevice): Promise<void> {
    for (const { id, deleted } of await device.inspect((connection) =>
      connection.execute('SELECT id, deleted FROM songs'),
    )) {
      const key = `song ${id} on device ${device.id}`
      if (deleted) this.deletionsSeen.add(key)
      else if (this.deletionsSeen.has(key))
        this.violations.push(`${key} returned after its deletion`)
    }
  }

  /** Two rounds: in the first every device pushes, and in the second every device pulls. */
  private async syncUntilConverged(): Promise<void> {
    for (const device of [...this.devices, ...this.devices]) {
      device.isOnline = true
      const { kind } = await device.engine.syncLibrary()
      if (kind !== 'upToDate')
        this.violations.push(
          `device ${device.id} ended a faultless sync as ${kind}`,
        )
    }
  }
}

/** Runs three devices of one new account through random edits and faults. */
export function simulateDevices(
  serverUrl: string,
  seed: number,
): Promise<SimulationResult> {
  return new Simulation(serverUrl, seed).run()
}
