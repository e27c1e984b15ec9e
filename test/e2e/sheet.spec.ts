import { expect, type Page, test } from '@playwright/test'
import { openApp } from '../../dev/browser/openApp'
import { DEVICE_SIZES } from '../../dev/preview/deviceSizes'
import { buildSong } from '../../dev/samples/buildSong'
import {
  buildTimedSong,
  createRecordingSeed,
} from '../../dev/samples/recordedSong'

test.use({ viewport: DEVICE_SIZES.phone })

const longSong = buildTimedSong(
  Array.from(
    { length: 100 },
    (_, index) => `[${index % 2 ? 'G' : 'C'}]line${index}`,
  ).join('\n'),
)

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true })

async function openSheet(page: Page, seed) {
  await openApp(page, { seed })
  await page.getByText('Test song').click()
  await getButton(page, 'Display options').waitFor()
}

async function getTop(page: Page, text: string) {
  return (await page.getByText(text, { exact: true }).boundingBox()).y
}

test('chords never overlap or leave a narrow screen', async ({ page }) => {
  await page.setViewportSize(DEVICE_SIZES.small)
  await openSheet(page, {
    songs: [
      buildSong('[C#m7b5/G]O [F#7#9]a [Bmaj9][E7sus4]I [G]o [Am7]a [D]o'),
    ],
  })
  const labels = page.getByRole('group').getByRole('button').locator('div')
  await expect(labels).toHaveCount(7)
  const boxes = await labels.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect()),
  )
  for (const [position, box] of boxes.entries()) {
    const next = boxes[position + 1]
    expect(box.right).toBeLessThan(DEVICE_SIZES.small.width)
    if (next?.top === box.top)
      expect(next.left).toBeGreaterThanOrEqual(box.right - 0.5)
  }
})

test('a chord after the last word stands level with the other chords', async ({
  page,
}) => {
  const song = buildSong('[C]my fears [D]relieved')
  song.lines[0].placements[1].characterOffset = 'relieved'.length
  await openSheet(page, {
    songs: [song],
    settings: { defaultInstrument: 'off' },
  })
  const getChordTop = async (name) =>
    (await getButton(page, name).boundingBox()).y
  expect(await getChordTop('D major')).toBe(await getChordTop('C major'))
})

test('four crowded bars stand as two rows of two', async ({ page }) => {
  const song = buildSong('[Bm] [Dmaj7] [Bm] [Dmaj7] [Bm] [Dmaj7] [Bm] [Dmaj7]')
  song.lines[0].placements.forEach((placement, position) => {
    placement.barIndex = Math.floor(position / 2)
  })
  await openSheet(page, { songs: [song] })
  const barStarts = await page
    .getByRole('group')
    .getByText('Bm', { exact: true })
    .evaluateAll((chords) =>
      chords.map((chord) => chord.getBoundingClientRect().left),
    )
  expect(barStarts).toEqual([
    barStarts[0],
    barStarts[1],
    barStarts[0],
    barStarts[1],
  ])
})

test('a wrapped row is indented, and the next line is not', async ({
  page,
}) => {
  await openSheet(page, {
    songs: [
      buildSong('first and on and on and on and on and on and wrapped\nnext'),
    ],
  })
  const getLeft = async (text) => (await page.getByText(text).boundingBox()).x
  const rowStarts = await page
    .getByRole('group')
    .first()
    .getByText(/./)
    .evaluateAll((words) => {
      const boxes = words.map((word) => word.getBoundingClientRect())
      return boxes
        .filter((box, position) => box.top !== boxes[position - 1]?.top)
        .map((box) => box.left)
    })
  expect([...rowStarts, await getLeft('next')]).toEqual([20, 36, 20])
})

test('a chord takes a tap anywhere in a 44-point square', async ({ page }) => {
  await openSheet(page, {
    songs: [buildSong('[C]above the line\n[F]I sing along\n[G]below the line')],
  })
  const missedCorners = await getButton(page, 'F major')
    .last()
    .evaluate((button) => {
      const { left, top } = button.getBoundingClientRect()
      return [1, 43]
        .flatMap((x) => [1, 43].map((y) => [left + x, top + y]))
        .filter(([x, y]) => !button.contains(document.elementFromPoint(x, y)))
    })
  expect(missedCorners).toEqual([])
})

test('a chord’s target does not cover a chord inside the next word', async ({
  page,
}) => {
  await openSheet(page, { songs: [buildSong('[F]I [G]a[C]long')] })
  const isUncovered = await getButton(page, 'G major')
    .last()
    .evaluate((button) => {
      const { left, top } = button.getBoundingClientRect()
      return button.contains(document.elementFromPoint(left + 6, top + 22))
    })
  expect(isUncovered).toBe(true)
})

