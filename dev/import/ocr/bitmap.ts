/** One byte a pixel, row by row: 0 is black and 255 is white. */
export interface Bitmap {
  pixels: Uint8Array
  width: number
  height: number
}

export interface RgbaImage {
  data: ArrayLike<number>
  width: number
  height: number
}

// Looking up a global for every pixel is very slow inside Jest's sandbox.
const { floor, max, min } = Math

function createBitmap(width: number, height: number): Bitmap {
  return { pixels: new Uint8Array(width * height).fill(255), width, height }
}

/** Inverts a dark-mode screenshot, so that ink is always darker than paper. */
export function toGrayscale({ data, width, height }: RgbaImage): Bitmap {
  const bitmap = createBitmap(width, height)
  let darkCount = 0
  for (let index = 0; index < width * height; index += 1) {
    const luma =
      0.3 * data[4 * index] +
      0.59 * data[4 * index + 1] +
      0.11 * data[4 * index + 2]
    bitmap.pixels[index] = 255 - ((255 - luma) * data[4 * index + 3]) / 255
    if (bitmap.pixels[index] < 60) darkCount += 1
  }
  const isDark = darkCount > 0.75 * width * height
  return isDark
    ? { ...bitmap, pixels: bitmap.pixels.map((value) => 255 - value) }
    : bitmap
}

/** Replaces each pixel by `pick` of its neighbours within `radius`. */
function filterSquare(
  { pixels, width, height }: Bitmap,
  radius: number,
  pick: (first: number, second: number) => number,
): Bitmap {
  let source = pixels
  for (const [stepX, stepY] of [
    [1, 0],
    [0, 1],
  ]) {
    const target = new Uint8Array(source)
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        let value = source[y * width + x]
        for (let offset = -radius; offset <= radius; offset += 1) {
          const neighborX = min(width - 1, max(0, x + offset * stepX))
          const neighborY = min(height - 1, max(0, y + offset * stepY))
          value = pick(value, source[neighborY * width + neighborX])
        }
        target[y * width + x] = value
      }
    }
    source = target
  }
  return { pixels: source, width, height }
}

export function samplePixel(
  { pixels, width, height }: Bitmap,
  x: number,
  y: number,
): number {
  const left = min(width - 2, max(0, floor(x)))
  const top = min(height - 2, max(0, floor(y)))
  const weightX = min(1, max(0, x - left))
  const weightY = min(1, max(0, y - top))
  const index = top * width + left
  const upper = pixels[index] * (1 - weightX) + pixels[index + 1] * weightX
  const lower =
    pixels[index + width] * (1 - weightX) + pixels[index + width + 1] * weightX
  return upper * (1 - weightY) + lower * weightY
}

export function mapPixels(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): Bitmap {
  const bitmap = createBitmap(width, height)
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      bitmap.pixels[y * width + x] = min(255, max(0, getValue(x, y)))
    }
  }
  return bitmap
}

const PAPER_CELL_SIZE = 4
const PAPER_RADIUS = 3
const PAPER_LEVEL = 0.88
const INK_LEVEL = 0.3

/** Divides by the brightness of the paper, which removes shadows and the table around the page. */
export function flattenLighting(bitmap: Bitmap): Bitmap {
  const { pixels, width, height } = bitmap
  const reduced = mapPixels(
    Math.ceil(width / PAPER_CELL_SIZE) + 1,
    Math.ceil(height / PAPER_CELL_SIZE) + 1,
    (x, y) =>
      samplePixel(bitmap, x * PAPER_CELL_SIZE + 0.5, y * PAPER_CELL_SIZE + 0.5),
  )
  const paper = filterSquare(
    filterSquare(reduced, PAPER_RADIUS, max),
    PAPER_RADIUS,
    min,
  )
  return mapPixels(width, height, (x, y) => {
    const paperLevel = samplePixel(
      paper,
      (x - 0.5) / PAPER_CELL_SIZE,
      (y - 0.5) / PAPER_CELL_SIZE,
    )
    const ratio = (pixels[y * width + x] + 8) / (paperLevel + 8)
    return (255 * (ratio - INK_LEVEL)) / (PAPER_LEVEL - INK_LEVEL)
  })
}

/** Encodes a binary PGM file, which Tesseract reads. */
export function encodePgm({ pixels, width, height }: Bitmap): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`)
  const bytes = new Uint8Array(header.length + pixels.length)
  bytes.set(header)
  bytes.set(pixels, header.length)
  return bytes
}
