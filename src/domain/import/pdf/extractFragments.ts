import type { Fragment } from '../layout/fragment'
import { createGlyphReader, decodeT1 } from './glyphText'
import { joinGlyphs, type PlacedGlyph } from './joinGlyphs'

/** `[a, b, c, d, e, f]`, as in the PDF specification. */
export type Matrix = number[]

export interface Operation {
  name: string
  operands: unknown[]
}

interface Glyph {
  unicode: string
  originalCharCode: number
  width: number
  isSpace: boolean
}

export interface Font {
  name: string
  isType3: boolean
  /** Text units per glyph unit. */
  glyphScale: number
  readGlyph: (unicode: string) => string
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

/** Hebrew and Arabic vowel marks, which are drawn before their letter. */
const VOWEL_MARK_PATTERN =
  /^[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]+$/
export const DEFAULT_FONT: Font = {
  name: '',
  isType3: false,
  glyphScale: 0.001,
  readGlyph: createGlyphReader(''),
}
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0]

function readText({ unicode, originalCharCode }: Glyph, font: Font): string {
  const isUnmapped = font.isType3 && unicode.charCodeAt(0) === originalCharCode
  return (isUnmapped && decodeT1(originalCharCode)) || font.readGlyph(unicode)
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
  const placedGlyphs: PlacedGlyph[] = []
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
      const text = readText(glyph, font)
      if (VOWEL_MARK_PATTERN.test(text)) {
        pendingMarks += text
      } else if (isUpright && text !== '') {
        const marks = text === ' ' ? '' : pendingMarks
        placedGlyphs.push({
          text: marks + text,
          left: x + advance * scaleX,
          right: x + (advance + width) * scaleX,
          baseline: y,
          fontSize: Math.abs(fontSize * scaleY),
          fontName: font.name,
        })
        pendingMarks = pendingMarks.slice(marks.length)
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
  return joinGlyphs(placedGlyphs)
}