test('the mark follows the real recording', async ({ page }) => {
  await openSheet(page, createRecordingSeed(longSong))
  await getButton(page, 'Play recording').click()
  await expect(getButton(page, 'Play from 0:02')).toHaveAttribute(
    'aria-selected',
    'true',
  )
})

test('tapping the words of a line plays from it', async ({ page }) => {
  await openSheet(
    page,
    createRecordingSeed(
      buildTimedSong('[C]one [F]two [G]three [F]four\n[G]five and six'),
    ),
  )
  await getButton(page, 'Play recording').click()
  await getButton(page, 'Pause recording').click()
  await page.getByText('six').click({ force: true })
  await expect(getButton(page, 'Play from 0:08')).toHaveAttribute(
    'aria-selected',
    'true',
  )
})

test('a distant seek brings its line into view', async ({ page }) => {
  await openSheet(page, createRecordingSeed(longSong))
  await getButton(page, 'Play recording').click()
  await getButton(page, 'Pause recording').click()
  const slider = page.getByRole('slider')
  await slider.click({
    position: { x: (await slider.boundingBox()).width * 0.9, y: 22 },
  })
  await expect(
    page
      .getByRole('button', { name: /^Play from [23]:/ })
      .and(page.locator('[aria-selected=true]')),
  ).toBeInViewport()
})

test('autoscroll moves the sheet until a touch, which opens no chord', async ({
  page,
}) => {
  await openSheet(page, { songs: [longSong], settings: { autoscrollSpeed: 3 } })
  const initialTop = await getTop(page, 'line5')
  await getButton(page, 'Autoscroll').click()
  await expect.poll(() => getTop(page, 'line5')).toBeLessThan(initialTop - 30)
  await page.mouse.click(28, (await getTop(page, 'line5')) - 12)
  await expect(getButton(page, 'Resume autoscroll')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a tap on the sheet resumes a paused autoscroll', async ({ page }) => {
  await openSheet(page, { songs: [longSong] })
  await getButton(page, 'Autoscroll').click()
  await getButton(page, 'Pause autoscroll').click()
  await page.getByText('line5', { exact: true }).click()
  await expect(getButton(page, 'Pause autoscroll')).toBeVisible()
})

test('the edited chord stays in view above the editor', async ({ page }) => {
  await openSheet(page, { songs: [longSong] })
  await getButton(page, 'G major').nth(3).click()
  const editor = page.getByRole('dialog')
  await expect(editor).toBeInViewport({ ratio: 1 })
  await expect
    .poll(
      async () =>
        (await editor.boundingBox()).y - (await getTop(page, 'line7')),
    )
    .toBeGreaterThan(24)
})

test.describe('on a tablet', () => {
  test.use({ viewport: DEVICE_SIZES.tablet })

  test('the chord editor covers the sheet’s column', async ({ page }) => {
    await openSheet(page, { songs: [longSong] })
    await getButton(page, 'G major').first().click()
    const editor = await page.getByRole('dialog').boundingBox()
    const word = await page.getByText('line1', { exact: true }).boundingBox()
    expect(word.x - editor.x).toBeCloseTo(20, 0)
  })

  test('hiding the library keeps autoscroll running', async ({ page }) => {
    await openSheet(page, { songs: [longSong] })
    await getButton(page, 'Autoscroll').click()
    await getButton(page, 'Hide library').click()
    await expect(page.getByRole('tab', { name: 'Library' })).toBeHidden()
    await expect(getButton(page, 'Pause autoscroll')).toBeVisible()
  })
})

test('an opened line scrolls into view', async ({ page }) => {
  await openSheet(page, { songs: [longSong] })
  await getButton(page, 'Edit').click()
  await page
    .getByRole('button', { name: /^Edit line 14:/ })
    .dispatchEvent('click')
  await expect(getButton(page, 'Edit “line13”')).toBeInViewport({ ratio: 1 })
})

test('without a native wheel, a chord is picked from the list or from the next row', async ({
  page,
}) => {
  await openSheet(page, { songs: [buildSong('[C]one')] })
  await getButton(page, 'C major').click()
  await page.getByRole('combobox', { name: 'Root' }).selectOption('A')
  await getButton(page, 'Quality minor').click()
  await expect(page.getByRole('heading', { name: 'Am' })).toBeVisible()
})
