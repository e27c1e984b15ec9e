import { createChordFormatter } from '../../sheet/display'
import type { Line, SongDocument } from '../../sheet/model'
import { createChordRows } from './chordRows'
import { createLyricRows, type GetLabel } from './lyricRows'
import { type Block, createSpacer } from './page'
import { createTablatureStaves, createTextRows } from './textBlocks'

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

function createRows(line: Line, getLabel: GetLabel, width: number): Block[] {
  if (line.kind === 'section') {
    return createTextRows(line.text.toUpperCase(), 'section', width)
  }
  if (line.kind === 'comment') {
    return createTextRows(line.text, 'comment', width)
  }
  return line.words.length > 0
    ? createLyricRows(line, getLabel, width)
    : createChordRows(line, getLabel, width)
}

function layOutStanza(
  lines: Line[],
  getLabel: GetLabel,
  width: number,
): Stanza {
  let strings: string[] = []
  return lines.flatMap((line, index): LaidOutLine[] => {
    if (line.kind !== 'tablature') {
      const rows = createRows(line, getLabel, width)
      const isHeading = line.kind === 'section'
      return [{ rows, isHeading, isWrapped: rows.length > 1 }]
    }
    strings.push(line.text)
    if (lines[index + 1]?.kind === 'tablature') return []
    const staves = createTablatureStaves(strings, width)
    strings = []
    return staves.map((rows) => ({
      rows: [...rows, createSpacer(STAFF_GAP)],
      isHeading: false,
      isWrapped: staves.length > 1,
    }))
  })
}

/** Wraps a sheet to `width`, with the chords that the screen shows. */
export function layOutStanzas(document: SongDocument, width: number): Stanza[] {
  const formatChord = createChordFormatter(document.song)
  const getLabel: GetLabel = (placement) => formatChord(placement).label
  return splitIntoStanzas(document.lines).map((lines) =>
    layOutStanza(lines, getLabel, width),
  )
}
