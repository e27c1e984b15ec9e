import { MAX_LABEL_LENGTH } from '../limits'

const RULE_PATTERN = /^[-=_*~#─━–—]{3,}$/
const STRING_START_PATTERN = /^(?:[A-Ha-h][#b]? ?|\d ?)?[|:[]*[-–—\dx]/
const NON_TABLATURE_PATTERN = /[^-–—\d|:/\\~()<>^.*=hpbrsvxtX ]/g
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

function isStringRow(text: string): boolean {
  if (!text.includes('--') && !/\d-\d-|—/.test(text)) return false
  if (!STRING_START_PATTERN.test(text)) return false
  // A remark may follow the last bar line.
  const staff = text.slice(
    1,
    text.lastIndexOf('|') > 8 ? text.lastIndexOf('|') : undefined,
  )
  const dashCount = staff.length - staff.replace(/[-–—]/g, '').length
  const otherCount = staff.match(NON_TABLATURE_PATTERN)?.length ?? 0
  return (
    dashCount >= 4 &&
    dashCount >= staff.length / 4 &&
    otherCount <= (/\d-|-\d/.test(staff) ? 2 : 0)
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
    isFingeringRow(text) ||
    STRING_NAMES_PATTERN.test(text) ||
    (text.length > 4 && STRUMMING_PATTERN.test(text) && !/Du|du/.test(text))
  )
}
