import { type Fragment, getRight } from '../layout/fragment'
import { composeAccent } from './glyphText'

export interface PlacedGlyph {
  /** A single space for any white space. */
  text: string
  left: number
  right: number
  baseline: number
  fontSize: number
  fontName: string
}

/** Distances in font sizes: glyphs further apart are not one fragment. */
const MAX_GLYPH_DISTANCE = 0.13
/** A raised accidental stands off an italic letter. */
const MAX_ACCIDENTAL_DISTANCE = 0.35
const MAX_BASELINE_SHIFT = 0.6
/** A page with more unspaced words, such as one from TeX, leaves gaps in place of spaces. */
const MAX_UNSPACED_RATIO = 0.3

function getCenter({ left, right }: PlacedGlyph): number {
  return (left + right) / 2
}

/** TeX draws an accent as a glyph of its own, and then the letter below it. */
function mergeAccents(glyphs: PlacedGlyph[]): PlacedGlyph[] {
  const merged: PlacedGlyph[] = []
  for (const glyph of glyphs) {
    const previous: PlacedGlyph | undefined = merged[merged.length - 1]
    const isBelowPrevious =
      previous !== undefined &&
      Math.abs(getCenter(previous) - getCenter(glyph)) <
        (glyph.right - glyph.left) / 2
    const text =
      isBelowPrevious &&
      glyph.text !== ' ' &&
      composeAccent(previous.text, glyph.text)
    if (text) merged[merged.length - 1] = { ...glyph, text }
    else merged.push(glyph)
  }
  return merged
}

function isContinuation(
  glyph: PlacedGlyph,
  fragment: Fragment | undefined,
): boolean {
  if (!fragment) return false
  const isAccidental =
    '#♯♭'.includes(glyph.text) && glyph.fontSize < fragment.fontSize
  const maxDistance = isAccidental
    ? MAX_ACCIDENTAL_DISTANCE
    : MAX_GLYPH_DISTANCE
  return (
    Math.abs(glyph.baseline - fragment.baseline) <
      MAX_BASELINE_SHIFT * fragment.fontSize &&
    Math.abs(glyph.left - getRight(fragment)) < maxDistance * glyph.fontSize
  )
}

function appendGlyph(
  fragment: Fragment,
  { text, left, right }: PlacedGlyph,
): void {
  fragment.edges[fragment.text.length] = left
  fragment.text += text
  for (let count = 1; count <= text.length; count += 1)
    fragment.edges.push(left + ((right - left) * count) / text.length)
}

/** Joins a page's glyphs, in the order in which they are drawn, into words. */
export function joinGlyphs(glyphs: PlacedGlyph[]): Fragment[] {
  const lastTextByBaseline = new Map<number, string>()
  const fragments: Fragment[] = []
  for (const glyph of mergeAccents(glyphs)) {
    const { text, left, baseline, fontSize, fontName } = glyph
    const lastText = lastTextByBaseline.get(Math.round(baseline)) ?? ' '
    lastTextByBaseline.set(Math.round(baseline), text)
    if (text === ' ') continue
    if (!isContinuation(glyph, fragments[fragments.length - 1])) {
      const isUnspaced = lastText !== ' '
      fragments.push({
        text: '',
        edges: [left],
        baseline,
        fontSize,
        fontName,
        isUnspaced,
      })
    }
    appendGlyph(fragments[fragments.length - 1], glyph)
  }
  const words = fragments.filter(({ text }) => /^\p{Ll}/u.test(text))
  const unspacedCount = words.filter(({ isUnspaced }) => isUnspaced).length
  return unspacedCount <= MAX_UNSPACED_RATIO * words.length
    ? fragments
    : fragments.map((fragment) => ({ ...fragment, isUnspaced: false }))
}
