import type {
  SpeechEngine,
  SpeechModel,
  SpeechResult,
} from '@/services/speech/speechEngine'

/** Longer than the gap between two chunks of a live recording. */
export const IDLE_TIMEOUT_MS = 45_000

/**
 * A model that loads on first use, runs one transcription at a time, and leaves
 * memory when idle. It loads again when it is used after `release`.
 */
export function createSharedModel(
  engine: SpeechEngine,
  path: string,
): SpeechModel {
  let model: SpeechModel | null = null
  let queue: Promise<unknown> = Promise.resolve()
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task)
    queue = Promise.allSettled([result])
    return result
  }

  async function unloadModel(): Promise<void> {
    clearTimeout(idleTimer)
    const loadedModel = model
    model = null
    // A context that cannot be released is already gone, and the next use loads another.
    await Promise.allSettled([loadedModel?.release()])
  }

  async function runTranscription(
    samples: Int16Array,
    language: string | null,
  ): Promise<SpeechResult> {
    clearTimeout(idleTimer)
    try {
      model ??= await engine.loadModel(path)
      const result = await model.transcribe(samples, language)
      idleTimer = setTimeout(
        () => void enqueueTask(unloadModel),
        IDLE_TIMEOUT_MS,
      )
      return result
    } catch (error) {
      // After a GPU error, such as iOS raises in the background, a context stays unusable.
      await unloadModel()
      throw error
    }
  }

  return {
    transcribe: (samples, language) =>
      enqueueTask(() => runTranscription(samples, language)),
    release: () => enqueueTask(unloadModel),
  }
}
