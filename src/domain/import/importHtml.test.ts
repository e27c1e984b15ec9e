import { importHtml } from './importHtml'

const SHEET = '<pre>G      C\nRoll on river\nD      G\nRoll on home</pre>'

const importDraft = (html) => importHtml(html)[0].draft
const listSymbols = ({ chords }) => chords.map(({ symbol }) => symbol)

test('reads chord elements that stand between short words', () => {
  const html = '<pre>Můj [G] přítel\n[C] snídá [D] sám</pre>'.replace(
    /\[(\w)\]/g,
    '<span class="chord">$1</span>',
  )
  expect(importDraft(html).lines.map(listSymbols)).toEqual([['G'], ['C', 'D']])
})

test('reads several chords in one ruby text', () => {
  const html = '<p><ruby>Roll <rt>C</rt></ruby><ruby>on<rt>G F</rt></ruby></p>'
  expect(listSymbols(importDraft(html).lines[0])).toEqual(['C', 'G', 'F'])
})

test('does not take the name of the site for the artist', () => {
  const head =
    '<title>Roll On - Song Shelf</title><meta property="og:site_name" content="Song Shelf">'
  expect(importDraft(head + SHEET)).toMatchObject({
    title: 'Roll On',
    artist: '',
  })
})

test('takes the title from the opening heading of a page without one', () => {
  const html = '<h2>Roll On</h2><p>[G]Roll on</p><p>[C]Roll home</p>'
  expect(importDraft(html).title).toBe('Roll On')
})

test('reads chords in elements that only a style sheet marks', () => {
  const html = '<p><i>G</i>Roll <i>C</i>on<br><i>D</i>Roll <i>G</i>home</p>'
  expect(importDraft(html).lines.map(listSymbols)).toEqual([
    ['G', 'C'],
    ['D', 'G'],
  ])
})

test('does not read initial capitals as chords', () => {
  const html =
    '<p><b>A</b>ll <b>B</b>y <b>C</b>old <b>D</b>ay <b>W</b>e <b>R</b>oll</p>'
  expect(importDraft(html).lines.flatMap(listSymbols)).toEqual([])
})

test('drops the rows of links above and below the sheet', () => {
  const menu = '<p><a href="/">Home</a> | <a href="/new">New songs</a></p>'
  const song = '<p>[G]Roll on</p><p>[C]Roll home</p>'
  expect(importDraft(menu + song + menu)).toEqual(importDraft(song))
})

test('keeps an address element as a comment', () => {
  const html = '<p>[G]Roll on</p><p>[C]Roll home</p><address>Ann Lee</address>'
  expect(importDraft(html).lines[2].kind).toBe('comment')
})

test('ignores zero-width spaces', () => {
  expect(importDraft(SHEET.replace('\nD', '\n\u200bD'))).toEqual(
    importDraft(SHEET),
  )
})
