/**
 * The canonical grammar of a chord's quality, the part between root and bass:
 * an optional triad, an optional extension, then any modifiers. Examples: the
 * empty string, `m`, `maj7`, `m7b5`, `mmaj7`, `6/9`, `7sus4`, `13b9`, `add9`.
 */
const QUALITY_PATTERN =
  /^(m(?!aj)|dim|aug)?(5|6\/9|6|(?:maj)?(?:7|9|11|13))?((?:sus[24]|add[#b]?(?:2|4|6|9|11|13)|[#b](?:5|9|13)|#11|b6|no[35]|alt){0,5})$/

export interface QualityParts {
  triad: '' | 'm' | 'dim' | 'aug'
  extension: string
  modifiers: string[]
}

/** Returns null when `quality` is outside the canonical grammar. */
export function parseQuality(quality: string): QualityParts | null {
  const match = QUALITY_PATTERN.exec(quality)
  if (!match) return null
  return {
    triad: (match[1] ?? '') as QualityParts['triad'],
    extension: match[2] ?? '',
    modifiers: match[3].match(/alt|\D+\d+/g) ?? [],
  }
}

/** The basic triad: sus and 5 give major, m7b5 and dim7 give dim. */
export function getTriadQuality(quality: string): QualityParts['triad'] {
  const parts = parseQuality(quality)
  if (parts?.triad === 'm' && parts.modifiers.includes('b5')) return 'dim'
  return parts?.triad ?? ''
}
