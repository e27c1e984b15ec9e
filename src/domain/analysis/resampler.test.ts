import fc from 'fast-check'

import { createResampler } from './resampler'

function createTone(
  frequencyHz: number,
  sampleRate: number,
  sampleCount = sampleRate / 5,
) {
  return new Float32Array(sampleCount).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  )
}

/** Skips the filter's response to the abrupt start. */
function getPeak(samples: Float32Array) {
  return Math.max(...samples.subarray(50).map(Math.abs))
}

it.each([
  [48000, 16000],
  [44100, 16000],
  [16000, 8000],
  [44100, 8000],
  [8000, 16000],
  [44105, 16000],
])(
  'keeps the pitch, level and timing of a tone from %i Hz to %i Hz',
  (inputRate, outputRate) => {
    const output = createResampler(inputRate, outputRate).process(
      createTone(1000, inputRate),
    )
    const expected = createTone(1000, outputRate, output.length)
    expect(output.length).toBeGreaterThan(outputRate / 5 - 20)
    expect(
      getPeak(output.map((sample, index) => sample - expected[index])),
    ).toBeLessThan(0.01)
  },
)

it.each([
  [48000, 11000],
  [48000, 20000],
  [44100, 11000],
  [32000, 11000],
])(
  'at %i Hz, attenuates a %i Hz tone by 46 dB and does not alias it',
  (inputRate, frequencyHz) => {
    const output = createResampler(inputRate, 16000).process(
      createTone(frequencyHz, inputRate),
    )
    expect(getPeak(output)).toBeLessThan(0.005)
  },
)

it('gives the same samples wherever the input is split', () => {
  const input = createTone(440, 44100, 600)
  const rates = fc.constantFrom(8000, 11025, 16000, 44100, 48000)
  const splits = fc.array(fc.nat(input.length), { maxLength: 6 })
  const property = fc.property(
    rates,
    rates,
    splits,
    (inputRate, outputRate, indexes) => {
      const resampler = createResampler(inputRate, outputRate)
      const starts = [0, ...indexes.sort((a, b) => a - b)]
      const output = starts.flatMap((start, index) => [
        ...resampler.process(input.subarray(start, starts[index + 1])),
      ])
      expect(output).toEqual([
        ...createResampler(inputRate, outputRate).process(input),
      ])
    },
  )
  fc.assert(property, { seed: 1, numRuns: 60 })
})

it.each([0, -1, NaN, Infinity])('refuses an input rate of %d', (inputRate) => {
  expect(() => createResampler(inputRate, 16000)).toThrow(
    `inputRate=${inputRate}`,
  )
})
