import fc from 'fast-check'
import { assertValidDraft } from '../../../dev/import/assertValidDraft'
import { SYNTAX_SAMPLES } from '../../../dev/import/syntaxSamples'
import { encodeSongLink } from '../sharing/songLink'
import { getDisplayedSymbol } from '../sheet/display'
import { createSongDocument } from '../sheet/draft'
import { ImportError } from './importError'
import { importHtml } from './importHtml'
import { importText } from './importText'

const importDraft = (text) => importText(text)[0].draft
const listKinds = (text) =>
  importDraft(text).lines.map(({ kind, text }) =>
    text ? `${kind}: ${text}` : kind,
  )

test('keeps sections, remarks, tablature and paragraphs around the lyrics', () => {
  expect(
    listKinds(
      '[Intro]\ne|--0--2--|\n\nChorus:\nG   C   x2\nSing it\n(Repeat chorus)',
    ),
  ).toEqual([
    'section: Intro',
    'tablature: e|--0--2--|',
    'blank',
    'section: Chorus',
    'lyric',
    'comment: x2',
    'comment: (Repeat chorus)',
  ])
})

test('keeps an unknown directive as a comment', () => {
  expect(listKinds('{title: T}\n{mood: sunny}\n[G]Sing')).toEqual([
    'comment: Mood: sunny',
    'lyric',
  ])
})

test.each([
  ['section', '2.'],
  ['section', 'RIT.'],
  ['section', 'MAIN RIFF'],
  ['section', 'Припев - 2 раза'],
  ['section', 'פזמון'],
  ['section', '(Intro:)'],
  ['section', 'Parte 1 de 2'],
  ['section', 'VERSE 2 {strummed}'],
  ['section', 'Guitar 2'],
  ['section', '1ª parte)'],
  ['comment', 'ad lib...'],
  ['comment', 'Solo on verse'],
  ['comment', 'Repete o Refrão:'],
  ['comment', '(drums and bass only)'],
  ['comment', 'x 2 (softer the second time)'],
  ['comment', '------ Acordes ------'],
  ['comment', 'Corrections to ann@songs.test'],
  ['tablature', 'D   xx121110x'],
  ['comment', '** Half a step down **'],
  ['comment', 'Listen at https://songs.test/roll-on'],
  ['comment', '| / / / | / / / |'],
  ['tablature', '|  |  O  |'],
  ['tablature', 'E |12-14/15h12|'],
  ['tablature', '-0-  -2-  -x-'],
  ['chords', '[G] [C] x 2'],
])('reads as a %s, not a lyric: %s', (kind, row) => {
  expect(importDraft(`G   C\nRoll on\n${row}`).lines[1].kind).toBe(kind)
})

test.each([
  ['accents', 'Am!   F!', ['Am', 'F']],
  ['an inline accent', '[G!]Stop', ['G']],
  ['repeat signs', '𝄆 [C] [F] 𝄇', ['C', 'F']],
  ['adjoining parentheses', '(D C)(G B7)', ['D', 'C', 'G', 'B7']],
  ['colons within a bar', '|Cm|Eb:G|', ['Cm', 'Eb', 'G']],
  ['counted beats', '3 4 C F D7', ['C', 'F', 'D7']],
  ['no space between them', 'AmF  D7G', ['Am', 'F', 'D7', 'G']],
  ['an attached remark', 'G(v)  E(let ring)', ['G', 'E']],
  ['a remark in brackets', 'Am G [walk down the bass]', ['Am', 'G']],
  ['an unknown symbol', 'D#m9n1 C#m', ['C#m']],
  ['a count apart', '4    G', ['G']],
  ['tags and a remark', '[ch]Am[/ch] single strum', ['Am']],
  ['s for sus', 'As4   Bm   E7s4', ['Asus4', 'Bm', 'E7sus4']],
  ['an added eleventh', 'C7M   D9(11)', ['Cmaj7', 'D9add11']],
  ['a letter among solfège', '[Re]Uno [Bm]due [Sol]tre', ['D', 'Bm', 'G']],
])('reads chords with %s', (_, text, symbols) => {
  expect(importDraft(text).lines[0].chords.map(({ symbol }) => symbol)).toEqual(
    symbols,
  )
})

test('drops the bar lines after the last word of an inline row', () => {
  expect(importDraft('[G]Roll [C] | [D] |').lines[0].words).toEqual([
    { text: 'Roll' },
  ])
})

test.each([
  ['a backing vocal below a chord', 'D\nA (ooh ooh)'],
  ['words after chords on one row', 'A  Bm    I have decided'],
  ['two words after a tagged chord', '[ch]D[/ch] Oh yeah'],
])('reads %s as a lyric', (_, text) => {
  expect(listKinds(text)).toEqual(['lyric'])
})

test('ignores the fences of a Markdown code block', () => {
  expect(listKinds('```chords\nG   C\nRoll on\n```')).toEqual(['lyric'])
})

