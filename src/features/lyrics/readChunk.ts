import {
  concatenateSamples,
  convertToInt16,
  type SampleSource,
} from '@/domain/audio/pcm'
import { CHUNK_SEC, getChunkOffsetSec } from '@/domain/lyrics/chunks'
import { type AudioChunk, CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import { yieldToEventLoop } from '@/services/yieldToEventLoop'

/** Divides `CHUNK_SEC`. Mixing and converting a whole chunk at once would drop frames. */
export const READ_STEP_SEC = 2

/** `audio` is the whole recording at `CHUNK_SAMPLE_RATE`. */
export async function readChunk(
  audio: SampleSource,
  index: number,
): Promise<AudioChunk> {
  const offsetSec = getChunkOffsetSec(index)
  const endSec = Math.min(
    offsetSec + CHUNK_SEC,
    audio.sampleCount / CHUNK_SAMPLE_RATE,
  )
  const blocks: Int16Array[] = []
  for (let startSec = offsetSec; startSec < endSec; startSec += READ_STEP_SEC) {
    const samples = audio.readSamples(
      startSec * CHUNK_SAMPLE_RATE,
      (startSec + READ_STEP_SEC) * CHUNK_SAMPLE_RATE,
    )
    blocks.push(convertToInt16(samples))
    await yieldToEventLoop()
  }
  return { index, offsetSec, samples: concatenateSamples(blocks) }
}
