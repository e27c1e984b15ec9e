import { type Chord, parseChord, transposeChord } from './chord'
import type { Instrument } from './instrument'
import { getTriadQuality } from './quality'
import { getShapeDifficulty } from './voicings/fingering'
import type { FretShape, FrettedInstrument } from './voicings/fretboard'
import { getKnownShapes } from './voicings/knownShapes'

/** Higher up, the frets are cramped and the instrument sounds thin. */
const HIGHEST_SUGGESTED_CAPO = { guitar: 7, ukulele: 5 }
/** A capo must make the average shape this much easier to be worth putting on. */
const CAPO_COST = 0.6
const COST_PER_CAPO_FRET = 0.25

const difficulties = new Map<string, number>()

/** Rates a chord without its bass, and a rare chord by its triad. */
function getChordDifficulty(
  { root, quality }: Chord,
  instrument: FrettedInstrument,
): number {
  const cacheKey = `${instrument} ${root} ${quality}`
  let difficulty = difficulties.get(cacheKey)
  if (difficulty === undefined) {
    const findShape = (shapeQuality: string): FretShape =>
      getKnownShapes({ root, quality: shapeQuality, bass: null }, instrument)[0]
    difficulty = getShapeDifficulty(
      findShape(quality) ?? findShape(getTriadQuality(quality)),
    )
    difficulties.set(cacheKey, difficulty)
  }
  return difficulty
}

/**
 * The capo fret that gives the easiest shapes, 0 for none. `soundingSymbols` has
 * one symbol per placement, so that frequent chords count most. Null for the
 * piano and for a song without chords.
 */
export function suggestCapo(
  soundingSymbols: string[],
  instrument: Instrument,
): number | null {
  if (instrument === 'piano') return null
  const counts = new Map<string, number>()
  for (const symbol of soundingSymbols) {
    counts.set(symbol, (counts.get(symbol) ?? 0) + 1)
  }
  const chords = Array.from(counts).flatMap(([symbol, count]) => {
    const chord = parseChord(symbol)
    return chord ? [{ chord, count }] : []
  })
  if (chords.length === 0) return null

  const totalCount = chords.reduce((sum, { count }) => sum + count, 0)
  const getCost = (capo: number): number => {
    const totalDifficulty = chords.reduce(
      (sum, { chord, count }) =>
        sum +
        count * getChordDifficulty(transposeChord(chord, -capo), instrument),
      0,
    )
    const capoCost = capo === 0 ? 0 : CAPO_COST + capo * COST_PER_CAPO_FRET
    return totalDifficulty / totalCount + capoCost
  }
  const costs = Array.from(
    { length: HIGHEST_SUGGESTED_CAPO[instrument] + 1 },
    (_, capo) => getCost(capo),
  )
  return costs.indexOf(Math.min(...costs))
}
