import { createAnalyzer } from '@/domain/analysis/analyzer'
import type { AnalysisResult } from '@/domain/analysis/types'
import type { SampleSource } from '@/domain/audio/pcm'
import { CHUNK_SAMPLE_RATE } from '@/domain/lyrics/recognizer'
import { yieldToEventLoop } from '@/services/yieldToEventLoop'

export interface WorkOptions {
  signal: AbortSignal
  onProgress?: (fraction: number) => void
}

const BLOCK_SAMPLE_COUNT = 4000
/** The longest that work holds the thread, not counting its last block. */
const TIME_SLICE_MS = 30

/** Hands `audio` over in blocks, and lets the interface run in between. Rejects when `signal` aborts. */
export async function forEachBlock(
  audio: SampleSource,
  handleBlock: (samples: Float32Array) => void | Promise<void>,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  let sliceStartMs = Date.now()
  for (
    let startIndex = 0;
    startIndex < audio.sampleCount;
    startIndex += BLOCK_SAMPLE_COUNT
  ) {
    if (signal.aborted) throw new Error(`Aborted at sample ${startIndex}`)
    await handleBlock(
      audio.readSamples(startIndex, startIndex + BLOCK_SAMPLE_COUNT),
    )
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue
    onProgress?.(startIndex / audio.sampleCount)
    await yieldToEventLoop()
    sliceStartMs = Date.now()
  }
}

/** `audio` is at `CHUNK_SAMPLE_RATE`. */
export async function analyzeAudio(
  audio: SampleSource,
  options: WorkOptions,
): Promise<AnalysisResult> {
  const analyzer = createAnalyzer()
  await forEachBlock(
    audio,
    (samples) => analyzer.pushSamples(samples, CHUNK_SAMPLE_RATE),
    options,
  )
  return analyzer.finish()
}
