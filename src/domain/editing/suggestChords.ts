import { type Chord, formatChord, parseChord } from '../music/chord'
import { toPitchClass } from '../music/pitch'
import { getTriadQuality } from '../music/quality'
import { getDisplayedKey, getDisplayedSymbol } from '../sheet/display'
import type { ChordPlacement, SongDocument } from '../sheet/model'
import { listPlacements } from './document'

const MAX_SUGGESTION_COUNT = 8

/** For a song that has no chord yet. */
const STARTING_SYMBOLS = ['C', 'G', 'F', 'Am', 'Dm', 'Em']

/** The chords that the ear confuses with `chord`: its triad, seventh, parallel, relative and inversion. */
function listRelatedChords({ root, quality }: Chord): Chord[] {
  const isMinor = getTriadQuality(quality) === 'm'
  const triad = isMinor ? 'm' : ''
  const otherTriad = isMinor ? '' : 'm'
  return [
    { root, quality: triad, bass: null },
    { root, quality: `${triad}7`, bass: null },
    { root, quality: otherTriad, bass: null },
    {
      root: toPitchClass(root + (isMinor ? 3 : -3)),
      quality: otherTriad,
      bass: null,
    },
    { root, quality: triad, bass: toPitchClass(root + (isMinor ? 3 : 4)) },
  ]
}

function listChordsByFrequency(document: SongDocument): string[] {
  const counts = new Map<string, number>()
  for (const { chord } of listPlacements(document)) {
    counts.set(chord, (counts.get(chord) ?? 0) + 1)
  }
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([chord]) => chord)
}

/**
 * Likely chords at displayed pitch, best first. For an existing placement these
 * are the analyzer's runners-up, then its relatives; for a new one, the song's own.
 */
export function suggestChords(
  document: SongDocument,
  placement: ChordPlacement | null,
): string[] {
  const { song } = document
  const toDisplayedSymbol = (chord: string): string =>
    getDisplayedSymbol({ chord, writtenChord: null }, song)
  const currentSymbol = placement && toDisplayedSymbol(placement.chord)
  const currentChord = parseChord(currentSymbol ?? '')
  const songSymbols = listChordsByFrequency(document).map(toDisplayedSymbol)
  const symbols = new Set([
    ...(placement?.alternatives.map(toDisplayedSymbol) ?? []),
    ...(currentChord ? listRelatedChords(currentChord) : []).map((chord) =>
      formatChord(chord, getDisplayedKey(song)),
    ),
    ...(songSymbols.length > 0 ? songSymbols : STARTING_SYMBOLS),
  ])
  return [...symbols]
    .filter((symbol) => symbol !== currentSymbol)
    .slice(0, MAX_SUGGESTION_COUNT)
}
