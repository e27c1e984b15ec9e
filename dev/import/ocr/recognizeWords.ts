import type { ImageLike, PSM, Worker } from 'tesseract.js'
import { readSpellings } from '@/domain/import/chords/spelling'
import {
  type Box,
  getBoxCorners,
  type RecognizedWord,
} from '@/domain/import/ocr/recognizedWord'
import {
  type Bitmap,
  encodePgm,
  flattenLighting,
  mapPixels,
  type RgbaImage,
  toGrayscale,
} from './bitmap'
import { findSegments, deskewBitmap } from './segmentation'

interface TesseractWord extends Box {
  text: string
  confidence: number
}

/** Larger images cost time and read no better. */
const MAX_IMAGE_SIZE = 2400

const LETTER_HEIGHT = 22
const MARGIN = 24
/** In letter heights. */
const MAX_WORD_GAP = 2.2
const MAX_CHORD_ASPECT_RATIO = 7
const MIN_CONFIDENCE = 30
const SINGLE_LINE_MODE = '7' as PSM
/** Skips the layout analysis, which can mistake a short bold word for a picture. */
const RAW_LINE_MODE = '13' as PSM
const CHORD_CHARACTERS = 'ABCDEFGMN abdgijmsu#/.()+12345679'

export function getScaledSize({
  width,
  height,
}: Pick<Box, 'width' | 'height'>): Pick<Box, 'width' | 'height'> {
  const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(width, height))
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) }
}

/** Copies `box` onto white, `copyCount` times side by side. */
function cropBox(bitmap: Bitmap, box: Box, copyCount: number): Bitmap {
  const paddingX = copyCount === 1 ? LETTER_HEIGHT / 2 : 2
  const period = box.width + LETTER_HEIGHT
  return mapPixels(
    period * copyCount + 2 * MARGIN,
    box.height + 2 * MARGIN,
    (x, y) => {
      const copyIndex = Math.min(
        copyCount - 1,
        Math.max(0, Math.floor((x - MARGIN + paddingX) / period)),
      )
      const offsetX = x - MARGIN - copyIndex * period
      const offsetY = y - MARGIN
      const isInside =
        offsetX >= -paddingX &&
        offsetX < box.width + paddingX &&
        offsetY >= -4 &&
        offsetY < box.height + 4
      return isInside
        ? (bitmap.pixels[
            (box.top + offsetY) * bitmap.width + box.left + offsetX
          ] ?? 255)
        : 255
    },
  )
}

async function recognizeLine(
  worker: Worker,
  bitmap: Bitmap,
  allowedCharacters: string,
  mode = SINGLE_LINE_MODE,
): Promise<TesseractWord[]> {
  await worker.setParameters({
    tessedit_pageseg_mode: mode,
    tessedit_char_whitelist: allowedCharacters,
    user_defined_dpi: '300',
  })
  const { data } = await worker.recognize(
    encodePgm(bitmap) as ImageLike,
    {},
    { blocks: true, text: false },
  )
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    }))
}

/** Tesseract doubles a capital whose case it cannot tell ("Cc"), and reads "I" as a bar. */
function correctTesseractWord(text: string, isAmongWords: boolean): string {
  if (isAmongWords && text === '|') return 'I'
  return text.replace(/^(?:Cc|cC|CC|cc)/, 'C').replace(/^([A-G])#[#f]/, '$1#')
}

/** Tesseract skips or garbles a lone symbol, but reads it when it is repeated like words. */
async function recognizeChord(
  worker: Worker,
  bitmap: Bitmap,
  segment: Box,
  mode: PSM,
): Promise<string | null> {
  const words = await recognizeLine(
    worker,
    cropBox(bitmap, segment, 3),
    CHORD_CHARACTERS,
    mode,
  )
  const texts = words.map(({ text }) => correctTesseractWord(text, false))
  const joined = texts.join('')
  const third = joined.slice(0, joined.length / 3)
  const candidates =
    third.repeat(3) === joined
      ? [third]
      : texts.filter((text, index) => texts.indexOf(text) !== index)
  return (
    candidates.find((text) => /^[A-GN(]/.test(text) && readSpellings(text)) ??
    null
  )
}

async function recognizeSegment(
  worker: Worker,
  bitmap: Bitmap,
  segment: Box,
): Promise<TesseractWord[]> {
  const words = await recognizeLine(worker, cropBox(bitmap, segment, 1), '')
  const isConfidentWord =
    words.length === 1 && words[0].confidence > 85 && words[0].text.length > 1
  if (
    words.length <= 1 &&
    !isConfidentWord &&
    segment.width < MAX_CHORD_ASPECT_RATIO * segment.height
  ) {
    const text =
      (await recognizeChord(worker, bitmap, segment, SINGLE_LINE_MODE)) ??
      (await recognizeChord(worker, bitmap, segment, RAW_LINE_MODE))
    if (text) return [{ ...segment, text, confidence: 100 }]
  }
  if (
    words.every(
      ({ text, confidence }) =>
        confidence < MIN_CONFIDENCE && !/^[A-G]/.test(text),
    )
  )
    return []
  const isAmongWords = words.some(({ text }) => /^[a-z]{3}/.test(text))
  return words.map((word) => ({
    ...word,
    text: correctTesseractWord(word.text, isAmongWords),
    left: segment.left + word.left - MARGIN,
    top: segment.top + word.top - MARGIN,
  }))
}

/**
 * Finds words with Tesseract, in place of the phone's ML Kit. Tesseract needs even
 * lighting and level rows, and its page analysis drops sparse rows of chords, so
 * it is given one run of text at a time.
 */
export async function recognizeWords(
  worker: Worker,
  image: RgbaImage,
): Promise<RecognizedWord[]> {
  const bitmap = deskewBitmap(
    flattenLighting(toGrayscale(image)),
    LETTER_HEIGHT,
  )
  const words: TesseractWord[] = []
  for (const segment of findSegments(bitmap, MAX_WORD_GAP)) {
    words.push(...(await recognizeSegment(worker, bitmap, segment)))
  }
  return words.map((word) => ({
    text: word.text,
    corners: getBoxCorners(word),
  }))
}
