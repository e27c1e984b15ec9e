import { type Fragment, getLeft, getRight } from './fragment'
import { isChordRow, joinFragments, type PageRow } from './groupRows'

/** Distances in font sizes. */
const MAX_MISALIGNMENT = 0.2
const MAX_CHORD_DISTANCE = 1

/** Whether `chord` is the only reason for the gap between the two fragments. */
function isSplitByChord(
  first: Fragment,
  second: Fragment,
  chord: Fragment,
  previousChord: Fragment | undefined,
): boolean {
  const left = getLeft(second)
  const { fontSize } = second
  const isPushedByPreviousChord =
    previousChord !== undefined &&
    left - getRight(previousChord) < MAX_CHORD_DISTANCE * fontSize
  return (
    second.isUnspaced === true &&
    /^\p{L}\p{Ll}$/u.test(first.text.slice(-1) + second.text[0]) &&
    Math.abs(getLeft(chord) - left) < MAX_MISALIGNMENT * fontSize &&
    isPushedByPreviousChord
  )
}

function joinRowSyllables(row: PageRow, chords: Fragment[]): PageRow {
  const words: Fragment[] = []
  let chordIndex = 0
  for (const fragment of row.fragments) {
    const minLeft = getLeft(fragment) - MAX_MISALIGNMENT * fragment.fontSize
    while (
      chordIndex < chords.length - 1 &&
      getLeft(chords[chordIndex]) < minLeft
    )
      chordIndex += 1
    const word: Fragment | undefined = words[words.length - 1]
    if (
      word &&
      isSplitByChord(word, fragment, chords[chordIndex], chords[chordIndex - 1])
    ) {
      word.text += fragment.text
      word.edges.splice(-1, 1, ...fragment.edges)
    } else {
      words.push({ ...fragment, edges: [...fragment.edges] })
    }
  }
  return words.length < row.fragments.length ? joinFragments(words) : row
}

/** Closes the gap that a typesetter opens inside a word to make room for its chords. */
export function joinSyllables(rows: PageRow[]): PageRow[] {
  return rows.map((row, index) =>
    index > 0 && isChordRow(rows[index - 1]) && !isChordRow(row)
      ? joinRowSyllables(row, rows[index - 1].fragments)
      : row,
  )
}
