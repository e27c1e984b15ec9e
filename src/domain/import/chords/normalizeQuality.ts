import { parseQuality } from '../../music/quality'

const QUALITY_WORD_PATTERN = /maj|min|dim|aug|sus|add|alt|moll/gi

/** Applied in order. Each rewrites one way of writing a quality. */
const REWRITES: [RegExp, string][] = [
  [/^(7?)s([24])$/, '$1sus$2'],
  [/^[øØ]7?/, 'm7b5'],
  [/^[°º˚o]/, 'dim'],
  [/^(?:\+|5\+|\(5\+\)|\(?[#+]5\)?$)/, 'aug'],
  [/^(?:minor|min|mi(?![a-z])|-?moll|-)/, 'm'],
  [/^(?:major|maj|M|-?[dD]ur)(?=$|add|sus|6)/, ''],
  [/(?:maj|[Δ∆△^]|M[aA]?|ma|j)(?=7|9|11|13)/, 'maj'],
  [/[Δ∆△]/, 'maj7'],
  [/(7|9)(?:M|maj)(?!\d)/, 'maj$1'],
  [/^(m?)6[/(]?(?:add)?9\)?/, '$016_9'],
  [/([/(,])(5|9|11|13)-/g, '$1b$2'],
  [/([/(,])(5|9|11|13)\+/g, '$1#$2'],
  [/-(?=5|9|13)/g, 'b'],
  [/\+(?=5|9|11)/g, '#'],
  [/(7|9)(?:\+|aug)$/, '$1#5'],
  [/^(m?)\(([#b]?(?:2|6|9|11|13))\)$/, '$1add$2'],
  [/^(m?(?:maj)?)7[/(](9|11|13)(?![-+])/, '$1$2'],
  [/^(m?(?:maj)?9)[/(]11\)?$/, '$1add11'],
  [/^(7|9|13)?[/(]?4(?!\d)/, '$1sus4'],
  [/[(),/]/g, ''],
  [/^(m?)2$/, '$1sus2'],
  [/^m4$/, 'madd4'],
  [/^msus2$/, 'madd9'],
  [/^sus4?(7|9)$/, '$1sus4'],
  [/sus(?![24])/, 'sus4'],
  [/omit/, 'no'],
  [/_/, '/'],
]

/**
 * Rewrites a quality as people write it (`7M`, `-7`, `ø`, `7(b9)`) in the
 * canonical grammar. Returns null when it is not a chord quality.
 */
export function normalizeQuality(writtenQuality: string): string | null {
  if (parseQuality(writtenQuality) && !writtenQuality.includes('6add9'))
    return writtenQuality
  const quality = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    writtenQuality.replace(QUALITY_WORD_PATTERN, (word) => word.toLowerCase()),
  )
  return parseQuality(quality) ? quality : null
}
