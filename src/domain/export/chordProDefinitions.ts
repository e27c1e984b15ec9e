import { parseChord } from '../music/chord'
import { getRootPositionPitches } from '../music/chordTones'
import type { Instrument } from '../music/instrument'
import { toPitchClass } from '../music/pitch'
import {
  type FretShape,
  getFretRange,
  MUTED,
} from '../music/voicings/fretboard'
import { getDefaultVoicing } from '../music/voicings/voicings'

/** A shape within these frets is drawn from the nut. */
const OPEN_POSITION_FRET_COUNT = 4

/** ChordPro counts frets from `base-fret`, which is 1 at the nut. */
function describeShape({ frets, fingers }: FretShape): string {
  const [lowestFret, highestFret] = getFretRange(frets)
  const baseFret = highestFret <= OPEN_POSITION_FRET_COUNT ? 1 : lowestFret
  const relativeFrets = frets.map((fret) => {
    if (fret === MUTED) return 'x'
    return fret === 0 ? 0 : fret - baseFret + 1
  })
  return `base-fret ${baseFret} frets ${relativeFrets.join(' ')} fingers ${fingers.join(' ')}`
}

/** The `{define}` directive from which other apps draw a diagram. Null for N.C. */
export function writeChordDefinition(
  symbol: string,
  instrument: Instrument,
): string | null {
  const chord = parseChord(symbol)
  const voicing = getDefaultVoicing(symbol, instrument)
  if (!chord || !voicing) return null
  if (voicing.instrument !== 'piano') {
    return `{define: ${symbol} ${describeShape(voicing)}}`
  }
  const keys = getRootPositionPitches(chord).map((pitch) =>
    toPitchClass(pitch - chord.root),
  )
  return `{define: ${symbol} keys ${keys.join(' ')}}`
}
