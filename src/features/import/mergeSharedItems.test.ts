import { mergeSharedItems } from './mergeSharedItems'

const createText = (text) => ({ kind: 'text', text })
const page = { kind: 'html', html: '<pre>G C</pre>' }

test('joins a page’s title and address into one item', () => {
  expect(
    mergeSharedItems([createText('Song'), createText('https://a.test/song')]),
  ).toEqual([createText('Song\nhttps://a.test/song')])
})

test('prefers a page’s content to its address', () => {
  expect(mergeSharedItems([createText('https://a.test/song'), page])).toEqual([
    page,
  ])
})

test('keeps a sheet that is shared along with a page', () => {
  const items = [createText('G   C\nSing it'), page]
  expect(mergeSharedItems(items)).toEqual(items)
})
