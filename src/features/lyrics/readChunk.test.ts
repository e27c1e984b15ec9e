import { convertToInt16, createSampleSource } from '@/domain/audio/pcm'
import { CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import { readChunk } from './readChunk'

const samples = Float32Array.from(
  { length: 61.5 * CHUNK_SAMPLE_RATE },
  (_, index) => Math.sin(index / 10),
)
const audio = createSampleSource([samples])

test.each([
  [1, 28, 58],
  [2, 56, 61.5],
])(
  'chunk %i holds the audio from %d s to %d s',
  async (index, startSec, endSec) => {
    const chunk = await readChunk(audio, index)

    const expectedSamples = convertToInt16(
      samples.subarray(
        startSec * CHUNK_SAMPLE_RATE,
        endSec * CHUNK_SAMPLE_RATE,
      ),
    )
    expect(chunk.offsetSec).toBe(startSec)
    expect(chunk.samples.join()).toBe(expectedSamples.join())
  },
)

test('lets a timer run before the chunk is complete', async () => {
  const handleTimer = jest.fn()
  setTimeout(handleTimer, 0)

  await readChunk(audio, 0)

  expect(handleTimer).toHaveBeenCalled()
})
