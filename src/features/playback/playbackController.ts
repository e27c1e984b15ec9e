import { createStore, type StoreApi } from 'zustand'
import { synthesizeChord } from '@/domain/playback/synthesizeChord'
import {
  isInRange,
  joinRanges,
  type TimeRange,
} from '@/domain/playback/timeline'
import type { AudioPlayer } from '@/services/playback/audioPlayer'

const PLAYBACK_RATES = [1, 0.75, 0.5]

export interface PlaybackState {
  status: 'closed' | 'loading' | 'playing' | 'paused'
  positionSec: number
  rate: number
  loop: TimeRange | null
}

/** A stretch of a recording to play under a chord. */
export interface Excerpt extends TimeRange {
  path: string
}

export interface PlaybackController {
  store: StoreApi<PlaybackState>
  play: (path: string) => void
  /** Also silences a chord. */
  pause: () => void
  close: () => void
  /** Leaves the loop when `positionSec` is outside it. */
  seek: (positionSec: number) => void
  /** Plays from the line, or stretches an active loop to include it. */
  selectLine: (line: TimeRange) => void
  cycleRate: () => void
  setLoop: (loop: TimeRange | null) => void
  /** Strums MIDI `pitches`, over `excerpt` when there is one. */
  playChord: (pitches: number[], excerpt?: Excerpt) => void
}

const CLOSED_STATE = { status: 'closed', positionSec: 0, loop: null } as const

export function createPlaybackController(
  player: AudioPlayer,
  onError: (error: unknown) => void,
): PlaybackController {
  const store = createStore<PlaybackState>(() => ({ ...CLOSED_STATE, rate: 1 }))
  let recordingPath = ''
  /** Grows with each command, so that the result of an earlier one is ignored. */
  let commandCount = 0

  const isSounding = (): boolean =>
    ['loading', 'playing'].includes(store.getState().status)

  function pause(): void {
    commandCount++
    player.stop()
    if (isSounding()) store.setState({ status: 'paused' })
  }

  function runCommand(
    command: (isLatest: () => boolean) => Promise<void>,
  ): void {
    const commandNumber = ++commandCount
    const isLatest = (): boolean => commandNumber === commandCount
    command(isLatest).catch((error: unknown) => {
      if (!isLatest()) return
      pause()
      onError(error)
    })
  }

  function startRecording(): void {
    const { status, positionSec, rate, loop } = store.getState()
    const startSec =
      loop && !isInRange(positionSec, loop) ? loop.startSec : positionSec
    store.setState({
      status:
        status === 'closed' || status === 'loading' ? 'loading' : 'playing',
      positionSec: startSec,
    })
    runCommand(async (isLatest) => {
      await player.playRecording({
        path: recordingPath,
        startSec,
        rate,
        loop,
        onPosition: (nextSec) => store.setState({ positionSec: nextSec }),
        onEnd() {
          pause()
          store.setState({ positionSec: 0 })
        },
        onInterruption: pause,
      })
      if (isLatest()) store.setState({ status: 'playing' })
    })
  }

  function updateState(changes: Partial<PlaybackState>): void {
    store.setState(changes)
    if (isSounding()) startRecording()
  }

  return {
    store,
    pause,

    play(path) {
      recordingPath = path
      startRecording()
    },

    close() {
      pause()
      store.setState(CLOSED_STATE)
      player.release().catch(onError)
    },

    seek(positionSec) {
      const { loop } = store.getState()
      updateState({
        positionSec,
        loop: loop && isInRange(positionSec, loop) ? loop : null,
      })
    },

    selectLine(line) {
      const { loop } = store.getState()
      if (loop && !isInRange(line.startSec, loop)) {
        updateState({ loop: joinRanges(loop, line) })
      } else {
        updateState({ positionSec: line.startSec })
      }
    },

    cycleRate() {
      const position = PLAYBACK_RATES.indexOf(store.getState().rate)
      updateState({
        rate: PLAYBACK_RATES[(position + 1) % PLAYBACK_RATES.length],
      })
    },

    setLoop: (loop) => updateState({ loop }),

    playChord(pitches, excerpt) {
      pause()
      runCommand(async (isLatest) => {
        const samples = synthesizeChord(pitches, player.sampleRate)
        if (excerpt) {
          await player.playRecording({
            path: excerpt.path,
            startSec: excerpt.startSec,
            rate: 1,
            loop: null,
            onPosition: (positionSec) =>
              positionSec >= excerpt.endSec && pause(),
            onEnd: pause,
            onInterruption: pause,
          })
        }
        if (isLatest()) await player.playSamples(samples)
      })
    },
  }
}
