import { recognizePdfPage } from './recognizePdfPage'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** `getWordCount` gives the number of words that the viewer has drawn at a time. */
async function recognizeViewer(getWordCount) {
  const startMs = Date.now()
  let wordCount = 0
  const result = recognizePdfPage({
    async captureImage() {
      wordCount = getWordCount(Date.now() - startMs)
      return Uint8Array.of(wordCount)
    },
    recognizeImage: async () =>
      Array(wordCount).fill({ text: 'word', corners: [] }),
  })
  await jest.runAllTimersAsync()
  return result
}

test('waits for a page that stays blank for 3 s', async () => {
  expect(
    await recognizeViewer((elapsedMs) => (elapsedMs < 3000 ? 0 : 20)),
  ).toHaveLength(20)
})

test('waits for the last tile of a page', async () => {
  expect(
    await recognizeViewer((elapsedMs) =>
      Math.min(20, 5 + Math.floor(elapsedMs / 100)),
    ),
  ).toHaveLength(20)
})

test('returns no words for a page that is never drawn', async () => {
  expect(await recognizeViewer(() => 0)).toEqual([])
})

test('returns no words for a page that is still changing', async () => {
  expect(
    await recognizeViewer((elapsedMs) => 1 + Math.floor(elapsedMs / 100)),
  ).toEqual([])
})
