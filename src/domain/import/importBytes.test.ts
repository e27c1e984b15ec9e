/** @jest-environment node */
import {
  generateLines,
  writeChordsAbove,
  writeChordsInline,
  writeSheet,
} from '../../../dev/import/generateSheet'
import { summarizeSheet } from '../../../dev/import/summarizeSheet'
import { writePdf } from '../../../dev/import/writePdf'
import { createRandom } from '../../../dev/samples/random'
import { encodeSongLink } from '../sharing/songLink'
import { importBytes } from './importBytes'
import { importText } from './importText'
import { getBoxCorners } from './ocr/recognizedWord'

// The first PDF waits for Babel to transform pdf.js.
jest.setTimeout(180_000)

const importLines = async (bytes, options) =>
  summarizeSheet((await importBytes(bytes, options)).sheets[0]).lines

describe.each([
  ['above the lyrics', writeChordsAbove],
  ['inline', writeChordsInline],
])('random sheets with chords %s', (_, writeLine) => {
  test.each([
    ['UTF-8', (text) => Buffer.from(text)],
    ['a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
    ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['CRLF', (text) => Buffer.from(text.replaceAll('\n', '\r\n'))],
    ['double spacing', (text) => Buffer.from(text.replaceAll('\n', '\n\n'))],
    ['trailing spaces', (text) => Buffer.from(text.replaceAll('\n', '  \n'))],
    ['indentation', (text) => Buffer.from(text.replace(/^/gm, '\t'))],
    [
      'non-breaking spaces',
      (text) => Buffer.from(text.replaceAll(' ', '\u00a0')),
    ],
    ['no title', (text) => Buffer.from(text.slice(text.indexOf('[Verse')))],
    [
      'a web page around them',
      (text) => Buffer.from(`<html><p>Home</p><pre>${text}</pre><p>About</p>`),
    ],
    ['a PDF around them', (text) => writePdf([text])],
  ])('are the same with %s', async (_, saveText) => {
    const random = createRandom(7)
    for (let run = 0; run < 10; run += 1) {
      const lines = generateLines(6, random, 6)
      expect(await importLines(saveText(writeSheet(lines, writeLine)))).toEqual(
        lines.map(({ expected }) => expected),
      )
    }
  })
})

test('starts a new song at each titled page of a PDF', async () => {
  const verse =
    'G       C\nSing it one more time\nD       G\nAnd then we all go home'
  const { sheets } = await importBytes(
    writePdf([`# First\n\n${verse}`, `\n\n\n${verse}`, `# Second\n\n${verse}`]),
  )
  expect(sheets.map(({ draft }) => [draft.title, draft.lines.length])).toEqual([
    ['First', 4],
    ['Second', 2],
  ])
})

test('keeps the other songs of a PDF into which a printout was merged', async () => {
  const verse = 'G       C\nSing it one more time'
  const link = encodeSongLink(
    importText('{title: Printed}\n[D]Exact')[0].draft,
    'https://share.test',
  )
  const linkRows = `<${link}>`.match(/.{1,60}/g).join('\n')
  const { sheets } = await importBytes(
    writePdf([
      `# Before\n\n${verse}`,
      `# Printed\n\n${verse}`,
      linkRows,
      `# After\n\n${verse}`,
    ]),
  )
  expect(sheets.map(({ draft }) => draft.title)).toEqual([
    'Printed',
    'Before',
    'After',
  ])
})

test('reports progress between the songs of a songbook', async () => {
  const onProgress = jest.fn()
  await importBytes(
    Buffer.from(Array(20).fill('[G]Sing').join('\n{new_song}\n')),
    { onProgress },
  )
  expect(onProgress.mock.calls).toEqual([[0.5], [1]])
})

test('runs OCR only on the PDF page that has no text layer', async () => {
  const recognizePage = jest.fn(async () => [
    {
      text: 'D7',
      corners: getBoxCorners({ left: 0, top: 0, width: 20, height: 14 }),
    },
    {
      text: 'Scanned',
      corners: getBoxCorners({ left: 0, top: 24, width: 70, height: 14 }),
    },
  ])
  const lines = await importLines(
    writePdf(['G       C\nSing it one more time', '']),
    { recognizePage },
  )
  expect(recognizePage.mock.calls.map(([pageIndex]) => pageIndex)).toEqual([1])
  expect(lines[1]).toEqual({ words: ['Scanned'], chords: [[0, 'D7']] })
})

test.each([
  ['encryptedPdf', writePdf(['G C'], { isEncrypted: true })],
  ['damagedPdf', Buffer.from('%PDF-1.7 cut short')],
  ['tooManyPages', writePdf(Array(51).fill('G C'))],
  ['noTextInImage', writePdf([''])],
  [
    'binary',
    Buffer.from(Array.from({ length: 2000 }, (_, index) => (index * 37) % 251)),
  ],
  ['wordProcessor', Buffer.from('{\\rtf1\\ansi G C}')],
  ['htmlTooLarge', Buffer.from(`<html>${' '.repeat(5_000_000)}`)],
  ['htmlTooLarge', Buffer.from('<div>'.repeat(3000))],
  ['fileTooLarge', Buffer.alloc(30_000_001)],
])('refuses a file as %s', async (code, bytes) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ code })
})
