import { MAX_LABEL_LENGTH } from '../limits'

const RULE_PATTERN = /^[-=_*~#─━–—]{3,}$/
const MIN_DASH_COUNT = 4
const STRING_NAME_PATTERN = /^[A-H][#b]?/
/** Beat marks and string ends above or below a staff. */
const STAFF_MARKS_PATTERN = /^[|v^][\s|v^'.]*$/
const FRETS_PATTERN =
  /^[([]?(?:[\dxXo]{4,6}|(?:(?:\d{1,2}|[xX])[-.,]){3,5}(?:\d{1,2}|[xX]))[)\]]?[,;]?$/
const SPACED_FRETS_PATTERN =
  /(?:^|[\s([])(?:(?:\d{1,2}|[xX]) {1,2}){3,5}(?:\d{1,2}|[xX])[)\]]?$/
const STRING_NAMES_PATTERN = /^(?:e[ -]*a[ -]*d[ -]*g[ -]*[bh][ -]*e|GCEA)$/i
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
  if (!/[-–—]{2}|—|\d-\d{1,2}-\d/.test(text)) return false
  const staff = text.replace(STRING_NAME_PATTERN, '')
  const hasFrets = /[-–—|(/\\][\dx]/.test(staff)
  if (!hasFrets && (!staff.includes('|') || /[A-G]/.test(staff))) return false
  const visibleCount = countMatches(staff, /\S/g)
  return (
    countMatches(staff, /[-–—]/g) >= MIN_DASH_COUNT &&
    countMatches(staff, /[-–—\d|~x]/g) > visibleCount / 2
  )
}

/** "G 320003", "D/F#: 2-0-0-2-3-2" or "Am = x 0 2 2 1 0". */
function isFingeringRow(text: string): boolean {
  if (!/[\dxX][-., ]{0,2}[\dxX]/.test(text)) return false
  const [name, ...rest] = text.split(/[\s:=]+/).filter((word) => word !== '-')
  if (
    !/^\[?(?:[A-H]|Do|Re|Mi|Sol|La|Si)/.test(name) ||
    /^\w[a-z]{4,}$/.test(name.replace(/maj|sus|add|dim|aug/, ''))
  ) {
    return (
      FRETS_PATTERN.test(name) &&
      rest.length > 0 &&
      rest.every((word) => FRETS_PATTERN.test(word))
    )
  }
  return (
    (FRETS_PATTERN.test(rest[0] ?? '') && !/^(?:19|20)\d\d\b/.test(rest[0])) ||
    SPACED_FRETS_PATTERN.test(text)
  )
}

/** A tablature string, a fingering legend or a strumming pattern. */
export function isTablature(text: string): boolean {
  if (isStringRow(text)) return true
  if (text.length > MAX_LABEL_LENGTH) return false
  return (
    isFingeringRow(text.replace(/\|/g, ' ').trim()) ||
    STAFF_MARKS_PATTERN.test(text) ||
    STRING_NAMES_PATTERN.test(text) ||
    (text.length > 4 && STRUMMING_PATTERN.test(text) && !/Du|du/.test(text))
  )
}
