import { act, screen, waitFor } from '@testing-library/react-native'
import { LETTER } from '@/domain/export/options'
import { importText } from '@/domain/import/importText'
import { decodeSongLink, findSongLink } from '@/domain/sharing/songLink'
import { buildSong } from '../../dev/samples/buildSong'
import { buildSampleLibrary } from '../../dev/samples/sampleLibrary'
import { createFakeServices } from '../fakes/createFakeServices'
import { pressControl, renderApp } from '../support/renderApp'

const song = buildSong('[Am]Moonlight [F]falls', {
  title: 'Night/Day',
  key: 'Am',
  capo: 2,
})

async function openExportSheet({
  services = createFakeServices(),
  settings = {},
} = {}) {
  await renderApp({ services, seed: { songs: [song], settings } })
  await pressControl('More for Night/Day')
  await pressControl('Export')
  await screen.findByRole('button', { name: 'Export PDF' })
  return services
}

async function shareFile({ shareDialog }, buttonName) {
  await pressControl(buttonName)
  await waitFor(() => {
    expect(shareDialog.sharedFiles).toHaveLength(1)
    expect(screen.queryByText('Preparing…')).toBeNull()
  })
  return shareDialog.sharedFiles[0]
}

test.each([
  ['PDF', 'Export PDF', 'Night Day.pdf', 'application/pdf'],
  ['ChordPro', 'Export ChordPro', 'Night Day.cho', 'application/vnd.chordpro'],
  ['Image', 'Export image', 'Night Day.png', 'image/png'],
])(
  '%s goes to the share sheet under the song’s title',
  async (format, buttonName, name, mimeType) => {
    const services = await openExportSheet()
    await pressControl(format, 'radio')

    expect(await shareFile(services, buttonName)).toMatchObject({
      name,
      mimeType,
    })
  },
)

test('the PDF names the capo and the sounding key', async () => {
  const { text } = await shareFile(await openExportSheet(), 'Export PDF')

  expect(text).toContain('Key Am · Capo 2 · sounds in Bm')
})

test('the PDF is on Letter paper in the United States', async () => {
  const services = createFakeServices()
  services.deviceInfo.regionCode = 'US'
  await shareFile(await openExportSheet({ services }), 'Export PDF')

  expect(services.pdfPrinter.lastPaper).toEqual(LETTER)
})

test('without lyrics, neither the PDF nor its link holds a word', async () => {
  const services = await openExportSheet()
  await pressControl('Lyrics', 'switch')
  const { text } = await shareFile(services, 'Export PDF')
  const { draft } = decodeSongLink(findSongLink(/href="(.*?)"/.exec(text)[1]))

  expect(text).not.toContain('Moonlight')
  expect(draft.lines).toMatchObject([
    { words: [], chords: [{ symbol: 'Am' }, { symbol: 'F' }] },
  ])
})

test('the preview follows the Lyrics switch', async () => {
  await openExportSheet()
  expect(screen.getByText(/Moonlight/)).toBeOnTheScreen()
  await pressControl('Lyrics', 'switch')

  expect(screen.queryByText(/Moonlight/)).toBeNull()
})

test('diagrams are for the instrument on screen', async () => {
  const services = await openExportSheet({
    settings: { defaultInstrument: 'ukulele' },
  })
  await pressControl('ChordPro', 'radio')

  expect((await shareFile(services, 'Export ChordPro')).text).toContain(
    '{define: Am base-fret 1 frets 2 0 0 0',
  )
})

test('the diagrams switch leaves them out', async () => {
  const services = await openExportSheet()
  await pressControl('ChordPro', 'radio')
  await pressControl('Chord diagrams', 'switch')

  expect((await shareFile(services, 'Export ChordPro')).text).not.toContain(
    '{define',
  )
})

test('a failed export says so, and works when tried again', async () => {
  const services = await openExportSheet()
  services.pdfPrinter.error = new Error('PDF conversion timed out')
  await pressControl('Export PDF')
  await screen.findByText(/The export didn’t finish/)
  services.pdfPrinter.error = null

  expect((await shareFile(services, 'Export PDF')).name).toBe('Night Day.pdf')
})

test('closing the sheet cancels an export', async () => {
  const services = await openExportSheet()
  let finishPrinting
  services.pdfPrinter.print = () =>
    new Promise((resolve) => (finishPrinting = resolve))
  const shareFiles = jest.spyOn(services.shareDialog, 'shareFiles')
  await pressControl('Export PDF')
  await screen.findByText('Preparing…')
  await act(() => services.device.pressBackButton())
  await act(async () => finishPrinting())

  expect(shareFiles).not.toHaveBeenCalled()
})

describe('exporting many songs', () => {
  const library = buildSampleLibrary()

  function listTitles({ text }) {
    return importText(text).map(({ draft }) => draft.title)
  }

  test('the library is one ChordPro file that imports again', async () => {
    const services = await renderApp({ seed: library })
    await pressControl('Sort and export')
    const file = await shareFile(services, /Export all songs/)

    expect(listTitles(file).sort()).toEqual(
      library.songs.map(({ song }) => song.title).sort(),
    )
  })

  test('a folder holds only its own songs, under its name', async () => {
    const services = await renderApp({ seed: library })
    await pressControl('Friday gig')
    await pressControl('Folder options')
    const file = await shareFile(services, /Export this folder/)

    expect(file.name).toBe('Friday gig.cho')
    expect(listTitles(file)).toEqual([
      'House of the Rising Sun',
      'Scarborough Fair',
      'Shenandoah',
    ])
  })
})
