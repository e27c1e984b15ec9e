import { type Fragment, getMedian, type Page } from '../layout/fragment'
import { assertWithinLimit } from '../limits'
import { correctChords } from './correctChords'
import { deskewWords, type UprightWord } from './deskew'
import type { RecognizedWord } from './recognizedWord'

/** Heights in font sizes, typical of text faces. */
const CAP_HEIGHT = 0.72
const X_HEIGHT = 0.52
const DESCENDER_HEIGHT = 0.2
/** A box starts at the ink, which is this far, in font sizes, inside the letter's cell. */
const SIDE_BEARING = 0.06

function getCharacterWidth(character: string): number {
  if (/[iIjl.,'’!:;|ftr()[\]/-]/.test(character)) return 0.55
  return /[mwMW]/.test(character) ? 1.5 : 1
}

function estimateFontSize({ text, height }: UprightWord): number {
  const ascent = /^[acegm-su-z.,:]+$/.test(text) ? X_HEIGHT : CAP_HEIGHT
  return height / (ascent + (hasDescender(text) ? DESCENDER_HEIGHT : 0))
}

function hasDescender(text: string): boolean {
  return /[gjpqy()[\]]/.test(text)
}

function toFragment(word: UprightWord, bodyFontSize: number): Fragment {
  const { text, left, top, width, height } = word
  const ownFontSize = estimateFontSize(word)
  // Small differences in height are noise; only a heading keeps its own size.
  const fontSize =
    ownFontSize > 1.45 * bodyFontSize ? ownFontSize : bodyFontSize
  const widths = text.split('').map(getCharacterWidth)
  // The ink is narrowed a little, so that two words never touch.
  const inset = Math.min(SIDE_BEARING * fontSize, width / 4)
  const scale =
    (width - 2 * inset) / widths.reduce((sum, value) => sum + value, 0)
  const edges = [left + inset]
  for (const characterWidth of widths)
    edges.push(edges[edges.length - 1] + characterWidth * scale)
  return { text, edges, baseline: top + height / 2, fontSize }
}

/** Straightens the words of one image and repairs misread chords. */
export function toPage(recognizedWords: RecognizedWord[]): Page {
  assertWithinLimit(recognizedWords.length, 'pageFragmentCount')
  const words = deskewWords(
    recognizedWords.filter(({ text }) => text.trim() !== ''),
  )
  const bodyFontSize = getMedian(words.map(estimateFontSize))
  return {
    fragments: correctChords(
      words.map((word) => toFragment(word, bodyFontSize)),
    ),
    height: null,
  }
}
