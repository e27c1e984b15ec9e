import { normalizeWord } from './normalizeWord'
import type { TimedWord, Transcript } from './recognizer'
import { findPartOffsets } from './wordParts'

/** Whisper learnt these from video subtitles, and writes them over music. */
const STOCK_CAPTION_PATTERNS = [
  /^(thanks|thank you)( so much| very much| all)? for watching( (this|my|the) video| and .*(subscribe|next (video|time)).*)?$/,
  /^(please |dont forget to )?(like and )?subscribe( to (my|the|our) channel)?$/,
  /^see you in (the|my) next video$/,
  /^(subtitles|subtitled|subs|captions|captioning|transcribed|transcription|translated) by /,
  /\bamaraorg\b/,
  /^www\S+$/,
  /^untertitel(ung)? (im auftrag|des|der|von) /,
  /^(vielen dank|danke) fürs zuschauen$/,
  /^(soustitrage|soustitres) /,
  /^merci davoir regardé( cette vidéo)?$/,
  /^subtítulos (realizados |creados )?por /,
  /^(gracias por ver( el v[ií]deo)?|suscríbete( al canal)?)$/,
  /^sottotitoli (creati|a cura|e revisione) /,
  /^legendas? (pela|por) /,
  /^(субтитры|редактор субтитров) /,
  /^продолжение следует$/,
  /^(最後まで)?ご視聴(いただき)?ありがとうございま(した|す)$/,
  /^[请請]不吝[点點][赞贊讚]/,
  /^([谢謝]{2}|感[谢謝])(大家)?[观觀]看$/,
  /^(中文)?字幕(由|by|志[愿願]者|[制製]作)/,
  /^[优優]{2}[独獨]播[剧劇][场場]/,
  /^시청해 ?주셔서 감사합니다$/,
]

/** Each could be sung, so it is a caption only in a chunk that has nothing else. */
const AMBIGUOUS_CAPTION_PATTERN =
  /^((thank you|thanks)( for listening)?|see you next time|you|bye|the end|music|musik|musique|música|музыка|音楽)$/

/** A description of sound: anything in square brackets or asterisks, or "(upbeat music)". */
const SOUND_LABEL_PATTERN =
  /^(\[[^\]]*\]|\*[^*]*\*|[(（][^)]*(music|musi[kq]|música|音楽|音乐|音樂|instrumental|applause|singing|solo|playing|silence)[^)]*[)）])$/i

const NOTE_SIGN_PATTERN = /[♪♫♬♩🎵🎶]/gu

/** The fastest rap stays under this for a whole phrase; a decoding loop does not. */
const MAX_WORDS_PER_SEC = 10
const MIN_WORD_COUNT_FOR_RATE = 3

function removeNoteSigns(words: TimedWord[]): TimedWord[] {
  return words
    .map((word) => ({
      ...word,
      text: word.text.replace(NOTE_SIGN_PATTERN, '').trim(),
    }))
    .filter(({ text }) => text !== '')
}

function normalizePhrase(words: TimedWord[]): string {
  return words.map(({ text }) => normalizeWord(text)).join(' ')
}

function isSoundLabel(words: TimedWord[]): boolean {
  return SOUND_LABEL_PATTERN.test(words.map(({ text }) => text).join(' '))
}

function isStockCaption(words: TimedWord[]): boolean {
  const phrase = normalizePhrase(words)
  return STOCK_CAPTION_PATTERNS.some((pattern) => pattern.test(phrase))
}

function hasImpossibleRate(words: TimedWord[]): boolean {
  const durationSec = words[words.length - 1].endSec - words[0].startSec
  const partCount = words.flatMap(({ text }) => findPartOffsets(text)).length
  return (
    partCount >= MIN_WORD_COUNT_FOR_RATE &&
    partCount > MAX_WORDS_PER_SEC * durationSec
  )
}

/** A chorus repeats later in time; a decoding loop repeats at almost the same start time. */
function isDecodingLoop(
  words: TimedWord[],
  previousWords: TimedWord[] | undefined,
): boolean {
  return (
    previousWords !== undefined &&
    words[0].startSec - previousWords[0].startSec <
      words.length / MAX_WORDS_PER_SEC &&
    normalizePhrase(words) === normalizePhrase(previousWords)
  )
}

/** Removes what a speech model invents over music: captions, note signs and loops. */
export function filterTranscript({
  language,
  segments,
}: Transcript): Transcript {
  const phrases = segments
    .map(({ words }) => removeNoteSigns(words))
    .filter((words) => !isSoundLabel(words))
    .map((words) => words.filter(({ text }) => normalizeWord(text) !== ''))
    .filter((words) => words.length > 0)
    .filter(
      (words, index, allPhrases) =>
        !isStockCaption(words) &&
        !hasImpossibleRate(words) &&
        !isDecodingLoop(words, allPhrases[index - 1]),
    )
  const hasLyrics = phrases.some(
    (words) => !AMBIGUOUS_CAPTION_PATTERN.test(normalizePhrase(words)),
  )
  return hasLyrics
    ? { language, segments: phrases.map((words) => ({ words })) }
    : { language: null, segments: [] }
}
