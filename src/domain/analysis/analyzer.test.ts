import {
  synthesizeNoise,
  synthesizeSpeech,
} from '../../../dev/samples/synthesizeNonMusic'
import { synthesizeProgression } from '../../../dev/samples/synthesizeProgression'
import { createAnalyzer } from './analyzer'

const SAMPLE_RATE = 16000
const CHORDS = ['G', 'D', 'Em', 'C']

function synthesizeChords(options = {}) {
  return synthesizeProgression({
    chords: CHORDS,
    secondsPerChord: 2,
    sampleRate: SAMPLE_RATE,
    ...options,
  })
}

function analyzeSamples(
  samples: Float32Array,
  sampleRate = SAMPLE_RATE,
  blockSize = 4096,
) {
  const analyzer = createAnalyzer()
  for (let start = 0; start < samples.length; start += blockSize) {
    analyzer.pushSamples(samples.subarray(start, start + blockSize), sampleRate)
  }
  return analyzer
}

function getSymbols(chords: { chord: string }[]) {
  return chords.map(({ chord }) => chord)
}

function detectSymbols(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  return getSymbols(analyzeSamples(samples, sampleRate).finish().chords)
}

function mixSamples(first: Float32Array, second: Float32Array) {
  return first.map((sample, index) => sample + second[index])
}

function joinSamples(first: Float32Array, second: Float32Array) {
  const joined = new Float32Array(first.length + second.length)
  joined.set(first)
  joined.set(second, first.length)
  return joined
}

function synthesizeHum(durationSec: number, mainsHz: number) {
  const harmonics = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
  return new Float32Array(durationSec * SAMPLE_RATE).map((_, index) => {
    const angle = (2 * Math.PI * mainsHz * index) / SAMPLE_RATE
    return harmonics.reduce(
      (sum, harmonic) => sum + (0.01 * Math.sin(harmonic * angle)) / harmonic,
      0,
    )
  })
}

/** Unpitched bursts, like steps or a dripping tap. */
function synthesizeTaps(durationSec: number, intervalSec: number) {
  return synthesizeNoise(durationSec, SAMPLE_RATE).map((sample, index) =>
    (index / SAMPLE_RATE) % intervalSec < 0.02 ? sample : 0,
  )
}

