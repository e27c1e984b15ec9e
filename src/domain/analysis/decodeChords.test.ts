import { CLASS_COUNT, TRIAD_QUALITIES } from './chordClasses'
import { decodeChords } from './decodeChords'
import { CHORD_FRAME_RATE } from './pitchFeatures'

const [C, F, G] = [0, 5, 7].map((root) => root * TRIAD_QUALITIES.length)
const A_MINOR = 9 * TRIAD_QUALITIES.length + TRIAD_QUALITIES.indexOf('m')
const C_SUS4 = C + TRIAD_QUALITIES.indexOf('sus4')
const BAR_SEC = 2
const VERSE = [{ [C]: 1 }, { [G]: 1 }, { [A_MINOR]: 1 }, { [F]: 1 }]

/** Each bar gives the probabilities of its triad classes, and optionally that of a minor seventh. */
function decodeBars(
  bars: Record<number, number>[],
  seventhsByBar: number[] = [],
) {
  const frames = bars.flatMap((bar, index) => {
    const seventh = seventhsByBar[index] ?? 0
    return Array.from({ length: BAR_SEC * CHORD_FRAME_RATE }, () => ({
      triads: Array.from(
        { length: CLASS_COUNT },
        (_, triadClass) => bar[triadClass] ?? 0,
      ),
      sevenths: new Array(12).fill([1 - seventh, seventh, 0]).flat(),
      basses: new Array(12).fill(1 / 12),
    }))
  })
  return decodeChords({
    frames,
    changeProbabilities: frames.map((_, frame) =>
      Number(frame % (BAR_SEC * CHORD_FRAME_RATE) === 0),
    ),
    beatTimesSec: Array.from(
      { length: 4 * bars.length },
      (_, beat) => (beat * BAR_SEC) / 4,
    ),
    durationSec: bars.length * BAR_SEC,
  }).chords
}

function decodeMiddleVerse(thirdBar: Record<number, number>) {
  const verse = [VERSE[0], VERSE[1], thirdBar, VERSE[3]]
  return decodeBars([...VERSE, ...verse, ...VERSE])
    .slice(4, 8)
    .map(({ chord }) => chord)
}

it('gives a doubtful bar the chord of its repeats', () => {
  expect(decodeMiddleVerse({ [C]: 0.55, [A_MINOR]: 0.45 })).toEqual([
    'C',
    'G',
    'Am',
    'F',
  ])
})

it('keeps a clear chord that differs from its repeats', () => {
  expect(decodeMiddleVerse({ [C]: 0.98, [A_MINOR]: 0.02 })).toEqual([
    'C',
    'G',
    'C',
    'F',
  ])
})

it('prefers the plain triad to a doubtful suspension', () => {
  expect(decodeBars([{ [C_SUS4]: 0.6, [C]: 0.4 }])[0].chord).toBe('C')
})

it('prefers the plain triad to a doubtful seventh', () => {
  expect(decodeBars([{ [C]: 1 }], [0.53])[0].chord).toBe('C')
})

it('lists the runner-up first among the alternatives', () => {
  expect(
    decodeBars([{ [C]: 0.6, [A_MINOR]: 0.3, [F]: 0.1 }])[0].alternatives.slice(
      0,
      2,
    ),
  ).toEqual(['Am', 'F'])
})

it('names a doubtful seventh as the rest of the song does', () => {
  const chords = decodeBars(
    [{ [C]: 1 }, { [G]: 1 }, { [C]: 1 }, { [F]: 1 }, { [C]: 1 }],
    [0.1, 0, 0.7, 0, 0.1],
  )
  expect(chords[2].chord).toBe('C')
})

it('writes a clear seventh that follows its own triad', () => {
  const chords = decodeBars([{ [C]: 1 }, { [C]: 1 }, { [F]: 1 }], [0.02, 0.98])
  expect(chords.map(({ chord }) => chord)).toEqual(['C', 'C7', 'F'])
})
