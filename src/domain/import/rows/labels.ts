import { MAX_LABEL_LENGTH } from '../limits'

const MAX_SHORT_ROW_LENGTH = 60

const SECTION_NAMES = [
  'intro(?:duction|dução|ducción|duzione)?|outro|verses?|chorus|refrain|bridge',
  '(?:pre|post|pré)[- ]?(?:chorus|refrain|refrão|coro|estribillo|verse)',
  'interlude|instrumental|solo|coda|ending|tag|hook|break(?:down)?|riff',
  'turnaround|vamp|middle (?:8|eight)|link|guitar \\d|outtro|finale?',
  'verso|estrofa|estrofe|estribillo|coro|puente|refrão|ponte|interl[uú]dio',
  'couplet|pont|strofa|ritornello|rit\\.?|inciso|intermezzo|strophe|vers|refrein|refräng|refren',
  'ref\\.?|zwischenspiel|vorspiel|zwrotka|sloka|refrén',
  '(?:primeira|segunda|terceira|quarta|\\dª) parte|parte? (?:\\d(?: de \\d)?|final|[a-d])',
  'куплет|(?:пре-?|пред)?припев|вст(?:упление|\\.)?|проиг(?:рыш)?|бридж|кода',
  'окончание|переход|соло|приспів|вступ|програш',
  'פזמון|פתיחה|מעבר|סיום|مقدمة|لازمة|كورس',
  '前奏|間奏|间奏|主歌|副歌|尾奏|サビ|[ab]メロ|イントロ|후렴|간주|điệp khúc',
].join('|')
const QUALIFIER =
  '(?:(?:\\d(?:st|nd|rd|th|\\.|º|ª|°)?|first|second|third|last|final|main|opening|closing|guitar|piano|bass|sax|violin|fiddle|harmonica|banjo|drum|organ|flute|trumpet) )?'
const NUMBER =
  '(?: ?(?:\\d{1,2}[a-c]?(?: ?[&+,/] ?\\d){0,4}|[ivx]{1,4}|one|two|three|four|five|(?<=verse |chorus )[a-c]))?'
const REPEAT_COUNT =
  '(?:[x×х] ?\\d{1,2}|\\d{1,2} ?(?:[x×х]|times|vezes|veces|volte|fois|mal|razy|krát|раза?))'
const NOTE = `(?:(?: -)? ?(?:${REPEAT_COUNT}|[({][^(){}]{1,30}[)}])|(?<=\\d) - .{1,30})?`
const SECTION = `${QUALIFIER}(?:${SECTION_NAMES})${NUMBER}${NOTE}`

const SECTION_PATTERN = new RegExp(
  `^${SECTION}(?:(?: ?[/&] ?| )${SECTION})?$`,
  'i',
)
const LEADING_LABEL_PATTERN =
  /^\s*(?:\[([^[\]]{1,40})\]:?|\(([^()]{1,40})\):?|([^:：[\]|]{1,40})[:：])/
const BARE_LEADING_LABEL_PATTERN = new RegExp(
  `^\\s*(${QUALIFIER}(?:${SECTION_NAMES})(?: \\d)?)(?=\\s)`,
  'i',
)
const DECORATION_PATTERN = /^[-=*#_~<([{\s]+|[-=*#_~>\]}:：.…\s]+$/g
const SHORT_LABEL_PATTERN = /^(?:V\d|Ch|R\d?|PC)[:.]$/i
const VERSE_NUMBER_PATTERN = /^\d{1,2}[.:)]$/

const INSTRUCTION_WORDS = [
  SECTION_NAMES,
  REPEAT_COUNT,
  'repeat|rpt|bis|hold|stop|pause|tacet|ring|strum|strums|mute|muted|fill|fade',
  'twice|times|bars?|slowly|softly|arpeggio|tremolo|rit|rall|spoken|a ?cap+ella|key change|n\\.c\\.',
].join('|')
const INSTRUCTION_PATTERN = new RegExp(
  `(?:^|[\\s(*])(?:${INSTRUCTION_WORDS})(?:$|[\\s).,:*])`,
  'i',
)
const REPEAT_INSTRUCTION_PATTERN = new RegExp(
  `^(?:(?:repeat|rpt|repetir|repete|repite) (?:(?:the|o|a|el|la) )?${SECTION}(?: .{1,24})?|(?:back to|to|${SECTION} (?:over|on|as|same as)) (?:the )?${SECTION}(?: chords)?|repeat(?: (?:and|to|&) fade| twice| ${REPEAT_COUNT})?|${REPEAT_COUNT}|fade out|ad lib)$`,
  'i',
)

