import { formatChord } from '@/domain/music/chord'
import { inferKey } from '@/domain/music/inferKey'
import { toPitchClass } from '@/domain/music/pitch'

import { CLASS_COUNT, getTriadChord, NO_CHORD_CLASS } from './chordClasses'
import { createZeros } from './model/linear'
import { CHORD_FRAME_RATE } from './pitchFeatures'
import { scoreTriads } from './triadScores'
import { type FrameTuning, getSemitoneShift } from './tuning'
import type { DetectedChord } from './types'
import { advanceViterbi, findMaximumIndex } from './viterbi'

const LIVE_SWITCH_PENALTY = 7
/** A new leader is shown once it has led for this many frames. */
const CONFIRMATION_FRAME_COUNT = 2
/** The first chord after silence waits longer, because a vowel can resemble a chord for a moment. */
const FIRST_CONFIRMATION_FRAME_COUNT = 5
const MIN_KEY_CHORD_COUNT = 3
/** Bounds the work per change, and lets the live key follow a modulation. */
const MAX_KEY_CHORD_COUNT = 32

interface LiveSpan {
  triadClass: number
  /** From the network's triad to the one shown. Not 0 only near a quarter-tone. */
  semitoneShift: number
  startFrame: number
  endFrame: number
}

export interface LiveChordTracker {
  push: (triadProbabilities: number[], tuning: FrameTuning) => void
  getChord: () => string | null
  getKey: () => string | null
  getChords: () => DetectedChord[]
}

/** Follows the leading state of a forward Viterbi pass. Reports triads only, which change least. */
export function createLiveChordTracker(): LiveChordTracker {
  const totals = createZeros(CLASS_COUNT).fill(
    -LIVE_SWITCH_PENALTY,
    0,
    NO_CHORD_CLASS,
  )
  const switchFrames = createZeros(CLASS_COUNT)
  const spans: LiveSpan[] = []
  let shownClass = NO_CHORD_CLASS
  let leadingClass = NO_CHORD_CLASS
  let leadingFrameCount = 0
  let frameCount = 0
  let key: string | null = null
  let namingCents = 0

  function spellSpan({ triadClass, semitoneShift }: LiveSpan): string {
    const triad = getTriadChord(triadClass)
    const root = toPitchClass(triad.root + semitoneShift)
    return formatChord({ ...triad, root }, key)
  }

  function updateKey(): void {
    if (spans.length < MIN_KEY_CHORD_COUNT) return
    key = inferKey(spans.slice(-MAX_KEY_CHORD_COUNT).map(spellSpan))
  }

  /** Transposes the earlier chords when the tuning wraps, so that all have one reference pitch. */
  function followTuning(cents: number): void {
    const semitones = getSemitoneShift(namingCents, cents)
    namingCents = cents
    if (semitones === 0) return
    for (const span of spans) span.semitoneShift += semitones
    updateKey()
  }

  function showClass(triadClass: number, semitoneShift: number): void {
    shownClass = triadClass
    const previous = spans[spans.length - 1]
    const startFrame = Math.max(
      switchFrames[triadClass],
      previous ? previous.startFrame + 1 : 0,
    )
    if (previous) previous.endFrame = Math.min(previous.endFrame, startFrame)
    if (triadClass === NO_CHORD_CLASS) return
    spans.push({ triadClass, semitoneShift, startFrame, endFrame: frameCount })
    updateKey()
  }

  return {
    push(triadProbabilities, tuning) {
      followTuning(tuning.namingCents)
      const scores = scoreTriads(triadProbabilities, 1)
      advanceViterbi(totals, scores, LIVE_SWITCH_PENALTY).forEach(
        (predecessor, triadClass) => {
          if (predecessor !== triadClass) switchFrames[triadClass] = frameCount
        },
      )
      frameCount++
      const bestClass = findMaximumIndex(totals)
      leadingFrameCount = bestClass === leadingClass ? leadingFrameCount + 1 : 1
      leadingClass = bestClass
      const requiredFrameCount =
        shownClass === NO_CHORD_CLASS
          ? FIRST_CONFIRMATION_FRAME_COUNT
          : CONFIRMATION_FRAME_COUNT
      if (bestClass !== shownClass && leadingFrameCount >= requiredFrameCount)
        showClass(
          bestClass,
          getSemitoneShift(tuning.analysisCents, namingCents),
        )
      if (shownClass !== NO_CHORD_CLASS)
        spans[spans.length - 1].endFrame = frameCount
    },
    getChord: () =>
      shownClass === NO_CHORD_CLASS ? null : spellSpan(spans[spans.length - 1]),
    getKey: () => key,
    getChords: () =>
      spans.map((span) => ({
        startSec: span.startFrame / CHORD_FRAME_RATE,
        endSec: span.endFrame / CHORD_FRAME_RATE,
        chord: spellSpan(span),
        alternatives: [],
      })),
  }
}
