import { getMedian } from '../layout/fragment'
import type { Box, Point, RecognizedWord } from './recognizedWord'

export interface UprightWord extends Box {
  text: string
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle)
  const sine = Math.sin(angle)
  return { x: x * cosine + y * sine, y: y * cosine - x * sine }
}

function rotateWords(words: RecognizedWord[], angle: number): UprightWord[] {
  return words.map(({ text, corners }) => {
    const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
      rotatePoint(corner, angle),
    )
    const left = (topLeft.x + bottomLeft.x) / 2
    const top = (topLeft.y + topRight.y) / 2
    return {
      text,
      left,
      top,
      width: (topRight.x + bottomRight.x) / 2 - left,
      height: (bottomLeft.y + bottomRight.y) / 2 - top,
    }
  })
}

/** The direction of the words' own boxes, which also covers a page photographed sideways. */
function getBoxAngle(words: RecognizedWord[]): number {
  let x = 0
  let y = 0
  for (const { corners } of words) {
    x += corners[1].x - corners[0].x
    y += corners[1].y - corners[0].y
  }
  return Math.atan2(y, x)
}

const MAX_RESIDUAL_DEGREES = 10
const MAX_SAMPLE_COUNT = 150
const DEGREE_STEP = 0.2

/**
 * The angle at which the words' centres fall into the sharpest rows. It is
 * needed because an OCR engine may give upright boxes for tilted text.
 */
function findResidualAngle(words: UprightWord[]): number {
  const stride = Math.ceil(words.length / MAX_SAMPLE_COUNT)
  const centers = words
    .filter((_, index) => index % stride === 0)
    .map(({ left, top, width, height }) => ({
      x: left + width / 2,
      y: top + height / 2,
    }))
  const rowHeight = getMedian(words.map(({ height }) => height)) / 2
  let best = { angle: 0, score: 0 }
  for (let step = 0; step * DEGREE_STEP <= MAX_RESIDUAL_DEGREES; step += 1) {
    for (const sign of [1, -1]) {
      const angle = (sign * step * DEGREE_STEP * Math.PI) / 180
      const [cosine, sine] = [Math.cos(angle), Math.sin(angle)]
      const positions = Float64Array.from(
        centers.map(({ x, y }) => y * cosine - x * sine),
      ).sort()
      let score = 0
      positions.forEach((position, index) => {
        const end = Math.min(positions.length, index + 20)
        for (
          let other = index + 1;
          other < end && positions[other] - position < rowHeight;
          other += 1
        ) {
          score += 1 - (positions[other] - position) / rowHeight
        }
      })
      if (score > best.score) best = { angle, score }
    }
  }
  return best.angle
}

/** Rotates the words so that their rows are horizontal. */
export function deskewWords(words: RecognizedWord[]): UprightWord[] {
  const boxAngle = getBoxAngle(words)
  return rotateWords(
    words,
    boxAngle + findResidualAngle(rotateWords(words, boxAngle)),
  )
}
