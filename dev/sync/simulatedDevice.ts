import { createApiClient } from '@/api/client'
import { type Database, openDatabase } from '@/database/database'
import { createSyncEngine, type SyncEngine } from '@/features/sync/syncEngine'
import type { SqlConnection } from '@/services/sqlConnection'
import { createFakeCloudAccount } from '../fakes/cloudAccount'
import { openMemoryConnection } from '../sqlite/memoryConnection'

/** The app's real database and sync engine, in surroundings that can be made to fail. */
export class SimulatedDevice {
  database!: Database
  engine!: SyncEngine
  isOnline = true
  /** The test login, or null for no cloud account. */
  login: string | null
  getNowMs = (): number => Date.now()
  /** Runs before a request leaves. Throwing loses the request. */
  onRequest = async (_method: string, _body: unknown): Promise<void> => {}
  /** Runs once the server has answered. Throwing loses the response. */
  onResponse = async (_method: string): Promise<void> => {}
  /** The process dies when this reaches zero. */
  statementsUntilKill = Infinity

  private constructor(
    readonly id: string,
    private readonly serverUrl: string,
    private readonly storage: SqlConnection,
    login: string,
  ) {
    this.login = login
  }

  /** Returns a new installation, whose sync is still off. */
  static async install(
    id: string,
    serverUrl: string,
    login: string,
  ): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(
      id,
      serverUrl,
      await openMemoryConnection(),
      login,
    )
    await device.launch()
    return device
  }

  get isKilled(): boolean {
    return this.statementsUntilKill <= 0
  }

  /** Starts the app with nothing but what it had committed. */
  async launch(): Promise<void> {
    // SQLite undoes a dead process's open transaction. The savepoint opens one if there is none.
    await this.storage.execute('SAVEPOINT launch')
    await this.storage.execute('ROLLBACK')
    this.statementsUntilKill = Infinity
    this.database = await openDatabase(
      {
        execute: async (sql, parameters) => {
          this.statementsUntilKill -= 1
          if (this.isKilled) throw new Error('The process was killed')
          return this.storage.execute(sql, parameters)
        },
      },
      () => this.getNowMs(),
    )

    const apiClient = createApiClient(this.serverUrl)
    apiClient.interceptors.request.use(async (config) => {
      await this.onRequest(config.method ?? '', config.data)
      return config
    })
    apiClient.interceptors.response.use(async (response) => {
      await this.onResponse(response.config.method ?? '')
      return response
    })
    this.engine = createSyncEngine({
      database: this.database,
      deviceId: this.id,
      services: {
        apiClient,
        cloudAccount: createFakeCloudAccount(() => this.login),
        network: {
          getConnectionType: () => (this.isOnline ? 'wifi' : 'offline'),
          subscribe: () => () => {},
        },
      },
    })
  }

  /** Reads storage directly, so that inspecting a device cannot kill it. */
  inspect<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return operation(this.storage)
  }
}
