import { getLeft, getRight, SMALL_PRINT_RATIO } from './fragment'
import {
  hasChords,
  isChordRow,
  isLyricRow,
  joinFragments,
  type PageRow,
  toComment,
} from './groupRows'

/** In font sizes. */
const MIN_NOTE_DISTANCE = 2.5

/** Returns null unless the row ends in small print that stands far from the rest. */
function splitRow({ fragments }: PageRow): [PageRow, PageRow] | null {
  const { fontSize } = fragments[0]
  let start = fragments.length
  while (
    start > 1 &&
    fragments[start - 1].fontSize <= SMALL_PRINT_RATIO * fontSize
  )
    start -= 1
  if (start === fragments.length) return null
  const gap = getLeft(fragments[start]) - getRight(fragments[start - 1])
  if (gap < MIN_NOTE_DISTANCE * fontSize) return null
  const body = joinFragments(fragments.slice(0, start))
  const note = joinFragments(fragments.slice(start))
  return isLyricRow(body) && !isChordRow(body) && !hasChords(note)
    ? [body, note]
    : null
}

/** Moves a credit or date at the far end of a title or lyric to a row of its own. */
export function separateSideNotes(rows: PageRow[]): PageRow[] {
  const chordIndex = rows.findIndex(hasChords)
  const headerNotes: PageRow[] = []
  const otherRows = rows.flatMap((row, index) => {
    const parts = splitRow(row)
    if (!parts) return row
    const [body, note] = parts
    if (chordIndex >= 0 && index >= chordIndex) return [body, toComment(note)]
    // Below a title, a name is read as the artist, and a date would displace it.
    if (!/\d/.test(note.text)) return parts
    headerNotes.push(toComment(note))
    return body
  })
  return [...headerNotes, ...otherRows]
}