describe('final chords', () => {
  it.each([8000, 11025, 16000, 22050, 44100, 48000])(
    'are right at %i Hz',
    (sampleRate) => {
      expect(
        detectSymbols(synthesizeChords({ sampleRate }), sampleRate),
      ).toEqual(CHORDS)
    },
  )

  it.each([
    ['sevenths', ['Dm7', 'G7', 'Cmaj7', 'A7']],
    ['suspensions', ['Dsus4', 'D', 'Asus2', 'E']],
    ['diminished chords', ['Bm7b5', 'E7', 'Am', 'Bdim', 'C']],
    ['an augmented chord', ['C', 'Caug', 'F', 'G']],
    ['a slash bass', ['C', 'G/B', 'Am', 'F', 'C/E', 'G']],
    ['flats in a flat key', ['Eb', 'Bb', 'Cm', 'Ab']],
    ['sharps in a sharp key', ['E', 'G#m', 'C#m', 'B']],
  ])('include %s', (_, chords) => {
    expect(detectSymbols(synthesizeChords({ chords }))).toEqual(chords)
  })

  it.each([-45, -20, 30, 45])(
    'are right %i cents off concert pitch',
    (tuningCents) => {
      expect(detectSymbols(synthesizeChords({ tuningCents }))).toEqual(CHORDS)
    },
  )

  it('keep one reference pitch when the tuning crosses a quarter-tone', () => {
    const analyzer = analyzeSamples(synthesizeChords({ tuningCents: -60 }))
    analyzer.pushSamples(
      synthesizeChords({ tuningCents: -35, durationSec: 24 }),
      SAMPLE_RATE,
    )
    expect(getSymbols(analyzer.finish().chords).slice(0, 4)).toEqual(CHORDS)
  })

  it.each([
    ['60 dB quieter', () => synthesizeChords().map((sample) => sample / 1000)],
    [
      'clipped',
      () =>
        synthesizeChords().map((sample) =>
          Math.max(-1, Math.min(1, 12 * sample)),
        ),
    ],
    [
      'under noise',
      () => mixSamples(synthesizeChords(), synthesizeNoise(8, SAMPLE_RATE)),
    ],
    [
      'under mains hum',
      () => mixSamples(synthesizeChords(), synthesizeHum(8, 60)),
    ],
    [
      'preceded by mains hum',
      () => joinSamples(synthesizeHum(10, 60), synthesizeChords()),
    ],
    [
      'under speech',
      () => mixSamples(synthesizeChords(), synthesizeSpeech(8, SAMPLE_RATE)),
    ],
    [
      'corrupted by a sample that is not a number',
      () => synthesizeChords().fill(NaN, 9000, 9001),
    ],
    [
      'corrupted by an infinite sample',
      () => synthesizeChords().fill(Infinity, 9000, 9001),
    ],
  ])('are right when the audio is %s', (_, createSamples) => {
    expect(detectSymbols(createSamples())).toEqual(CHORDS)
  })

  it('begin within 60 ms of each change', () => {
    const { chords } = analyzeSamples(synthesizeChords()).finish()
    const errorsSec = chords.map((chord, index) =>
      Math.abs(chord.startSec - 2 * index),
    )
    expect(Math.max(...errorsSec)).toBeLessThan(0.06)
  })

  it('are not taken for hum when their root is a multiple of 50 Hz', () => {
    expect(
      detectSymbols(synthesizeChords({ chords: ['G'], tuningCents: 35 })),
    ).toEqual(['G'])
  })

  it('begin with the music after speech', () => {
    const samples = joinSamples(
      synthesizeSpeech(20, SAMPLE_RATE),
      synthesizeChords(),
    )
    const [{ startSec }] = analyzeSamples(samples).finish().chords
    expect(Math.abs(startSec - 20)).toBeLessThan(0.3)
  })

  it('begin on beats', () => {
    const { chords, beatTimesSec } = analyzeSamples(synthesizeChords()).finish()
    expect(beatTimesSec).toEqual(
      expect.arrayContaining(chords.map((chord) => chord.startSec)),
    )
  })

  it('omit a pause', () => {
    const samples = synthesizeChords({ durationSec: 16 }).fill(
      0,
      4 * SAMPLE_RATE,
      12 * SAMPLE_RATE,
    )
    const { chords } = analyzeSamples(samples).finish()
    expect(
      chords.filter((chord) => chord.endSec > 5 && chord.startSec < 11),
    ).toEqual([])
  })

  it('offer other chords as alternatives', () => {
    const [{ alternatives }] =
      analyzeSamples(synthesizeChords()).finish().chords
    expect(alternatives).toHaveLength(4)
    expect(new Set([...alternatives, 'G']).size).toBe(5)
  })
})

describe('audio with no music', () => {
  it.each([
    ['no samples', () => new Float32Array(0)],
    ['one sample', () => new Float32Array(1)],
    ['silence', () => new Float32Array(10 * SAMPLE_RATE)],
    ['a constant offset', () => new Float32Array(10 * SAMPLE_RATE).fill(0.2)],
    ['white noise', () => synthesizeNoise(10, SAMPLE_RATE)],
    ['rumble', () => synthesizeNoise(10, SAMPLE_RATE, 0.98)],
    ['50 Hz mains hum', () => synthesizeHum(10, 50)],
    ['60 Hz mains hum', () => synthesizeHum(10, 60)],
    ['speech', () => synthesizeSpeech(15, SAMPLE_RATE)],
  ])('gives nothing for %s', (_, createSamples) => {
    const analyzer = analyzeSamples(createSamples())
    expect(analyzer.getLiveChords()).toEqual([])
    expect(analyzer.finish()).toMatchObject({
      chords: [],
      key: null,
      tempo: null,
      beatTimesSec: [],
      barTimesSec: [],
    })
  })
})

