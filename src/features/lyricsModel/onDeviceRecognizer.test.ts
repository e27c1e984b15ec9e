import { createOnDeviceRecognizer } from './onDeviceRecognizer'

const CHUNK = { index: 1, offsetSec: 28, samples: new Int16Array(16_000 * 30) }

const buildPhrase = (text, startSec) => ({
  text,
  tokens: [{ text, startSec, endSec: startSec + 1 }],
})

function createModel(phrases) {
  return { transcribe: jest.fn(async () => ({ language: 'fr', phrases })) }
}

test('each phrase becomes a segment in song time', async () => {
  const model = createModel([
    buildPhrase(' Frère', 1),
    buildPhrase(' Jacques', 4),
  ])
  expect(
    await createOnDeviceRecognizer(model).recognizeChunk(CHUNK, null),
  ).toEqual({
    language: 'fr',
    segments: [
      { words: [{ text: 'Frère', startSec: 29, endSec: 30 }] },
      { words: [{ text: 'Jacques', startSec: 32, endSec: 33 }] },
    ],
  })
})

test('a chunk without words has no language', async () => {
  const model = createModel([buildPhrase(' ', 0)])
  expect(
    await createOnDeviceRecognizer(model).recognizeChunk(CHUNK, null),
  ).toEqual({
    language: null,
    segments: [],
  })
})

test('the song’s language reaches the model', async () => {
  const model = createModel([])
  await createOnDeviceRecognizer(model).recognizeChunk(CHUNK, 'de')
  expect(model.transcribe.mock.calls[0][1]).toBe('de')
})
