import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js'
import { decodeText } from './decodeText'

const writeSheet = (firstLyric, secondLyric) =>
  `Am      Dm        E7\r\n${firstLyric}\r\nF     C       G\r\n${secondLyric}\r\n`

test.each([
  ['windows-1252', 'I don’t know where it goes', '“Come home,” she said'],
  ['windows-1252', 'Le vent se lève à côté', 'Où est passée ma sœur'],
  ['windows-1252', 'Grüße aus der großen Stadt', 'Schön ist die Nacht'],
  ['windows-1252', '¿Dónde quedó tu corazón?', 'El señor está aquí'],
  ['windows-1252', 'Meu coração não sabe esperar', 'É só saudade'],
  ['windows-1252', 'La verità è che non lo so', 'Più in là comincia il mare'],
  ['windows-1250', 'Idę przez pole, słońce świeci', 'Będę czekać aż do rana'],
  ['windows-1250', 'Řeka teče kolem našich vrat', 'Měsíc svítí nad lesem'],
  ['windows-1251', 'Я возвращаюсь домой', 'Поезд уходит на север'],
  ['koi8-r', 'Я возвращаюсь домой', 'Поезд уходит на север'],
])('decodes %s: %s', async (encoding, firstLyric, secondLyric) => {
  const text = writeSheet(firstLyric, secondLyric)
  expect(await decodeText(createSinglebyteEncoder(encoding)(text))).toBe(text)
})

test.each(['B°', 'Bø'])('decodes Windows-1252 with only %s', async (chord) => {
  const text = `[G]Hold the lantern [${chord}]to the window\n`
  expect(await decodeText(Buffer.from(text, 'latin1'))).toBe(text)
})

test.each(['B♭', 'B°'])('decodes UTF-8 with only %s', async (chord) => {
  const text = `[G]Hold the lantern [${chord}]to the window\n`
  expect(await decodeText(Buffer.from(text))).toBe(text)
})

test('decodes UTF-8 whose first non-ASCII character follows 300 kB', async () => {
  const text = `${'[G]Sing it again\n'.repeat(18_000)}[B♭]Goodnight`
  expect((await decodeText(Buffer.from(text))).slice(-13)).toBe('[B♭]Goodnight')
})

test('decodes an empty file', async () => {
  expect(await decodeText(new Uint8Array())).toBe('')
})
