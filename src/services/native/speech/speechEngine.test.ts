import { createSpeechEngine } from './speechEngine'

async function loadModel(phraseEvents = []) {
  const context = {
    transcribeData: jest.fn((_buffer, { onNewSegments }) => {
      phraseEvents.forEach((event) => onNewSegments(event))
      return { promise: Promise.resolve({ language: 'es' }) }
    }),
  }
  const model = await createSpeechEngine(async () => context).loadModel(
    '/model.bin',
  )
  return { context, model }
}

test('a view into a larger buffer sends only its own samples', async () => {
  const { context, model } = await loadModel()
  await model.transcribe(Int16Array.of(1, 2, 3, 4).subarray(1, 3), null)
  expect(new Int16Array(context.transcribeData.mock.calls[0][0])).toEqual(
    Int16Array.of(2, 3),
  )
})

test('an unknown language is detected, because the native default is English', async () => {
  const { context, model } = await loadModel()
  await model.transcribe(new Int16Array(1), null)
  expect(context.transcribeData.mock.calls[0][1].language).toBe('auto')
})

test('each event becomes a phrase with its times in seconds', async () => {
  const { model } = await loadModel([
    { result: ' Hola', segments: [{ text: ' Hola', t0: 150, t1: 225 }] },
  ])
  expect(await model.transcribe(new Int16Array(1), null)).toEqual({
    language: 'es',
    phrases: [
      {
        text: ' Hola',
        tokens: [{ text: ' Hola', startSec: 1.5, endSec: 2.25 }],
      },
    ],
  })
})
