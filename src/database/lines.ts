import { assembleLines } from '@/domain/sheet/assemble'
import {
  type ChordPlacement,
  type Line,
  LINE_KINDS,
  type Word,
} from '@/domain/sheet/model'
import type { SqlConnection } from '@/services/sqlConnection'
import {
  type RecordRow,
  toLineRow,
  toPlacementRow,
  toWordRow,
} from './songRows'
import { selectRows } from './sql'
import type { Transaction } from './transaction'

type LineRow = Omit<Line, 'words' | 'placements'> & { deleted: number }
type WordRow = Word & { lineId: string; deleted: number }
type PlacementRow = Omit<
  ChordPlacement,
  'alternatives' | 'edited' | 'moved'
> & {
  lineId: string
  alternatives: string
  edited: number
  moved: number
}

export async function loadLines(
  connection: SqlConnection,
  songId: string,
): Promise<Line[]> {
  const lineRows = await selectRows<LineRow>(
    connection,
    'SELECT id, "index", kind, text, startSec, endSec, barCount, deleted FROM lines WHERE songId = ?',
    [songId],
  )
  const wordRows = await selectRows<WordRow>(
    connection,
    'SELECT id, lineId, "index", text, startSec, endSec, deleted FROM words WHERE songId = ?',
    [songId],
  )
  const placementRows = await selectRows<PlacementRow>(
    connection,
    `SELECT id, lineId, wordId, "index", characterOffset, chord, writtenChord,
       timeSec, barIndex, alternatives, edited, moved
     FROM placements WHERE songId = ? AND deleted = 0`,
    [songId],
  )
  return assembleLines(
    lineRows.map(
      ({ id, index, kind, text, startSec, endSec, barCount, deleted }) => ({
        line: {
          id,
          index,
          kind: LINE_KINDS.includes(kind) ? kind : 'comment',
          text,
          startSec,
          endSec,
          barCount,
          words: [],
          placements: [],
        },
        isDeleted: deleted === 1,
      }),
    ),
    wordRows.map(({ id, lineId, index, text, startSec, endSec, deleted }) => ({
      word: { id, index, text, startSec, endSec },
      lineId,
      isDeleted: deleted === 1,
    })),
    placementRows.map((row) => ({
      placement: {
        id: row.id,
        index: row.index,
        wordId: row.wordId,
        characterOffset: row.characterOffset,
        chord: row.chord,
        writtenChord: row.writtenChord,
        timeSec: row.timeSec,
        barIndex: row.barIndex,
        alternatives: row.alternatives ? row.alternatives.split(' ') : [],
        edited: row.edited === 1,
        moved: row.moved === 1,
      },
      lineId: row.lineId,
    })),
  )
}

type SheetRecordType = 'line' | 'word' | 'placement'

const SHEET_RECORD_TYPES: SheetRecordType[] = ['line', 'word', 'placement']

function listRows(
  type: SheetRecordType,
  lines: Line[],
  songId: string,
): RecordRow[] {
  return lines.flatMap((line) => {
    if (type === 'line') return toLineRow(line, songId)
    return type === 'word'
      ? line.words.map((word) => toWordRow(word, line.id, songId))
      : line.placements.map((placement) =>
          toPlacementRow(placement, line.id, songId),
        )
  })
}

function listChangedRows(
  previousRows: RecordRow[],
  nextRows: RecordRow[],
): RecordRow[] {
  const previousRowById = new Map(previousRows.map((row) => [row.id, row]))
  return nextRows.filter((row) => {
    const previousRow = previousRowById.get(row.id)
    return Object.keys(row).some(
      (column) => row[column] !== previousRow?.[column],
    )
  })
}

function excludeLines(lines: Line[], excludedLines: Line[]): Line[] {
  const excluded = new Set(excludedLines)
  return lines.filter((line) => !excluded.has(line))
}

/** Writes the lines, words and placements that differ between two versions of a sheet. */
export async function saveLineChanges(
  transaction: Transaction,
  songId: string,
  previousLines: Line[],
  nextLines: Line[],
): Promise<void> {
  const previousChanged = excludeLines(previousLines, nextLines)
  const nextChanged = excludeLines(nextLines, previousLines)
  for (const type of SHEET_RECORD_TYPES) {
    const previousRows = listRows(type, previousChanged, songId)
    const nextRows = listRows(type, nextChanged, songId)
    const nextIds = new Set(nextRows.map((row) => row.id))
    await transaction.saveRecords(type, listChangedRows(previousRows, nextRows))
    await transaction.deleteRecords(
      type,
      previousRows
        .filter(({ id }) => !nextIds.has(id))
        .map(({ id }) => ({ songId, id })),
    )
  }
}

/** The words and placements that have lost their parent, and the lines that they name. */
async function listOrphanIds(
  connection: SqlConnection,
  songId: string,
): Promise<Set<string>> {
  const rows = await selectRows<{ id: string; lineId: string }>(
    connection,
    `SELECT id, lineId FROM words WHERE songId = ?1 AND deleted = 0
       AND lineId NOT IN (SELECT id FROM lines WHERE songId = ?1 AND deleted = 0)
     UNION ALL
     SELECT id, lineId FROM placements WHERE songId = ?1 AND deleted = 0
       AND coalesce(wordId, lineId) NOT IN (
         SELECT id FROM words WHERE songId = ?1 AND deleted = 0
         UNION ALL SELECT id FROM lines WHERE songId = ?1 AND deleted = 0 AND kind = 'chords'
       )`,
    [songId],
  )
  return new Set(rows.flatMap(({ id, lineId }) => [id, lineId]))
}

/**
 * An orphan's position follows from its neighbors, so an edit of those can move
 * it. This stores the position that `lines` shows, for such orphans only: each
 * write could overwrite another device's edit of that record.
 */
export async function pinDisplacedOrphans(
  transaction: Transaction,
  songId: string,
  lines: Line[],
): Promise<void> {
  const orphanIds = await listOrphanIds(transaction, songId)
  // Pinning one orphan can displace another.
  for (let hasPinned = orphanIds.size > 0; hasPinned;) {
    hasPinned = false
    const loadedLines = await loadLines(transaction, songId)
    for (const type of SHEET_RECORD_TYPES) {
      const displacedRows = listChangedRows(
        listRows(type, loadedLines, songId),
        listRows(type, lines, songId),
      ).filter(({ id }) => orphanIds.has(id))
      await transaction.saveRecords(type, displacedRows)
      displacedRows.forEach(({ id }) => orphanIds.delete(id))
      hasPinned ||= displacedRows.length > 0
    }
  }
}
