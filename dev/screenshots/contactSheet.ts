import { createCanvas, loadImage } from '@napi-rs/canvas'

const GAP = 16
const MAX_ROW_WIDTH = 2500

/** Lays PNG pictures out in rows, so that the variants of a state compare at a glance. */
export async function createContactSheet(
  pictures: Buffer[],
  pixelRatio: number,
): Promise<Buffer> {
  const images = await Promise.all(
    pictures.map((picture) => loadImage(picture)),
  )
  let [x, y, sheetWidth, sheetHeight] = [GAP, GAP, 0, 0]
  const frames = images.map((image) => {
    const [width, height] = [
      image.width / pixelRatio,
      image.height / pixelRatio,
    ]
    if (x + width > MAX_ROW_WIDTH) [x, y] = [GAP, sheetHeight]
    const frame = { image, x, y, width, height }
    x += width + GAP
    sheetWidth = Math.max(sheetWidth, x)
    sheetHeight = Math.max(sheetHeight, y + height + GAP)
    return frame
  })
  const canvas = createCanvas(sheetWidth, sheetHeight)
  const context = canvas.getContext('2d')
  context.fillStyle = '#8C93AD'
  context.fillRect(0, 0, sheetWidth, sheetHeight)
  frames.forEach((frame) =>
    context.drawImage(frame.image, frame.x, frame.y, frame.width, frame.height),
  )
  return canvas.encode('png')
}
