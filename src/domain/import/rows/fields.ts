import { MAX_CAPO } from '../../sheet/model'
import {
  readSpellings,
  type Notation,
  toCanonicalSymbol,
} from '../chords/spelling'
import { parseKey } from '../../music/key'
import { MAX_LABEL_LENGTH } from '../limits'
import type { SheetMetadata } from '../types'

export interface FieldRow {
  metadata: SheetMetadata
  /** Fields that a song has no property for, such as "Tuning: DADGAD". */
  notes: string[]
  /** Parts of the row that are not fields, such as the artist before "· Key G". */
  otherParts: string[]
}

const MIN_TEMPO = 20
const MAX_TEMPO = 400
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi'.split(' ')
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh'.split(
    ' ',
  )
const CARDINALS =
  'one two three four five six seven eight nine ten eleven'.split(' ')

const TITLE_PATTERN =
  /^(?:title|song|song title|song name|t[ií]tulo|titre|titel|titolo|название)(?: ?[:：] ?|(?<=title) - )(.+)$/i
const ARTIST_PATTERN =
  /^(?:(?:artist|artista|artiste|band|singer|interpret|int[eé]rprete|исполнитель|by) ?[:：]|artist -|(?:performed|recorded|as sung) by:?) ?(.+)$/i
const KEY_PATTERN =
  /^(?:key|tom|tono|tonalidad|tonalidade|tonalit[éà]|tonart|тональность)(?: ?[:：=-] ?| of:? | )([^(]{1,16})(?:\(.*)?$/i
const CAPO_NAME =
  '(?:capo(?:traste|dastre|daster|tasto)?|kapo(?:daster)?|cejilla|капо(?:дастр)?)'
const CAPO_PATTERN = new RegExp(
  `^${CAPO_NAME}(?![a-z])[ :：=.@#-]*(.{0,50})$`,
  'i',
)
const CAPO_LAST_PATTERN = new RegExp(
  `^(no|sem|sin|\\w+ fret) ${CAPO_NAME}$`,
  'i',
)
const CAPO_INSTRUCTION_PATTERN =
  /^(?:(?:play(?:ed)? )?with|use|put)(?: a| the)? (capo .*)$/i
const TEMPO_PATTERN =
  /^(?:(?:tempo|bpm)[ :：=-]*(?:[♩q] ?= ?|~|ca?\. ?)?|♩ ?= ?)(\d{2,3})(?:\.\d+)?(?: ?bpm)?$|^(\d{2,3}) ?bpm$/i
const NOTE_PATTERN =
  /^(?:(?:tuning|afina[cç](?:ão|ión)|stimmung|time|time signature|tempo|key|original key|capo|flow|album|year|author|composers?|(?:song)?writers?|words|music|lyrics|copyright|ccli|difficulty|strum(?:ming)?(?: pattern)?|pattern|rhythm|chords(?: used)?|acordes|notes?|source|genre|keywords|topic|duration|book|number|scripture|midi|publisher|e-?mail|from|date|subject|autor|compositor|composição|letra|m[uú]sica|paroles|musique|melodie|стихи|слова|музыка|строй|(?:[а-я]{1,20} )?(?:бой|перебор)) ?#?[:：]|chord (?:shapes|fingerings|diagrams):?$|chords used$|capo\w{0,6}(?: \S{1,12}){1,3}$|(?:standard|drop d|open [a-g]) tuning|tuning [a-g]|(?:tabbed|tabs?|transcribed|transcription|written|composed|arranged|chords|words|music|lyrics)(?:(?: and | & |\/)[a-z]{1,12})? by\b|words (?:and|&) music |(?:first|originally) (?:recorded|released|performed) by\b|©|\(c\) \d|copyright \d|ccli\b|https?:\/\/\S+$|www\.\S+$)/i
/** "Written by the wind" names nobody. */
const SUNG_CREDIT_PATTERN =
  /^(?:Written|Recorded|Words|Music) by (?:the|an?|my|your) [^A-Z\d]{4,}$/
const IGNORED_PATTERN = /^sounds in \S+$/i
const FIELD_HINT_PATTERN =
  /[:：©♩]|^(?:title|artist|chord)|key|[ck]apo|cejilla|капо|tempo|bpm|tuning| by|ccli|copyright|www\.|\(c\)|^to[mn]/i
const SEPARATOR_PATTERN =
  / [·•|] |(?:[,;]| [-–/]|(?<!\d(?:st|nd|rd|th)|last) ) ?(?=(?:key|capo|tempo|time|bpm|tuning)(?::| - | \d))|[,;] (?=\d+ ?bpm)|(?<=key.{1,20}) \((?=capo)| (?=capotraste)|(?<=[^:\s])(?<!key|capo|tempo) {3,}/i

/** Reads "2", "2nd fret", "II", "on the third fret" or "none". */
export function readCapo(text: string): number | undefined {
  const digits = /\d+/.exec(text)
  if (digits)
    return Number(digits[0]) <= MAX_CAPO ? Number(digits[0]) : undefined
  for (const word of text.toLowerCase().split(/[^a-z]+/)) {
    if (/^(?:no|none|sem|sin)$/.test(word)) return 0
    const index = Math.max(
      ...[ROMAN_NUMERALS, ORDINALS, CARDINALS].map((names) =>
        names.indexOf(word),
      ),
    )
    if (index >= 0) return index + 1
  }
  return undefined
}

export function readTempo(text: string): number | undefined {
  const tempo = Math.round(Number(/\d+(?:\.\d+)?/.exec(text)?.[0]))
  return tempo >= MIN_TEMPO && tempo <= MAX_TEMPO ? tempo : undefined
}

/** Reads "Bb", "F# minor", "h-Moll" or "Sol" as an English key name. */
export function readKey(text: string, notation: Notation): string | null {
  const symbolText = text
    .replace(/[[\]]/g, '')
    .replace(/[ -]flat/i, 'b')
    .replace(/[ -]sharp/i, '#')
    .replace(/[ -]?(?:minore?|menor|mineur|moll|min)\.?\s*$/i, 'm')
    .replace(/[ -]?(?:major|ma[iy]or|majeur|maggiore|dur|maj)\.?\s*$/i, '')
    .trim()
  const spellings = readSpellings(symbolText)
  const symbol = toCanonicalSymbol(spellings, {
    system: spellings?.letters ? 'letters' : 'solfege',
    isGerman: notation.isGerman && Boolean(spellings?.letters),
    lowerCase: notation.lowerCase === 'minor' ? 'minor' : 'major',
  })
  return symbol && parseKey(symbol) ? symbol : null
}

/** Lower-case words that go on as a lyric does: "Capo on the dashboard, one more mile". */
function isSentence(text: string): boolean {
  return /^(?:[a-z]{1,20},? ){3}/.test(text) && !/\d|fret/.test(text)
}

function readField(text: string, notation: Notation): SheetMetadata | null {
  const title = TITLE_PATTERN.exec(text)?.[1]
  if (title) return { title }
  const artist = ARTIST_PATTERN.exec(text)?.[1]
  if (artist) return { artist }
  const key = KEY_PATTERN.exec(text)?.[1]
  if (key && readKey(key, notation)) return { key }
  const capoField = CAPO_INSTRUCTION_PATTERN.exec(text)?.[1] ?? text
  const capoText = (CAPO_PATTERN.exec(capoField) ??
    CAPO_LAST_PATTERN.exec(text))?.[1]
  const capo =
    capoText && !isSentence(capoText) ? readCapo(capoText) : undefined
  if (capo !== undefined) return { capo }
  const tempo = TEMPO_PATTERN.test(text) ? readTempo(text) : undefined
  return tempo === undefined ? null : { tempo }
}

/** Reads a row such as "Key: G   Capo: 2". Returns null when it has no field. */
export function readFieldRow(
  text: string,
  notation: Notation,
): FieldRow | null {
  if (text.length > MAX_LABEL_LENGTH || !FIELD_HINT_PATTERN.test(text))
    return null
  if (SUNG_CREDIT_PATTERN.test(text)) return null
  const row: FieldRow = { metadata: {}, notes: [], otherParts: [] }
  const unwrapped = text
    .replace(/^[#-] /, '')
    .replace(/^[([*]+(.*[^)\]*])[)\]*]+$/, '$1')
  const parts =
    NOTE_PATTERN.test(unwrapped) &&
    /^(?:original|chords|strum)/i.test(unwrapped)
      ? [unwrapped]
      : unwrapped.split(SEPARATOR_PATTERN)
  for (const rawPart of parts) {
    const part = rawPart.replace(/\s+/g, ' ').trim()
    const field = readField(part, notation)
    if (field) row.metadata = { ...field, ...row.metadata }
    else if (NOTE_PATTERN.test(part)) row.notes.push(part)
    else if (part && !IGNORED_PATTERN.test(part)) row.otherParts.push(part)
  }
  const hasField = Object.keys(row.metadata).length + row.notes.length > 0
  return hasField ? row : null
}