test('drops a directive whose value was left empty', () => {
  expect(listKinds('{title: T}\n{duration:}\n[G]Sing')).toEqual(['lyric'])
})

test('keeps unknown brackets in the lyric', () => {
  expect(importDraft('[G]Sing [Xyz]it').lines[0].words).toEqual([
    { text: 'Sing' },
    { text: '[Xyz]it' },
  ])
})

test('keeps an unknown symbol on a row of chords as a comment', () => {
  expect(listKinds('G    Cxyz    D\nSing it all again')).toEqual([
    'lyric',
    'comment: Cxyz',
  ])
})

test('keeps a change of key as a comment', () => {
  expect(listKinds('Key: G\n[G]Low\nKey: A\n[A]High')).toEqual([
    'lyric',
    'comment: Key: A',
    'lyric',
  ])
})

test('records where in its word a chord begins', () => {
  expect(importDraft('    C\nRemember').lines[0].chords).toEqual([
    { symbol: 'C', wordIndex: 0, characterOffset: 4 },
  ])
})

test('numbers the bars of a line of chords', () => {
  expect(
    importDraft('| G D | C |').lines[0].chords.map(({ barIndex }) => barIndex),
  ).toEqual([0, 0, 1])
})

test('infers the key when the sheet states none', () => {
  expect(importDraft('[D]One [G]two [A7]three [D]four').key).toBe('D')
})

test('gives the key of the shapes when a sheet with a capo states the sounding key', () => {
  expect(
    importDraft('Key: Bb\nCapo: 3\n[G]One [C]two [D]three [G]four').key,
  ).toBe('G')
})

test('stores a capo sheet at sounding pitch and displays it as written', () => {
  const { song, lines } = createSongDocument(importDraft('Capo 2\nG  C  D'), {
    source: 'paste',
    createdAt: '',
    generateId: () => 'id',
  })
  expect(
    lines[0].placements.map((placement) => [
      placement.chord,
      getDisplayedSymbol(placement, song),
    ]),
  ).toEqual([
    ['A', 'G'],
    ['D', 'C'],
    ['E', 'D'],
  ])
})

test('yields each song of a ChordPro file', () => {
  const sheets = importText(
    '{t: One}\n[G]a\n{new_song}\n{t: Two}\n[C]b\n{title: Three}\n[D]c',
  )
  expect(sheets.map(({ draft }) => draft.title)).toEqual([
    'One',
    'Two',
    'Three',
  ])
})

test('keeps every line of a text without chords as lyrics', () => {
  expect(listKinds('Only words\nand more words\n\nand the end')).toEqual([
    'lyric',
    'lyric',
    'blank',
    'lyric',
  ])
})

test('ignores terminal colour codes', () => {
  expect(importDraft('\u001b[32mG  C\u001b[0m\nSing it')).toEqual(
    importDraft('G  C\nSing it'),
  )
})

test('reads a song link inside a message', () => {
  const link = encodeSongLink(
    importDraft('{title: Linked}\n[G]Sing'),
    'https://share.test',
  )
  expect(importDraft(`Try this: ${link}`).title).toBe('Linked')
})

test('reads a line of many directives', () => {
  expect(listKinds(`${'{eoc} '.repeat(100_000)}[G]Sing`)).toEqual(['lyric'])
})

test.each([
  ['empty', ' \n '],
  ['unreadableLink', 'https://share.test/s#broken'],
  ['textTooLarge', 'a'.repeat(2_000_001)],
  ['songTooLong', 'la\n'.repeat(3001)],
  [
    'songTooLong',
    `{soc}\n${'la\n'.repeat(1000)}{eoc}\n${'{chorus}\n'.repeat(10_000)}`,
  ],
  ['tooManySongs', '{ns}\n'.repeat(5001)],
])('refuses input as %s', (code, text) => {
  expect(() => importText(text)).toThrow(expect.objectContaining({ code }))
})

test.each([
  ['text', importText],
  ['HTML', importHtml],
])('any %s yields valid sheets or an ImportError', (_, importInput) => {
  const fragments = fc.array(
    fc.oneof(
      fc.constantFrom(...SYNTAX_SAMPLES),
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
    { size: 'medium' },
  )
  fc.assert(
    fc.property(fragments, (parts) => {
      try {
        importInput(parts.join('')).forEach(({ draft }) =>
          assertValidDraft(draft),
        )
      } catch (error) {
        expect(error).toBeInstanceOf(ImportError)
      }
    }),
    { seed: 1, numRuns: 400 },
  )
})

test.each([
  ['a written sheet', '| G | % | D | % |'],
  ['an export', '{x_earsheet: 1}\n\n| [G] | | [D] | |'],
])('keeps the held bars at the end of a line in %s', (_, text) => {
  expect(importText(text)[0].draft.lines[0].barCount).toBe(4)
})
