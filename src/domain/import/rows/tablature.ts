import { readSpellings } from '../chords/spelling'
import { MAX_LABEL_LENGTH } from '../limits'

const RULE_PATTERN = /^(?:[-=_*~#:─━–—] ?){3,}$/
const MIN_DASH_COUNT = 4
const STRING_NAME_PATTERN = /^[A-H][#b]?/
/** A string's name, a bar line, dashes and the first fret: "D|--5". */
const STRING_START_PATTERN =
  /^(?:[A-Ha-h][#b]? {0,2})?(?:[|:]{1,2}-+[(<]?\d|\|\d{1,2}-\d)/
/** A string that is not played: "E:------", or more dashes than would hold a chord. */
const EMPTY_STRING_PATTERN = /^[A-Ha-h][#b]? {0,2}(?::-{4,}:?|-{12,})$/
/** Beat marks and string ends above or below a staff. */
const STAFF_MARKS_PATTERN = /^[|v^][\s|v^'.]*$/
/** Palm muting above or below a staff: "P.M.----|". */
const PALM_MUTE_PATTERN = /^P\.?M[-.|\s][-.|\sPM]*$/
/** The count below a staff: "1 & 2 &". */
const COUNT_PATTERN = /^1(?: +[ea.])? *[&+][\s\d&+ea.|]*$/
const FRETS_PATTERN =
  /^[([]?(?:[\dxXo]{4,6}|[xX][\dxX]{6,10}|(?:(?:\d{1,2}|[xX])[-.,]){3,5}(?:\d{1,2}|[xX]))[)\]]?[,;]?$/
const SPACED_FRETS_PATTERN =
  /^[([]?(?:(?:\d{1,2}|[xX]) ){3,5}(?:\d{1,2}|[xX])[)\]]?$/
const STRING_NAMES_PATTERN = /^(?:e[ -]*a[ -]*d[ -]*g[ -]*[bh][ -]*e|GCEA)$/i
/** A fret of a chord diagram drawn in text: "| | O |". */
const DIAGRAM_PATTERN = /^[|Oo1-4](?: {1,12}[|Oo1-4]){3,}$/
const STRUMMING_PATTERN = /^[DUdux↓↑\s|-]*[Uu↑][DUdux↓↑\s|-]*$/

/** A line of dashes or the like, which only separates. */
export function isRule(text: string): boolean {
  return RULE_PATTERN.test(text)
}

function countMatches(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length
}

/** Mostly dashes and frets, unlike "G---- C----", where dashes hold a chord. */
function isStringRow(text: string): boolean {
  if (STRING_START_PATTERN.test(text) || EMPTY_STRING_PATTERN.test(text))
    return true
  if (!/[-–—]{2}|—|\d-\d{1,2}-\d|- +-[\dx]/.test(text)) return false
  const staff = text.replace(STRING_NAME_PATTERN, '')
  const hasFrets = /[-–—|(/\\][\dx]/.test(staff)
  if (!hasFrets && (!staff.includes('|') || /[A-G]/.test(staff))) return false
  const visibleCount = countMatches(staff, /\S/g)
  return (
    countMatches(staff, /[-–—]/g) >= MIN_DASH_COUNT &&
    countMatches(staff, /[-–—\d|~xhp/\\]/g) > visibleCount / 2
  )
}

/** "320003  x32010": the fingerings of the chords named in the row above. */
export function isFretsRow(text: string): boolean {
  return text
    .trim()
    .split(/\s+/)
    .every((word) => FRETS_PATTERN.test(word) && !/^\d{4}$/.test(text))
}

/** "G 320003", "D/F#: 2-0-0-2-3-2" or "Am = x 0 2 2 1 0". */
function isFingeringRow(text: string): boolean {
  if (!/[\dxX][-., ]{0,2}[\dxX]/.test(text)) return false
  const [name, ...rest] = text
    .split(/[\s:=]+/)
    .filter((word) => !/^[-.…]+$/.test(word))
  if (!readSpellings(name.replace(/^\[|[\]*]$/g, ''))) return isFretsRow(text)
  const isFollowedByLyric =
    /^[a-z]{2}/.test(rest[1] ?? '') && /^\d{4}$/.test(rest[0])
  return (
    (FRETS_PATTERN.test(rest[0] ?? '') && !isFollowedByLyric) ||
    SPACED_FRETS_PATTERN.test(rest.slice(0, 6).join(' '))
  )
}

/** A tablature string, a fingering legend or a strumming pattern. */
export function isTablature(text: string): boolean {
  if (isStringRow(text)) return true
  if (text.length > MAX_LABEL_LENGTH) return false
  return (
    isFingeringRow(text.replace(/\|/g, ' ').trim()) ||
    STAFF_MARKS_PATTERN.test(text) ||
    (text.includes('|') && DIAGRAM_PATTERN.test(text)) ||
    PALM_MUTE_PATTERN.test(text) ||
    COUNT_PATTERN.test(text) ||
    STRING_NAMES_PATTERN.test(text) ||
    (text.length > 4 && STRUMMING_PATTERN.test(text) && !/Du|du/.test(text))
  )
}
