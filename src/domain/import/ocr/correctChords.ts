import { readSpellings } from '../chords/spelling'
import type { Fragment } from '../layout/fragment'
import { groupRows } from '../layout/groupRows'

/** Shapes that OCR confuses in chord symbols, where no dictionary helps it. */
const MISREADS: [RegExp, string][] = [
  [/^['‘’"`_]+|['‘’"`_]+$/g, ''],
  [/^[€¢©(](?=$|[m#7])|^c(?=$|[m#7as/])/, 'C'],
  [/^6(?=$|[m#b7/])/, 'G'],
  [/^8(?=$|[mb7/])/, 'B'],
  [/^[0O](?=$|[m#b7/s])/, 'D'],
  [/^£/, 'E'],
  [/rn|nn|mm|i?n(?=7?$)/, 'm'],
  [/^([A-G])(?:[H$%&]|[tf4]{1,2}(?=m)|ff|tt)/, '$1#'],
  [/^([A-G])h(?=$|[m7/])/, '$1b'],
  [/^([A-G][#b]?(?:m|m7|7)?)[Il1|]([A-G][#b]?)$/, '$1/$2'],
  [/^([A-G][#b]?(?:m|maj|dim)?)[T?Z/](?=$|[/sb#])/, '$017'],
  [/ma[il1]7/, 'maj7'],
  [/[s5S][uU][s5S](?=[24A]|$)/, 'sus'],
  [/susA/, 'sus4'],
  [/add[gq]/, 'add9'],
]

function isChord(text: string): boolean {
  return /^[A-G]/.test(text) && readSpellings(text) !== null
}

function correctChord(text: string): string | null {
  if (isChord(text) && !text.endsWith('/')) return text
  const corrected = MISREADS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  )
  return isChord(corrected) ? corrected : null
}

function replaceText(fragment: Fragment, text: string): Fragment {
  const { edges } = fragment
  const step = (edges[edges.length - 1] - edges[0]) / text.length
  return {
    ...fragment,
    text,
    edges: Array.from(
      { length: text.length + 1 },
      (_, index) => edges[0] + index * step,
    ),
  }
}

/** Repairs misread chords, but only in rows that are then all chords, so lyrics stay as read. */
export function correctChords(fragments: Fragment[]): Fragment[] {
  return groupRows(fragments).flatMap((row) => {
    const corrections = row.fragments.map(({ text }) => correctChord(text))
    const chordCount = corrections.filter(Boolean).length
    const hasChord =
      row.fragments.length === 1 ? /[A-Za-z]/.test(row.text) : chordCount > 1
    if (!hasChord || chordCount < 0.65 * corrections.length)
      return row.fragments
    return row.fragments.map((fragment, index) => {
      const text = corrections[index]
      return text && text !== fragment.text
        ? replaceText(fragment, text)
        : fragment
    })
  })
}
