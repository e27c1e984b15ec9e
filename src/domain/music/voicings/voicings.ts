import { type Chord, parseChord } from '../chord'
import { getChordTones, getTonePitchClasses } from '../chordTones'
import type { Instrument } from '../instrument'
import { type PitchClass, toPitchClass } from '../pitch'
import {
  FRETBOARDS,
  type FretShape,
  type FrettedInstrument,
  getFretRange,
  getShapePitches,
} from './fretboard'
import { getKnownShapes } from './knownShapes'
import { getPianoVoicings } from './pianoVoicings'
import { searchFretboard } from './searchFretboard'
import { getToneRequirements } from './toneRequirements'

export interface FrettedVoicing extends FretShape {
  instrument: FrettedInstrument
  /** MIDI pitches in the order of a downward strum. */
  pitches: number[]
}

export interface PianoVoicing {
  instrument: 'piano'
  /** MIDI pitches, lowest first. */
  pitches: number[]
}

export type Voicing = FrettedVoicing | PianoVoicing

const MAX_VOICING_COUNT = 5
/** With this many book shapes, a searched one would only add an awkward grip. */
const SUFFICIENT_KNOWN_SHAPE_COUNT = 3
/** How many search results the other voicings are picked from. */
const SEARCH_RESULT_COUNT = 40

const defaultVoicings = new Map<string, Voicing | null>()

function toFrettedVoicing(
  shape: FretShape,
  instrument: FrettedInstrument,
): FrettedVoicing {
  const pitches = getShapePitches(shape.frets, FRETBOARDS[instrument])
  return { ...shape, instrument, pitches }
}

function searchShapes(
  chord: Chord,
  instrument: FrettedInstrument,
  count: number,
): FretShape[] {
  const fretboard = FRETBOARDS[instrument]
  return searchFretboard(
    fretboard,
    getToneRequirements(chord, fretboard),
    count,
  )
}

function findDefaultVoicing(chord: Chord, instrument: Instrument): Voicing {
  if (instrument === 'piano') {
    return { instrument, pitches: getPianoVoicings(chord)[0] }
  }
  const shape =
    getKnownShapes(chord, instrument)[0] ??
    searchShapes(chord, instrument, 1)[0]
  return toFrettedVoicing(shape, instrument)
}

/** The voicing that players expect, which diagrams show first. Null for N.C. */
export function getDefaultVoicing(
  symbol: string,
  instrument: Instrument,
): Voicing | null {
  const cacheKey = `${instrument} ${symbol}`
  let voicing = defaultVoicings.get(cacheKey)
  if (voicing === undefined) {
    const chord = parseChord(symbol)
    voicing = chord && findDefaultVoicing(chord, instrument)
    defaultVoicings.set(cacheKey, voicing)
  }
  return voicing
}

function getPosition({ frets }: FretShape): number {
  return getFretRange(frets)[1]
}

/** The default voicing, then others along the neck or keyboard. None for N.C. */
export function listVoicings(
  symbol: string,
  instrument: Instrument,
): Voicing[] {
  const chord = parseChord(symbol)
  if (!chord) return []
  if (instrument === 'piano') {
    return getPianoVoicings(chord)
      .slice(0, MAX_VOICING_COUNT)
      .map((pitches) => ({ instrument, pitches }))
  }
  const shapes = getKnownShapes(chord, instrument)
  const searchedShapes =
    shapes.length < SUFFICIENT_KNOWN_SHAPE_COUNT
      ? searchShapes(chord, instrument, SEARCH_RESULT_COUNT)
      : []
  for (const shape of searchedShapes) {
    const isNewPosition = shapes.every(
      (other) => Math.abs(getPosition(other) - getPosition(shape)) > 1,
    )
    if (isNewPosition) shapes.push(shape)
  }
  const [defaultShape, ...otherShapes] = shapes.slice(0, MAX_VOICING_COUNT)
  otherShapes.sort((first, second) => getPosition(first) - getPosition(second))
  return [defaultShape, ...otherShapes].map((shape) =>
    toFrettedVoicing(shape, instrument),
  )
}

/** The defining notes of the chord for which the voicing has no string or finger. */
export function getOmittedNotes(
  symbol: string,
  voicing: Voicing,
): PitchClass[] {
  const chord = parseChord(symbol)
  if (!chord) return []
  const requiredTones = getChordTones(chord.quality).filter(
    (tone) => tone.presence === 'required',
  )
  const notes = new Set(getTonePitchClasses(chord.root, requiredTones))
  notes.add(chord.bass ?? chord.root)
  for (const pitch of voicing.pitches) notes.delete(toPitchClass(pitch))
  return Array.from(notes)
}
