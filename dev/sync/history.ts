import { RECORD_TABLES } from '@/database/transaction'
import type { SqlConnection } from '@/services/sqlConnection'

const DELETED = 'deleted'

export interface RecordVersion {
  songId: string | null
  stamp: number
  /** The row as JSON, or `DELETED`. */
  content: string
}

/** Every synced row of a device, by `<type> <id>`. */
export type Snapshot = Map<string, RecordVersion>

export interface Edit extends RecordVersion {
  deviceId: string
  isAutomatic: boolean
  /** The content that the device showed when it made the edit. */
  previousContent: string | undefined
}

export async function takeSnapshot(
  connection: SqlConnection,
): Promise<Snapshot> {
  const snapshot: Snapshot = new Map()
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    for (const { updatedAt, ...row } of await connection.execute(
      `SELECT * FROM ${table}`,
    )) {
      snapshot.set(`${type} ${row.id}`, {
        songId: (row.songId ?? null) as string | null,
        stamp: updatedAt as number,
        content: row.deleted ? DELETED : JSON.stringify(row),
      })
    }
  }
  return snapshot
}

/** Whether `winner` is an automatic write, and a user edited the same version of the record. */
function hasBeatenUserEdit(winner: Edit, edits: Edit[]): boolean {
  const { isAutomatic, previousContent } = winner
  return (
    isAutomatic &&
    edits.filter(({ content }) => content === previousContent).length === 1 &&
    edits.some(
      (edit) => !edit.isAutomatic && edit.previousContent === previousContent,
    )
  )
}

/** Every edit that any device made, against which the final library is judged. */
export class History {
  private readonly editsByKey = new Map<string, Edit[]>()

  /** `futureMs` is the time from which the server replaces a stamp with its own. */
  constructor(private readonly futureMs: number) {}

  get editCount(): number {
    return [...this.editsByKey.values()].flat().length
  }

  recordEdits(
    deviceId: string,
    isAutomatic: boolean,
    before: Snapshot,
    after: Snapshot,
  ): void {
    for (const [key, version] of after) {
      const previous = before.get(key)
      if (previous?.stamp === version.stamp) continue
      const edit = {
        ...version,
        deviceId,
        isAutomatic,
        previousContent: previous?.content,
      }
      this.editsByKey.set(key, [...(this.editsByKey.get(key) ?? []), edit])
    }
  }

  /** Describes each record of `final` that the edits cannot account for. */
  findViolations(final: Snapshot): string[] {
    return [...this.editsByKey].flatMap(([key, edits]) => {
      const content = final.get(key)?.content
      const problem = this.findProblem(key, edits, content)
      return problem
        ? [
            `${key} ${problem}. It is ${content}, after ${JSON.stringify(edits)}`,
          ]
        : []
    })
  }

  private isSongDeleted(key: string): boolean {
    return (
      key.startsWith('song ') &&
      (this.editsByKey.get(key) ?? []).some(
        ({ content }) => content === DELETED,
      )
    )
  }

  private findProblem(
    key: string,
    edits: Edit[],
    content: string | undefined,
  ): string | null {
    if (this.isSongDeleted(key))
      return content === DELETED ? null : 'returned after its deletion'
    if (this.isSongDeleted(`song ${edits[0].songId}`))
      return content === undefined ? null : 'outlived its song'

    const [winner, repeatedWinner] = edits.filter(
      (edit) => edit.content === content,
    )
    if (!winner) return 'matches no edit'
    // Undo can write the same row twice, and then the content does not identify the edit.
    if (!repeatedWinner) {
      if (edits.some(({ previousContent }) => previousContent === content))
        return 'lost an edit to the version that the edit replaced'
      if (hasBeatenUserEdit(winner, edits))
        return 'lost a user’s edit to late lyrics'
    }
    // The server's own time decides for a clock that is far ahead, and the history cannot know it.
    if (edits.some(({ stamp }) => stamp >= this.futureMs)) return null

    const latest = edits.reduce((first, second) =>
      (first.stamp - second.stamp ||
        first.deviceId.localeCompare(second.deviceId)) > 0
        ? first
        : second,
    )
    return latest.content === content ? null : 'is not the latest edit'
  }
}
