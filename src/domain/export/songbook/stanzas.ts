import { createChordFormatter } from '../../sheet/display'
import type { Line, SongDocument } from '../../sheet/model'
import { createChordRows } from './chordRows'
import { createLyricRows, type GetLabel } from './lyricRows'
import { type Block, createSpacer } from './page'
import { createTablatureStaves, createTextRows } from './textBlocks'
import { isRightToLeft } from '../../sheet/textDirection'

const STAFF_GAP = 6

export interface LaidOutLine {
  rows: Block[]
  /** A heading never ends a column. */
  isHeading: boolean
  isWrapped: boolean
}

export type Stanza = LaidOutLine[]

/** A blank line ends a stanza and a section label begins one. */
function splitIntoStanzas(lines: Line[]): Line[][] {
  const stanzas: Line[][] = [[]]
  for (const line of lines) {
    const stanza = stanzas[stanzas.length - 1]
    const isOnlyHeading = stanza[stanza.length - 1]?.kind === 'section'
    if (line.kind === 'section') stanzas.push([line])
    else if (line.kind !== 'blank') stanza.push(line)
    else if (!isOnlyHeading) stanzas.push([])
  }
  return stanzas.filter((stanza) => stanza.length > 0)
}

interface ColumnFormat {
  width: number
  getLabel: GetLabel
  /** Sets labels, comments and chord-only lines from the right, like the lyrics. */
  isReversed: boolean
}

function createRows(line: Line, format: ColumnFormat): Block[] {
  const { width, getLabel, isReversed } = format
  const alignment = isReversed ? 'right' : undefined
  if (line.kind === 'section') {
    return createTextRows(line.text.toUpperCase(), 'section', width, alignment)
  }
  if (line.kind === 'comment') {
    return createTextRows(line.text, 'comment', width, alignment)
  }
  return line.words.length > 0
    ? createLyricRows(line, getLabel, width)
    : createChordRows(line, getLabel, width, isReversed)
}

function layOutStanza(lines: Line[], format: ColumnFormat): Stanza {
  let strings: string[] = []
  return lines.flatMap((line, index): LaidOutLine[] => {
    if (line.kind !== 'tablature') {
      const rows = createRows(line, format)
      const isHeading = line.kind === 'section'
      return [{ rows, isHeading, isWrapped: rows.length > 1 }]
    }
    strings.push(line.text)
    if (lines[index + 1]?.kind === 'tablature') return []
    const staves = createTablatureStaves(strings, format.width)
    strings = []
    return staves.map((rows) => ({
      rows: [...rows, createSpacer(STAFF_GAP)],
      isHeading: false,
      isWrapped: staves.length > 1,
    }))
  })
}

/** Whether most lyric lines are in a script such as Hebrew or Arabic. */
export function hasRightToLeftLyrics({ lines }: SongDocument): boolean {
  const firstWords = lines.flatMap((line) => line.words[0]?.text ?? [])
  return firstWords.filter(isRightToLeft).length > firstWords.length / 2
}

/** Wraps a sheet to `width`, with the chords that the screen shows. */
export function layOutStanzas(document: SongDocument, width: number): Stanza[] {
  const formatChord = createChordFormatter(document.song)
  const format: ColumnFormat = {
    width,
    getLabel: (placement) => formatChord(placement).label,
    isReversed: hasRightToLeftLyrics(document),
  }
  return splitIntoStanzas(document.lines).map((lines) =>
    layOutStanza(lines, format),
  )
}
