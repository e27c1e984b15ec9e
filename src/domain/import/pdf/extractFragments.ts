import { isRightToLeft } from '../../sheet/textDirection'
import { type Fragment, reverseText } from '../layout/fragment'

/** `[a, b, c, d, e, f]`, as in the PDF specification. */
export type Matrix = number[]

export interface Operation {
  name: string
  operands: unknown[]
}

interface Glyph {
  unicode: string
  width: number
  isSpace: boolean
}

export interface Font {
  /** Text units per glyph unit. */
  glyphScale: number
  /** Its glyphs are pictures, such as strum arrows, stored under the codes of letters. */
  isDingbat: boolean
}

interface GraphicsState {
  transform: Matrix
  font: Font
  fontSize: number
  characterSpacing: number
  wordSpacing: number
  horizontalScale: number
  leading: number
}

/** A glyph that maps to no character arrives as a control character, and a symbol font's as a private one. */
const UNPRINTED_PATTERN = /[\s\p{Cc}\uf020-\uf0ff]/gu
/** Hebrew and Arabic vowel marks, which are drawn before their letter. */
const VOWEL_MARK_PATTERN =
  /^[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]+$/
/** Kangxi radicals, ligatures and Arabic letter shapes, which share a glyph with ordinary letters. */
const PRESENTATION_FORM_PATTERN = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g
/** Fonts share the hyphen's glyph with the soft hyphen, which is never drawn otherwise. */
const SOFT_HYPHEN = '\u00ad'
const MODIFIER_APOSTROPHE = '\u02bc'
export const DEFAULT_FONT: Font = { glyphScale: 0.001, isDingbat: false }
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0]
/** In font sizes: glyphs further apart than this are not one fragment. */
const MAX_GLYPH_DISTANCE = 0.13

/** The characters as they were typed, so that a search finds them, from left to right. */
function readGlyphText({ unicode }: Glyph): string {
  const text = unicode
    .replace(PRESENTATION_FORM_PATTERN, (form) => form.normalize('NFKC'))
    .replace(MODIFIER_APOSTROPHE, '’')
    .replace(SOFT_HYPHEN, '-')
    .replace(UNPRINTED_PATTERN, '')
  return text.length > 1 && isRightToLeft(text) ? reverseText(text) : text
}

function multiplyMatrices(outer: Matrix, inner: ArrayLike<number>): Matrix {
  const [a, b, c, d, e, f] = outer
  return [
    a * inner[0] + c * inner[1],
    b * inner[0] + d * inner[1],
    a * inner[2] + c * inner[3],
    b * inner[2] + d * inner[3],
    a * inner[4] + c * inner[5] + e,
    b * inner[4] + d * inner[5] + f,
  ]
}

function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices(matrix, [1, 0, 0, 1, x, y])
}

/**
 * Follows a page's text operators and returns its words with the exact x of
 * every character. pdf.js's own text content gives only the width of a whole
 * run, which in a proportional font puts chords on the wrong word.
 */
export function extractFragments(
  operations: Operation[],
  pageTransform: Matrix,
  fonts: Map<unknown, Font>,
): Fragment[] {
  const fragments: Fragment[] = []
  const savedStates: GraphicsState[] = []
  let state: GraphicsState = {
    transform: pageTransform,
    font: DEFAULT_FONT,
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScale: 1,
    leading: 0,
  }
  let lineMatrix = IDENTITY
  let advance = 0
  let pendingMarks = ''

  function addGlyph(
    text: string,
    left: number,
    right: number,
    baseline: number,
    fontSize: number,
  ): void {
    const previous = fragments[fragments.length - 1]
    const isContinuation =
      previous !== undefined &&
      Math.abs(baseline - previous.baseline) < 0.5 * previous.fontSize &&
      Math.abs(left - previous.edges[previous.text.length]) <
        MAX_GLYPH_DISTANCE * fontSize
    const fragment = isContinuation
      ? previous
      : { text: '', edges: [left], baseline, fontSize }
    if (!isContinuation) fragments.push(fragment)
    fragment.edges[fragment.text.length] = left
    fragment.text += text
    for (let count = 1; count <= text.length; count += 1) {
      fragment.edges.push(left + ((right - left) * count) / text.length)
    }
  }

  function showText(glyphs: (Glyph | number)[]): void {
    const [scaleX, skewY, , scaleY, x, y] = multiplyMatrices(
      state.transform,
      lineMatrix,
    )
    const { font, fontSize, horizontalScale } = state
    // Rotated text is a watermark or a margin note.
    const isUpright = Math.abs(skewY) < 0.1 * scaleX
    for (const glyph of glyphs) {
      if (typeof glyph === 'number') {
        advance -= (glyph / 1000) * fontSize * horizontalScale
        continue
      }
      const width = glyph.width * font.glyphScale * fontSize * horizontalScale
      const text = font.isDingbat ? '' : readGlyphText(glyph)
      if (VOWEL_MARK_PATTERN.test(text)) {
        pendingMarks += text
      } else if (isUpright && text !== '') {
        addGlyph(
          pendingMarks + text,
          x + advance * scaleX,
          x + (advance + width) * scaleX,
          y,
          Math.abs(fontSize * scaleY),
        )
        pendingMarks = ''
      }
      advance +=
        width +
        (state.characterSpacing + (glyph.isSpace ? state.wordSpacing : 0)) *
          horizontalScale
    }
  }

  function startLine(matrix: Matrix): void {
    lineMatrix = matrix
    advance = 0
  }

  for (const { name, operands } of operations) {
    const [first, second] = operands as number[]
    switch (name) {
      case 'save':
        savedStates.push({ ...state })
        break
      case 'paintFormXObjectBegin':
        savedStates.push({ ...state })
        state.transform = multiplyMatrices(
          state.transform,
          (operands[0] as Matrix | null) ?? IDENTITY,
        )
        break
      case 'restore':
      case 'paintFormXObjectEnd':
        state = savedStates.pop() ?? state
        break
      case 'transform':
        state.transform = multiplyMatrices(state.transform, operands as Matrix)
        break
      case 'beginText':
        startLine(IDENTITY)
        break
      case 'setTextMatrix':
        startLine(Array.from(operands[0] as Matrix))
        break
      case 'setLeadingMoveText':
        state.leading = -second
        startLine(translateMatrix(lineMatrix, first, second))
        break
      case 'moveText':
        startLine(translateMatrix(lineMatrix, first, second))
        break
      case 'nextLine':
        startLine(translateMatrix(lineMatrix, 0, -state.leading))
        break
      case 'setLeading':
        state.leading = first
        break
      case 'setFont':
        state.font = fonts.get(operands[0]) ?? DEFAULT_FONT
        state.fontSize = second
        break
      case 'setCharSpacing':
        state.characterSpacing = first
        break
      case 'setWordSpacing':
        state.wordSpacing = first
        break
      case 'setHScale':
        state.horizontalScale = first / 100
        break
      case 'showText':
        showText(operands[0] as (Glyph | number)[])
    }
  }
  return fragments
}
