import type { Chord } from '../chord'
import {
  FRETBOARDS,
  type FretShape,
  type FrettedInstrument,
  parseShape,
} from './fretboard'
import { getShapeKey } from './shapeKey'
// Written by dev/diagrams/generateShapeTable.ts.
import shapeTable from './shapeTable.json'
import { getToneRequirements, meetsToneRequirements } from './toneRequirements'

/** The shapes that chord books give for `chord`, the most usual first. May be empty. */
export function getKnownShapes(
  chord: Chord,
  instrument: FrettedInstrument,
): FretShape[] {
  const fretboard = FRETBOARDS[instrument]
  const entries: Record<string, string | undefined> = shapeTable[instrument]
  // Without bass strings, an inversion is played with the plain chord's shape.
  const keyChord = fretboard.hasBassStrings ? chord : { ...chord, bass: null }
  const entry = entries[getShapeKey(keyChord)]
  if (!entry) return []
  const requirements = getToneRequirements(chord, fretboard)
  return entry
    .split(' ')
    .map(parseShape)
    .filter(({ frets }) =>
      meetsToneRequirements(frets, fretboard, requirements),
    )
}
