import guitarDatabase from '@tombatossals/chords-db/lib/guitar.json'
import ukuleleDatabase from '@tombatossals/chords-db/lib/ukulele.json'
import { type Chord, parseChord } from '@/domain/music/chord'
import { toPitchClass } from '@/domain/music/pitch'
import {
  assignFingers,
  countInnerMutedStrings,
  isFingeringPlayable,
} from '@/domain/music/voicings/fingering'
import {
  formatFrets,
  formatShape,
  FRETBOARDS,
  type FretShape,
  type FrettedInstrument,
  getFretRange,
  getShapePitches,
  MUTED,
  parseShape,
} from '@/domain/music/voicings/fretboard'
import { getShapeKey } from '@/domain/music/voicings/shapeKey'
import {
  getToneRequirements,
  meetsToneRequirements,
} from '@/domain/music/voicings/toneRequirements'
import {
  GUITAR_MOVABLE_SHAPES,
  GUITAR_OPEN_SHAPES,
  UKULELE_OPEN_SHAPES,
} from './standardShapes'

interface ChordDatabase {
  chords: Record<
    string,
    {
      key: string
      suffix: string
      positions: { frets: number[]; fingers: number[]; baseFret: number }[]
    }[]
  >
}

interface Entry {
  chord: Chord
  shape: FretShape
}

const QUALITIES_BY_SUFFIX: Record<string, string> = {
  major: '',
  minor: 'm',
  69: '6/9',
  m69: 'm6/9',
  // The database's alt is a major triad with a flat fifth.
  alt: 'b5',
  b13b9: '7b9b13',
  'b13#9': '7#9b13',
}

function listOpenEntries(shapes: Record<string, string>): Entry[] {
  return Object.entries(shapes).map(([symbol, shapeText]) => {
    const chord = parseChord(symbol)
    if (!chord) throw new Error(`symbol "${symbol}" is not a chord`)
    return { chord, shape: parseShape(shapeText) }
  })
}

function listMovableEntries(): Entry[] {
  return Array.from({ length: 12 }, (_, shift) => shift).flatMap((shift) =>
    Object.entries(GUITAR_MOVABLE_SHAPES).flatMap(([quality, shapeTexts]) =>
      shapeTexts.map(parseShape).map(({ frets, fingers }) => {
        const movedFrets = frets.map((fret) =>
          fret === MUTED ? MUTED : fret + shift,
        )
        const [bassPitch] = getShapePitches(movedFrets, FRETBOARDS.guitar)
        return {
          chord: { root: toPitchClass(bassPitch), quality, bass: null },
          shape: { frets: movedFrets, fingers },
        }
      }),
    ),
  )
}

function listDatabaseEntries(database: ChordDatabase): Entry[] {
  return Object.values(database.chords)
    .flat()
    .flatMap(({ key, suffix, positions }) => {
      const chord = parseChord(key + (QUALITIES_BY_SUFFIX[suffix] ?? suffix))
      if (!chord) return []
      return positions.map(({ frets, fingers, baseFret }) => ({
        chord,
        shape: {
          frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
          fingers,
        },
      }))
    })
}

/** The database bars all six strings of B as 224442, which puts F# in the bass. */
function muteStringsBelowBass({ chord, shape }: Entry): Entry {
  const { tuning } = FRETBOARDS.guitar
  const bassString = shape.frets.findIndex(
    (fret, string) =>
      fret !== MUTED &&
      toPitchClass(tuning[string] + fret) === (chord.bass ?? chord.root),
  )
  const frets = shape.frets.map((fret, string) =>
    string < bassString ? MUTED : fret,
  )
  const fingers = shape.fingers.map((finger, string) =>
    frets[string] > 0 ? finger : 0,
  )
  return { chord, shape: { frets, fingers } }
}

function isCorrect(
  { chord, shape }: Entry,
  instrument: FrettedInstrument,
): boolean {
  const fretboard = FRETBOARDS[instrument]
  const requirements = getToneRequirements(chord, fretboard)
  return (
    meetsToneRequirements(shape.frets, fretboard, requirements) &&
    isFingeringPlayable(shape)
  )
}

function isComfortable(
  { frets }: FretShape,
  instrument: FrettedInstrument,
): boolean {
  const [lowestFret, highestFret] = getFretRange(frets)
  return (
    highestFret - lowestFret <= FRETBOARDS[instrument].maxFretSpan &&
    highestFret <= FRETBOARDS[instrument].lastFret &&
    countInnerMutedStrings(frets) <= 1 &&
    frets.filter((fret) => fret !== MUTED).length >= 4
  )
}

function repairFingering(entry: Entry): Entry {
  if (isFingeringPlayable(entry.shape)) return entry
  const { frets, fingers } = entry.shape
  return {
    ...entry,
    shape: { frets, fingers: assignFingers(frets) ?? fingers },
  }
}

function buildEntries(
  instrument: FrettedInstrument,
  standardEntries: Entry[],
  databaseEntries: Entry[],
): Record<string, string> {
  const wrongEntry = standardEntries.find(
    (entry) => !isCorrect(entry, instrument),
  )
  if (wrongEntry) {
    throw new Error(
      `standard ${instrument} shape ${formatShape(wrongEntry.shape)} fails the check for ${getShapeKey(wrongEntry.chord)}`,
    )
  }
  const checkedEntries = databaseEntries
    .map(repairFingering)
    .filter((entry) => isCorrect(entry, instrument))
    .filter((entry) => isComfortable(entry.shape, instrument))

  const table: Record<string, string> = {}
  for (const { chord, shape } of [...standardEntries, ...checkedEntries]) {
    const key = getShapeKey(chord)
    if (table[key]?.includes(`${formatFrets(shape.frets)}:`)) continue
    table[key] = [table[key], formatShape(shape)].filter(Boolean).join(' ')
  }
  return table
}

/** Standard shapes, then those of chords-db that pass the chord-tone check. */
export function buildShapeTable(): Record<
  FrettedInstrument,
  Record<string, string>
> {
  return {
    guitar: buildEntries(
      'guitar',
      [...listOpenEntries(GUITAR_OPEN_SHAPES), ...listMovableEntries()],
      listDatabaseEntries(guitarDatabase).map(muteStringsBelowBass),
    ),
    ukulele: buildEntries(
      'ukulele',
      listOpenEntries(UKULELE_OPEN_SHAPES),
      listDatabaseEntries(ukuleleDatabase),
    ),
  }
}
