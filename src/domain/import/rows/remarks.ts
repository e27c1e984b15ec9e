/** Phrases, since one term alone, such as "fret" or "chords", also occurs in lyrics. */
const EXPLANATION_PHRASES = [
  '(?:these|same|open|barre|power|suspended|verse|chorus) chords|the chords (?:are|for|in)',
  'chords? (?:progression|sequence|shapes?)|[b-g][#b]?m?7?[- ]chord|lyrics and chords',
  'this (?:tab|version|arrangement)|tabbed|tablature|transcri(?:bed|ption)',
  'the (?:intro|outro)|(?:during|throughout|between) (?:the|each|every) (?:verses?|chorus)',
  'strum(?:ming)? pattern|finger-?pick\\w{0,3}|hammer-ons?|pull-offs?|palm[- ]mut\\w{1,3}',
  '\\d(?:st|nd|rd|th) fret|no capo|capo (?:\\d{1,2}|[ivx]{2,4})|(?:standard|open|drop d) tuning',
  'tuned? down|(?:half|whole|full)[- ](?:a )?step (?:down|up|lower|higher)',
  'x{1,2}\\d{4,5}|0\\d{5}|[2-9]/[48] time',
  'from the album|released (?:on|in) .{0,60}\\d{4}|hope you enjoy|please (?:rate|comment)',
  'page \\d of \\d|copyright|ccli|licensed under|all rights reserved|public domain|terms of use',
].join('|')
const EXPLANATION_PATTERN = new RegExp(`\\b(?:${EXPLANATION_PHRASES})\\b`, 'i')

/** One term is enough in a row that is longer than nearly any lyric. */
const PLAYING_TERM_PATTERN = /\b(?:chords|tabs?|capo|tuning|riff|strumming)\b/i
const MIN_SENTENCE_LENGTH = 70

const PART_WORD_PATTERN =
  /\b(?:intro|outro|verses?|chorus|instrumental|interlude|solos?|riff|repeat|bars)\b/i
const ARRANGEMENT_WORDS = new Set(
  `intro outro verse verses chorus pre bridge instrumental interlude solo solos riff break coda tag
  ending end start repeat repeats again once twice time times x v fade out play same as over on to
  and then with of the first second third last final st nd rd th line lines part half short long
  double bar bars chords progression pattern continue guitar bass drums piano keys organ sax flute
  fiddle banjo mandolin harmonica pedal steel lead acoustic electric only`.split(
    /\s+/,
  ),
)

/** Whether `text` is a sentence about the song, its playing or its licence. */
export function isExplanation(text: string): boolean {
  return (
    EXPLANATION_PATTERN.test(text) ||
    (text.length >= MIN_SENTENCE_LENGTH && PLAYING_TERM_PATTERN.test(text))
  )
}

/** Whether every word of `text` is about the song's form: "Solo, then repeat last line". */
export function isArrangement(text: string): boolean {
  return (
    PART_WORD_PATTERN.test(text) &&
    text
      .toLowerCase()
      .split(/[^a-z\u00c0-\u1fff\u3040-\ud7af]+/)
      .every((word) => word === '' || ARRANGEMENT_WORDS.has(word))
  )
}
