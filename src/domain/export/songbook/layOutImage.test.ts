import { buildGeneratedSong } from '../../../../dev/samples/exportSongs'
import { layOutImage, MAX_IMAGE_HEIGHT_PIXELS } from './layOutImage'

function layOutLongSong(lineCount) {
  return layOutImage(buildGeneratedSong(lineCount), {
    details: 'Key G',
    diagrams: null,
  })
}

test('a usual song is one image, 1080 pixels wide', () => {
  const { pages, pixelsPerPoint } = layOutLongSong(50)

  expect(pages.map((page) => page.width * pixelsPerPoint)).toEqual([1080])
})

test('a very long song is one image at a lower resolution', () => {
  const { pages, pixelsPerPoint } = layOutLongSong(350)

  expect(pages).toHaveLength(1)
  expect(pages[0].height * pixelsPerPoint).toBeCloseTo(MAX_IMAGE_HEIGHT_PIXELS)
})

describe('a sheet beyond one bitmap', () => {
  const { pages, pixelsPerPoint } = layOutLongSong(1000)

  test('continues in further images', () => {
    expect(pages).toHaveLength(3)
  })

  test('keeps every chord', () => {
    const rows = pages.flatMap((page) =>
      page.items.filter((item) => item.type === 'lyric'),
    )

    expect(
      rows.flatMap((row) => row.cells).filter((cell) => cell.label),
    ).toHaveLength(3000)
  })

  test('keeps each image within the height limit', () => {
    for (const page of pages) {
      expect(Math.round(page.height * pixelsPerPoint)).toBeLessThanOrEqual(
        MAX_IMAGE_HEIGHT_PIXELS,
      )
    }
  })
})
