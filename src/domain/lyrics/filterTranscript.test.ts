import {
  buildTranscript,
  joinWords,
  singPhrase,
} from '../../../test/support/sungWords'
import { filterTranscript } from './filterTranscript'

const filterPhrases = (...phrases) =>
  filterTranscript(buildTranscript(...phrases)).segments.map(({ words }) =>
    joinWords(words),
  )

test.each([
  'Thanks for watching!',
  'Subtitles by the Amara.org community',
  'Untertitelung des ZDF, 2020',
  "Sous-titrage ST' 501",
  '¡Gracias por ver el video!',
  '[Music]',
  '(upbeat music)',
  '♪ ♪',
  '♪ [Music] ♪',
  '[ Music ]',
  'Thank you for watching, and see you next time!',
  '请不吝点赞 订阅 转发 打赏支持明镜与点点栏目',
  '字幕由Amara.org社区提供',
  '（音楽）',
])('drops the caption "%s"', (caption) => {
  expect(
    filterPhrases(singPhrase('how sweet', 0), singPhrase(caption, 5)),
  ).toEqual(['how sweet'])
})

test.each([
  'Thank you for the music',
  'I keep watching you',
  'Thank you for watching over me',
  'Thank you for listening',
  'See you next time',
  '(solo) estoy aquí (sin ti)',
  '(ooh baby)',
  'Thank you',
  '故郷',
])('keeps the lyric "%s"', (lyric) => {
  expect(
    filterPhrases(singPhrase('how sweet', 0), singPhrase(lyric, 5)),
  ).toEqual(['how sweet', lyric])
})

test('a chunk that holds only "Thank you." has no words and no language', () => {
  expect(
    filterTranscript(buildTranscript(singPhrase('Thank you.', 0))),
  ).toEqual({ language: null, segments: [] })
})

test('removes the note signs around a lyric', () => {
  expect(filterPhrases(singPhrase('♪ how sweet🎵', 0))).toEqual(['how sweet'])
})

test('drops a phrase that nobody could sing so fast', () => {
  expect(filterPhrases(singPhrase('oh oh oh oh oh oh', 0, 0.02))).toEqual([])
})

test('counts each character of text without spaces towards the rate', () => {
  expect(filterPhrases(singPhrase('啦'.repeat(60), 0, 2))).toEqual([])
})

test('drops a phrase that repeats at the same time', () => {
  const phrase = singPhrase('hey now', 4)

  expect(filterPhrases(phrase, phrase, phrase)).toEqual(['hey now'])
})

test('keeps a chorus that repeats', () => {
  expect(
    filterPhrases(singPhrase('hey now', 0), singPhrase('hey now', 1)),
  ).toEqual(['hey now', 'hey now'])
})