describe('key, tempo and bars', () => {
  it.each([
    ['G', CHORDS],
    ['F#m', ['F#m', 'Bm', 'C#7', 'F#m']],
  ])('finds the key of %s', (key, chords) => {
    expect(analyzeSamples(synthesizeChords({ chords })).finish().key).toBe(key)
  })

  it.each([84, 100, 120, 144])('finds %i beats a minute', (tempo) => {
    const samples = synthesizeChords({
      secondsPerChord: 240 / tempo,
      strumsPerChord: 4,
      durationSec: 20,
    })
    expect(analyzeSamples(samples).finish().tempo).toBe(tempo)
  })

  it('ignores the rhythm of sounds before the music', () => {
    const samples = joinSamples(synthesizeTaps(40, 0.7), synthesizeChords())
    expect(analyzeSamples(samples).finish().tempo).toBe(120)
  })

  it.each([3, 4])('finds bars of %i beats', (beatsPerBar) => {
    const barSec = beatsPerBar / 2
    const { barTimesSec } = analyzeSamples(
      synthesizeChords({ secondsPerChord: barSec, durationSec: 8 * barSec }),
    ).finish()
    expect(barTimesSec).toEqual(
      [0, 1, 2, 3, 4, 5, 6, 7].map((bar) => expect.closeTo(bar * barSec, 1)),
    )
  })
})

describe('live state', () => {
  it('is empty before any audio', () => {
    expect(createAnalyzer().getLiveState()).toEqual({
      chord: null,
      key: null,
      tempo: null,
    })
  })

  it('shows a change within 0.6 s', () => {
    expect(
      analyzeSamples(synthesizeChords({ durationSec: 2.6 })).getLiveState()
        .chord,
    ).toBe('D')
  })

  it('lists each change once', () => {
    expect(
      getSymbols(
        analyzeSamples(synthesizeChords({ durationSec: 16 })).getLiveChords(),
      ),
    ).toEqual([...CHORDS, ...CHORDS])
  })

  it('has the key and tempo after a few bars', () => {
    const { key, tempo } = analyzeSamples(
      synthesizeChords({ durationSec: 16 }),
    ).getLiveState()
    expect(key).toBe('G')
    expect(Math.abs((tempo ?? 0) - 120)).toBeLessThanOrEqual(2)
  })

  it('has no tempo at the first chord after a long silence', () => {
    const samples = joinSamples(
      new Float32Array(20 * SAMPLE_RATE),
      synthesizeChords({ durationSec: 1 }),
    )
    expect(analyzeSamples(samples).getLiveState()).toMatchObject({
      chord: 'G',
      tempo: null,
    })
  })

  it('agrees with the final chords when the first strum is past a quarter-tone', () => {
    const samples = joinSamples(
      synthesizeChords({ tuningCents: 58, durationSec: 0.5 }),
      synthesizeChords({ tuningCents: 50 }),
    )
    expect(getSymbols(analyzeSamples(samples).getLiveChords())).toEqual(CHORDS)
  })

  it('transposes the earlier chords when the tuning crosses a quarter-tone', () => {
    const samples = joinSamples(
      synthesizeChords({ tuningCents: -60 }),
      synthesizeChords({ tuningCents: -30, durationSec: 24 }),
    )
    const symbols = getSymbols(analyzeSamples(samples).getLiveChords())
    expect(new Set(symbols)).toEqual(new Set(CHORDS))
  })

  it('clears the chord when the music stops', () => {
    const samples = synthesizeChords().fill(0, 4 * SAMPLE_RATE)
    expect(analyzeSamples(samples).getLiveState().chord).toBeNull()
  })
})

describe('the stream', () => {
  it('gives the same result for any block size', () => {
    const samples = synthesizeChords({ sampleRate: 44100 })
    expect(analyzeSamples(samples, 44100, 127).finish()).toEqual(
      analyzeSamples(samples, 44100, samples.length).finish(),
    )
  })

  it('may change its sample rate', () => {
    const analyzer = analyzeSamples(synthesizeChords({ chords: ['G', 'D'] }))
    analyzer.pushSamples(
      synthesizeChords({ chords: ['Em', 'C'], sampleRate: 48000 }),
      48000,
    )
    const { chords, durationSec } = analyzer.finish()
    expect([getSymbols(chords), durationSec]).toEqual([CHORDS, 8])
  })

  it('refuses samples after finish', () => {
    const analyzer = createAnalyzer()
    analyzer.finish()
    expect(() =>
      analyzer.pushSamples(new Float32Array(1), SAMPLE_RATE),
    ).toThrow('after finish')
  })
})
