export interface Directive {
  /** The long form in lower case: `start_of_chorus` for `{soc}`. */
  name: string
  value: string
}

const LONG_NAMES = new Map(
  Object.entries({
    t: 'title',
    st: 'subtitle',
    su: 'subtitle',
    a: 'artist',
    k: 'key',
    bpm: 'tempo',
    c: 'comment',
    ci: 'comment_italic',
    cb: 'comment_box',
    ns: 'new_song',
    soc: 'start_of_chorus',
    eoc: 'end_of_chorus',
    sov: 'start_of_verse',
    eov: 'end_of_verse',
    sob: 'start_of_bridge',
    eob: 'end_of_bridge',
    sop: 'start_of_part',
    eop: 'end_of_part',
    sot: 'start_of_tab',
    eot: 'end_of_tab',
    sog: 'start_of_grid',
    eog: 'end_of_grid',
  }),
)

const DIRECTIVE_PATTERN = /^([a-z][a-z_0-9]*)(?:-!?\w+)?(?:$|\s*[:=]|\s)/i
const CONTENT_NAME_PATTERN =
  /^(?:title|subtitle|artist|key|capo|tempo|time|meta|album|year|composer|lyricist|arranger|copyright|duration|transpose|chorus|new_song|highlight|comment(?:_italic|_box)?|(?:start|end)_of_\w+)$/
const LAYOUT_NAME_PATTERN =
  /^(?:x_\w*|\w*(?:font|size|colou?r)|define|chord|diagrams|image|grid|no_grid|titles|sort\w+|tag|columns?|column_break|new_page|new_physical_page|pagetype|np|npp|colb?|n?g|[tc][fs]|[se]oh)$/

/** Fonts, page breaks, fingerings and other apps' settings: nothing of the song. */
export function isLayoutDirective({ name }: Directive): boolean {
  return LAYOUT_NAME_PATTERN.test(name)
}

/** A template's field that was left empty, such as `{duration:}`. */
export function isEmptyField({ name, value }: Directive): boolean {
  return value === '' && CONTENT_NAME_PATTERN.test(name)
}

function readDirective(content: string): Directive | null {
  const trimmed = content.trim()
  const match = DIRECTIVE_PATTERN.exec(trimmed)
  if (!match) return null
  const writtenName = match[1].toLowerCase()
  const name = LONG_NAMES.get(writtenName) ?? writtenName
  const value = trimmed.slice(match[0].length).trim()
  if (name === 'meta') return readDirective(value) ?? { name, value }
  const hasColon = match[0].endsWith(':')
  // "{a note to self}" is text, although `a` is the short form of `artist`.
  if (writtenName.length === 1 && value !== '' && !hasColon) return null
  const isKnown =
    CONTENT_NAME_PATTERN.test(name) || LAYOUT_NAME_PATTERN.test(name)
  return isKnown || hasColon || value === '' ? { name, value } : null
}

/** Whether `text` has a ChordPro directive, and not just words in braces. */
export function hasDirective(text: string): boolean {
  return (text.match(/\{[^{}\n]{1,200}\}/g) ?? []).some((braced) =>
    CONTENT_NAME_PATTERN.test(readDirective(braced.slice(1, -1))?.name ?? ''),
  )
}

/** Splits "{soc}[G]Sing{eoc}" into its directives and the text between them. */
export function splitDirectives(line: string): (Directive | string)[] {
  if (!line.includes('{')) return [line]
  const trimmed = line.trim()
  if (
    trimmed[0] === '{' &&
    trimmed.endsWith('}') &&
    !/\}[^{]*\{/.test(trimmed.slice(0, 400))
  ) {
    const directive = readDirective(trimmed.slice(1, -1))
    if (directive) return [directive]
  }
  const parts: (Directive | string)[] = []
  let text = ''
  let hasText = false
  line.split(/(\{[^{}]*\})/).forEach((part, position) => {
    const directive =
      position % 2 === 1 ? readDirective(part.slice(1, -1)) : null
    const isKnown =
      directive &&
      (CONTENT_NAME_PATTERN.test(directive.name) ||
        /^[se]oh$/.test(directive.name))
    if (!directive || !isKnown) {
      text += part
      hasText ||= part.trim() !== ''
    } else if (!hasText || !directive.name.startsWith('end_of_')) {
      parts.push(directive)
    } else {
      parts.push(text, directive)
      text = ''
      hasText = false
    }
  })
  return hasText ? [...parts, text] : parts
}

/** The label of `{start_of_verse: Verse 1}` or `{start_of_verse label="Verse 1"}`. */
export function readLabel({ value }: Directive): string {
  const match = /(?:^|\s)label=(?:"([^"]*)"|'([^']*)')/.exec(value)
  if (match) return match[1] ?? match[2]
  return /^\w+=["']/.test(value) ? '' : value
}