/** Marks backing vocals such as "(Hold on to me)" or "(Fade away)". */
const SUNG_PHRASE_PATTERN =
  /\b(?:I|me|my|we|us|our|you|your|s?he|oo?h|yeah|baby|away|(?:hold|stop|ring|times) (?:on|it|the))\b|n['’]t (?:stop|fade|hold|break)/i
/** An instrument as a cue names it: "(drums only)", but not "(Hear the drums)". */
const INSTRUMENT_PATTERN =
  /(?<!the |that |this )\b(?:guitars?|bass|drums|piano|harmonica|chords|instruments)\b/i

export function isSungPhrase(text: string): boolean {
  return SUNG_PHRASE_PATTERN.test(text)
}

/** Whether a remark tells the player what to do, as "let ring" or "x2" does. */
export function isInstruction(text: string): boolean {
  return (
    text.length <= MAX_LABEL_LENGTH &&
    INSTRUCTION_PATTERN.test(text) &&
    !isSungPhrase(text)
  )
}

export function isInstrumentalSection(name: string): boolean {
  return /intro|solo|instr|interl/i.test(name)
}

/** No label or instruction has a row of this many words; testing it first saves time. */
const SENTENCE_PATTERN = /^(?:[A-Za-z'’,]+ ){6}/

function removeDecoration(text: string): string {
  const inner = text.replace(DECORATION_PATTERN, '').replace(/\s+/g, ' ')
  if (inner.includes('{')) return `${inner}}`
  return inner.includes('(') ? inner : inner.replace(/:?\):?$/, '')
}

/** Reads a row that is only a known label: "Verse 2:", "CHORUS", "** Bridge **". */
export function readSectionName(text: string): string | null {
  if (text.length > MAX_SHORT_ROW_LENGTH || SENTENCE_PATTERN.test(text))
    return null
  if (SHORT_LABEL_PATTERN.test(text)) return text.slice(0, -1)
  if (VERSE_NUMBER_PATTERN.test(text)) return text
  const name = removeDecoration(text)
  return SECTION_PATTERN.test(name.replace(/: /, ' ')) ? name : null
}

const COUNTED_REMARK_PATTERN = /^[x×] ?\d{1,2} \([^()]*\)$/i
const TECHNIQUE_LEGEND_PATTERN =
  /^\|? ?[hpbrsvx/\\~^] +(?:[-=:] +)?(?:hammer|pull|slide|bend|vibrato|mute|release|dead)/i

/** Whether a whole row is an instruction: "Repeat chorus", "(fade out)". */
export function isInstructionRow(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH || SENTENCE_PATTERN.test(text))
    return false
  const isEnclosed = /^_?\([^()]*\)_?$|^\*[^*]*\*$/.test(text)
  return (
    (text.length <= MAX_SHORT_ROW_LENGTH &&
      REPEAT_INSTRUCTION_PATTERN.test(removeDecoration(text))) ||
    COUNTED_REMARK_PATTERN.test(text) ||
    TECHNIQUE_LEGEND_PATTERN.test(text) ||
    text === 'END' ||
    (isEnclosed &&
      (isInstruction(text) ||
        (INSTRUMENT_PATTERN.test(text) && !isSungPhrase(text))))
  )
}

export interface LeadingLabel {
  name: string
  /** The row with the label blanked out, so that its columns stay in place. */
  rest: string
  /** Bracketed, or a known name with a colon: a label whatever follows it. */
  isCertain: boolean
}

/** Reads the label in "Intro: G D", "[Solo] Am C" or "Outro  C G". */
export function readLeadingLabel(text: string): LeadingLabel | null {
  if (text.length > MAX_LABEL_LENGTH) return null
  const punctuated = LEADING_LABEL_PATTERN.exec(text)
  const match = punctuated ?? BARE_LEADING_LABEL_PATTERN.exec(text)
  if (!match) return null
  const name = (match[1] ?? match[2] ?? match[3]).trim()
  // "/:" opens a repeat.
  if (name === '/') return null
  return {
    name,
    rest: match[0].replace(/[^\t]/g, ' ') + text.slice(match[0].length),
    isCertain:
      punctuated !== null &&
      (readSectionName(name) !== null ||
        SHORT_LABEL_PATTERN.test(match[0].trim())),
  }
}
