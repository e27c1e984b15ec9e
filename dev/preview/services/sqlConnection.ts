import { wrap } from 'comlink'
import type { SqlConnection } from '@/services/sqlConnection'
import { failCommitsWhenFull } from '../../fakes/fullStorage'
import { switches } from '../switches'

const SLOW_QUERY_DELAY_MS = 3000

const worker = wrap<SqlConnection>(
  new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  }),
)

const connection: SqlConnection = {
  async execute(sql, parameters) {
    const { database } = switches.getState()
    if (database === 'broken') throw new Error('file is not a database')
    if (database === 'slow' && sql.startsWith('SELECT')) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_DELAY_MS))
    }
    return worker.execute(sql, parameters)
  },
}

export async function openSqlConnection(): Promise<SqlConnection> {
  return failCommitsWhenFull(
    connection,
    () => switches.getState().storage === 'full',
  )
}
