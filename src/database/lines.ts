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
import type { RecordType, Transaction } from './transaction'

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
    'SELECT id, "index", kind, text, startSec, endSec, deleted FROM lines WHERE songId = ?',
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
    lineRows.map(({ id, index, kind, text, startSec, endSec, deleted }) => ({
      line: {
        id,
        index,
        kind: LINE_KINDS.includes(kind) ? kind : 'comment',
        text,
        startSec,
        endSec,
        words: [],
        placements: [],
      },
      isDeleted: deleted === 1,
    })),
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

/** Writes the lines, words and placements that differ between two versions of a sheet. */
export async function saveLineChanges(
  transaction: Transaction,
  songId: string,
  previousLines: Line[],
  nextLines: Line[],
): Promise<void> {
  const previousChanged = excludeLines(previousLines, nextLines)
  const nextChanged = excludeLines(nextLines, previousLines)

  async function saveRowChanges(
    type: RecordType,
    toRows: (line: Line) => RecordRow[],
  ): Promise<void> {
    const previousRows = previousChanged.flatMap(toRows)
    const nextRows = nextChanged.flatMap(toRows)
    const previousRowById = new Map(previousRows.map((row) => [row.id, row]))
    const nextIds = new Set(nextRows.map((row) => row.id))
    await transaction.saveRecords(
      type,
      nextRows.filter((row) => !isSameRow(row, previousRowById.get(row.id))),
    )
    await transaction.deleteRecords(
      type,
      previousRows
        .filter(({ id }) => !nextIds.has(id))
        .map(({ id }) => ({ songId, id })),
    )
  }

  await saveRowChanges('line', (line) => [toLineRow(line, songId)])
  await saveRowChanges('word', (line) =>
    line.words.map((word) => toWordRow(word, line.id, songId)),
  )
  await saveRowChanges('placement', (line) =>
    line.placements.map((placement) =>
      toPlacementRow(placement, line.id, songId),
    ),
  )
}

function excludeLines(lines: Line[], excludedLines: Line[]): Line[] {
  const excluded = new Set(excludedLines)
  return lines.filter((line) => !excluded.has(line))
}

function isSameRow(row: RecordRow, otherRow: RecordRow | undefined): boolean {
  return (
    otherRow !== undefined &&
    Object.keys(row).every((column) => row[column] === otherRow[column])
  )
}
