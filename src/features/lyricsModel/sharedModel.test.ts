import { createSharedModel, IDLE_TIMEOUT_MS } from './sharedModel'

const SAMPLES = new Int16Array(16)
const RESULT = { language: 'en', phrases: [] }

let model
let engine
let sharedModel

beforeEach(() => {
  jest.useFakeTimers()
  model = {
    transcribe: jest.fn(async () => RESULT),
    release: jest.fn(async () => undefined),
  }
  engine = { loadModel: jest.fn(async () => model) }
  sharedModel = createSharedModel(engine, '/model.bin')
})

afterEach(() => jest.useRealTimers())

const transcribeChunk = () => sharedModel.transcribe(SAMPLES, null)

test('the model is not loaded before its first use', () => {
  expect(engine.loadModel).not.toHaveBeenCalled()
})

test('the chunks of a live recording share one load', async () => {
  for (let index = 0; index < 3; index += 1) {
    await transcribeChunk()
    await jest.advanceTimersByTimeAsync(28_000)
  }
  expect(engine.loadModel).toHaveBeenCalledTimes(1)
})

test('an idle model is released', async () => {
  await transcribeChunk()
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)
  expect(model.release).toHaveBeenCalledTimes(1)
})

test('a released model loads again', async () => {
  await transcribeChunk()
  await sharedModel.release()
  await transcribeChunk()
  expect(engine.loadModel).toHaveBeenCalledTimes(2)
})

test('a second transcription waits for the first', async () => {
  model.transcribe.mockReturnValueOnce(new Promise(() => {}))
  void transcribeChunk()
  void transcribeChunk()
  await jest.advanceTimersByTimeAsync(0)
  expect(model.transcribe).toHaveBeenCalledTimes(1)
})

test('a release waits for the running transcription', async () => {
  model.transcribe.mockReturnValueOnce(new Promise(() => {}))
  void transcribeChunk()
  void sharedModel.release()
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)
  expect(model.release).not.toHaveBeenCalled()
})

test('a failed transcription releases the model', async () => {
  model.transcribe.mockRejectedValueOnce(new Error('Transcription failed'))
  await expect(transcribeChunk()).rejects.toThrow('Transcription failed')
  expect(model.release).toHaveBeenCalledTimes(1)
})

test('a failed load is tried again for the next chunk', async () => {
  engine.loadModel.mockRejectedValueOnce(new Error('Failed to load the model'))
  await expect(transcribeChunk()).rejects.toThrow('Failed to load the model')
  await expect(transcribeChunk()).resolves.toBe(RESULT)
})
