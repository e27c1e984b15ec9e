export interface Point {
  x: number
  y: number
}

/** A word that OCR found in an image. */
export interface RecognizedWord {
  text: string
  /** In pixels: top left, top right, bottom right and bottom left of the text as read. */
  corners: readonly [Point, Point, Point, Point]
}

export interface Box {
  left: number
  top: number
  width: number
  height: number
}

export function getBoxCorners({
  left,
  top,
  width,
  height,
}: Box): RecognizedWord['corners'] {
  const right = left + width
  const bottom = top + height
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]
}
