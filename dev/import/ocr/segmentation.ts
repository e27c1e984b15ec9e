import { getMedian } from '@/domain/import/layout/fragment'
import type { Box } from '@/domain/import/ocr/recognizedWord'
import { type Bitmap, mapPixels, samplePixel } from './bitmap'

const INK_THRESHOLD = 140
const MAX_SKEW_DEGREES = 12

/** The bounding boxes of the connected areas of ink. */
function findInkBoxes({ pixels, width }: Bitmap): Box[] {
  const isVisited = new Uint8Array(pixels.length)
  const boxes: Box[] = []
  for (let start = 0; start < pixels.length; start += 1) {
    if (isVisited[start] || pixels[start] >= INK_THRESHOLD) continue
    let [left, right, bottom] = [width, 0, 0]
    const top = Math.floor(start / width)
    const stack = [start]
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (isVisited[index] || !(pixels[index] < INK_THRESHOLD)) continue
      isVisited[index] = 1
      left = Math.min(left, index % width)
      right = Math.max(right, index % width)
      bottom = Math.max(bottom, Math.floor(index / width))
      stack.push(index - 1, index + 1, index - width, index + width)
    }
    boxes.push({ left, top, width: right - left + 1, height: bottom - top + 1 })
  }
  return boxes
}

function findLetters(bitmap: Bitmap): { letters: Box[]; letterHeight: number } {
  const boxes = findInkBoxes(bitmap).filter(
    ({ width, height }) => height >= 6 && width >= 2,
  )
  const letterHeight = getMedian(boxes.map(({ height }) => height))
  const letters = boxes.filter(
    ({ width, height }) =>
      height > 0.6 * letterHeight &&
      height < 4 * letterHeight &&
      width < 8 * letterHeight,
  )
  return { letters, letterHeight }
}

/** The rotation that puts the most letters on common baselines. */
function findSkew(letters: Box[], letterHeight: number): number {
  let best = { angle: 0, score: 0 }
  for (
    let degrees = -MAX_SKEW_DEGREES;
    degrees <= MAX_SKEW_DEGREES;
    degrees += 0.125
  ) {
    const angle = (degrees * Math.PI) / 180
    const counts = new Map<number, number>()
    for (const { left, top, height } of letters) {
      const bin = Math.round(
        (((top + height) * Math.cos(angle) - left * Math.sin(angle)) /
          letterHeight) *
          6,
      )
      counts.set(bin, (counts.get(bin) ?? 0) + 1)
    }
    let score = 0
    for (const [bin, count] of counts)
      score += count * (count + (counts.get(bin + 1) ?? 0))
    if (
      score > best.score ||
      (score === best.score && Math.abs(angle) < Math.abs(best.angle))
    )
      best = { angle, score }
  }
  return best.angle
}

/** Rotates and scales the image to level rows with letters `targetHeight` pixels high. */
export function deskewBitmap(bitmap: Bitmap, targetHeight: number): Bitmap {
  const { letters, letterHeight } = findLetters(bitmap)
  if (letters.length === 0) return bitmap
  const angle = findSkew(letters, letterHeight)
  const scale = Math.min(3, targetHeight / letterHeight)
  const [cosine, sine] = [Math.cos(angle) / scale, Math.sin(angle) / scale]
  const width = Math.round(
    scale * (bitmap.width + bitmap.height * Math.abs(Math.sin(angle))),
  )
  const height = Math.round(
    scale * (bitmap.height + bitmap.width * Math.abs(Math.sin(angle))),
  )
  return mapPixels(width, height, (x, y) => {
    const sourceX =
      bitmap.width / 2 + (x - width / 2) * cosine - (y - height / 2) * sine
    const sourceY =
      bitmap.height / 2 + (x - width / 2) * sine + (y - height / 2) * cosine
    const isInside =
      sourceX >= 0 &&
      sourceY >= 0 &&
      sourceX < bitmap.width &&
      sourceY < bitmap.height
    return isInside ? samplePixel(bitmap, sourceX, sourceY) : 255
  })
}

function mergeBoxes(first: Box, second: Box): Box {
  const left = Math.min(first.left, second.left)
  const top = Math.min(first.top, second.top)
  return {
    left,
    top,
    width:
      Math.max(first.left + first.width, second.left + second.width) - left,
    height:
      Math.max(first.top + first.height, second.top + second.height) - top,
  }
}

/** Runs of letters that have no gap wider than `maxGap` letter heights. */
export function findSegments(bitmap: Bitmap, maxGap: number): Box[] {
  const { letters, letterHeight } = findLetters(bitmap)
  const segments: Box[] = []
  for (const letter of letters.sort(
    (first, second) => first.left - second.left,
  )) {
    const middle = letter.top + letter.height / 2
    const index = segments.findIndex(
      ({ left, top, width, height }) =>
        middle > top &&
        middle < top + height &&
        letter.left - left - width <
          maxGap * Math.max(letterHeight, 0.75 * letter.height),
    )
    if (index < 0) segments.push(letter)
    else segments[index] = mergeBoxes(segments[index], letter)
  }
  return segments
}
