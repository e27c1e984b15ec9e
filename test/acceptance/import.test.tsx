import { act, screen } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { writePdf } from '../../dev/import/writePdf'
import { buildSong } from '../../dev/samples/buildSong'
import { createFakeServices } from '../fakes/createFakeServices'
import {
  LINK,
  loadLibrary,
  openFiles,
  openImportTab,
  pasteText,
  saveSong,
} from '../support/importSteps'
import { enterText, pressControl, restartApp } from '../support/renderApp'

// The first PDF waits for Babel to transform pdf.js.
jest.setTimeout(180_000)

const PHOTO = readFileSync('test/fixtures/import/photo-monospace-rotated.jpg')
const SONGBOOK =
  '{t: One}\n[G]First\n{ns}\n{t: Two}\n[C]Second\n{ns}\n{t: Three}\n[D]Third'

describe('one sheet', () => {
  test('pasted inline chords stand on their words', async () => {
    const services = await pasteText('[Am]Hello [F]there')
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { source: 'paste', lines: ['[Am]Hello [F]there'] },
    ])
  })

  test('a photo of a printed sheet is previewed and saved offline', async () => {
    const services = createFakeServices({ connectionType: 'offline' })
    await openFiles(
      { 'IMG_1.jpg': PHOTO },
      { source: 'Camera photo', services },
    )
    await screen.findByRole(
      'button',
      { name: /Nobody is \[E\/G#\]driving/ },
      { timeout: 150_000 },
    )
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { title: 'Snow Day', artist: 'Painted Horses', source: 'photo' },
    ])
  })

  test('a photo of a printout with a song code gives that song exactly', async () => {
    const services = createFakeServices()
    services.codeScanner.scanImage = async () => [LINK]
    await openFiles({ 'IMG_1.jpg': PHOTO }, { source: 'Pick image', services })
    expect(await screen.findByText('Linked')).toBeOnTheScreen()
  })

  test('a scanned PDF page is captured and goes to OCR', async () => {
    const services = createFakeServices()
    services.viewRasterizer.writePng = (_view, path) =>
      services.fileSystem.writeBytes(path, new Uint8Array(PHOTO))
    await openFiles({ 'scan.pdf': writePdf(['']) }, { services })
    expect(
      await screen.findByText('Snow Day', {}, { timeout: 150_000 }),
    ).toBeOnTheScreen()
  })

  test('a scanned PDF page without text is reported beside the song', async () => {
    const services = createFakeServices()
    services.textRecognizer.recognizeImage = async () => []
    const pdf = writePdf(['# Roll On\nG   C\nRoll on river roll on', ''])
    await openFiles({ 'scan.pdf': pdf }, { services })
    expect(
      await screen.findByText(
        'scan.pdf, page 2 of 2',
        {},
        { timeout: 150_000 },
      ),
    ).toBeOnTheScreen()
    expect(screen.getByText('Roll On')).toBeOnTheScreen()
  })

  test('the clipboard fills the Paste field', async () => {
    const services = await openImportTab()
    await services.clipboard.setText('[G]Copied')
    await pressControl('Paste')
    await pressControl('Paste from clipboard')
    expect(await screen.findByDisplayValue('[G]Copied')).toBeOnTheScreen()
  })

  test('a file without a title is named after the file', async () => {
    await openFiles({ 'River_song.txt': 'G   C\nRoll on' })
    expect(await screen.findByText('River song')).toBeOnTheScreen()
  })

  test('a corrected line is what gets saved', async () => {
    const services = await pasteText('[Am]Hello [F]there')
    await pressControl(/^Correct/)
    await enterText('Words and chords', '[Am]Hello [G]again')
    await pressControl('Done')
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { lines: ['[Am]Hello [G]again'] },
    ])
  })

  test('leaving after a correction asks first', async () => {
    const services = await pasteText('[Am]Hello\n[F]there')
    await pressControl('Correct [F]there')
    await pressControl('Delete line')
    await act(async () => services.device.pressBackButton())
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen()
  })

  test('text without chords can be kept as lyrics', async () => {
    const services = await pasteText('Only words\nand more words')
    await screen.findByText('No chords found')
    await pressControl('Keep as lyrics')
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { key: null, lines: ['Only words', 'and more words'] },
    ])
  })

  test('a save that fails for lack of storage keeps the sheet', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const services = await pasteText('[Am]Hello')
    await pressControl('Save')
    services.device.isStorageFull = true
    await pressControl('Save song')
    await screen.findByText(/storage is full/)
    services.device.isStorageFull = false
    await pressControl('Save song')
    await screen.findByRole('button', { name: 'Share' })
    expect(await loadLibrary(services)).toHaveLength(1)
  })

  test('a file too large to copy is refused with the limit', async () => {
    const services = await openImportTab()
    services.sheetPicker.nextResult = {
      status: 'picked',
      items: [{ kind: 'oversizedFile', name: 'Gig.mov' }],
    }
    await pressControl('Open file')
    expect(
      await screen.findByText(/Files can be up to 30 MB/),
    ).toBeOnTheScreen()
  })

  test('a damaged PDF is named as the cause', async () => {
    await openFiles({ 'Hymns.pdf': '%PDF-1.7 cut short' })
    expect(
      await screen.findByText('This PDF is damaged', {}, { timeout: 150_000 }),
    ).toBeOnTheScreen()
  })

  test.each([
    ['Camera photo', 'Camera access is off'],
    ['Pick image', 'Photo access is off'],
  ])(
    '%s without permission explains and links to Settings',
    async (source, title) => {
      const services = await openImportTab()
      services.sheetPicker.nextResult = { status: 'denied' }
      await pressControl(source)
      await screen.findByText(title)
      await pressControl('Open Settings')
      expect(services.appLifecycle.openSystemSettings).toHaveBeenCalled()
    },
  )
})

describe('several sheets', () => {
  test('all go into the chosen folder, although one file is bad', async () => {
    const seed = {
      folders: [
        { id: 'folk', name: 'Folk', createdAt: '2026-01-01T00:00:00.000Z' },
      ],
    }
    const services = await openFiles(
      { 'bad.pdf': '%PDF-1.7', 'book.cho': SONGBOOK },
      { seed },
    )
    await screen.findByText('bad.pdf')
    await pressControl('Folk')
    await pressControl('Save 3 songs')
    await screen.findByText('3 songs added to your library')
    expect(
      (await loadLibrary(services)).map(({ folderId }) => folderId),
    ).toEqual(['folk', 'folk', 'folk'])
  })

  test('a song that the library has is flagged and left out', async () => {
    const seed = { songs: [buildSong('[G]First', { title: 'One', key: 'G' })] }
    await openFiles({ 'book.cho': SONGBOOK }, { seed })
    await screen.findByText('Already in your library')
    expect(screen.getByRole('checkbox', { name: 'One' })).not.toBeChecked()
  })

  test('a batch that fails for lack of storage can be saved again', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const services = await openFiles({ 'book.cho': SONGBOOK })
    await screen.findByText('3 songs found')
    services.device.isStorageFull = true
    await pressControl('Save 3 songs')
    await screen.findByText(/storage is full/)
    services.device.isStorageFull = false
    await pressControl('Save 3 songs')
    await screen.findByText('3 songs added to your library')
    expect(await loadLibrary(services)).toHaveLength(3)
  })

  test('a file imported again after a restart offers only the unsaved songs', async () => {
    const services = await openFiles({ 'book.cho': SONGBOOK })
    await pressControl('Two', 'checkbox')
    await pressControl('Three', 'checkbox')
    await pressControl('Save 1 song')
    await screen.findByText('1 song added to your library')
    await restartApp(services)
    await pressControl('Import', 'tab')
    await services.sheetPicker.chooseFiles({ 'book.cho': SONGBOOK })
    await pressControl('Open file')
    expect(
      await screen.findByRole('button', { name: 'Save 2 songs' }),
    ).toBeOnTheScreen()
  })

  test('a song that two files hold is flagged the second time', async () => {
    await openFiles({
      'a.cho': '{t: One}\n[G]First',
      'b.cho': '{t: One}\n[G]First',
    })
    expect(await screen.findAllByText('Same as a song above')).toHaveLength(1)
  })
})

describe('the free limit', () => {
  test('a source shows the offer once the free songs are used', async () => {
    await openImportTab({ seed: { entitlement: { songsCreated: 25 } } })
    await pressControl('Paste')
    expect(
      await screen.findByRole('button', { name: 'Not now' }),
    ).toBeOnTheScreen()
  })

  test('a batch saves up to the limit and holds the rest', async () => {
    const services = await openFiles(
      { 'book.cho': SONGBOOK },
      { seed: { entitlement: { songsCreated: 24 } } },
    )
    await pressControl('Save 3 songs')
    await pressControl('Not now')
    await screen.findByRole('button', { name: 'Save 2 songs' })
    expect(await loadLibrary(services)).toMatchObject([{ title: 'One' }])
  })

  test('a batch of several transactions stops exactly at the limit', async () => {
    const songbook = Array.from(
      { length: 30 },
      (_, index) => `{t: Song ${index}}\n[G]Sing`,
    ).join('\n')
    const services = await openFiles({ 'book.cho': songbook })
    await pressControl('Save 30 songs')
    await pressControl('Not now')
    await screen.findByRole('button', { name: 'Save 5 songs' })
    expect(await loadLibrary(services)).toHaveLength(25)
  })

  test('a batch finishes after the purchase', async () => {
    const services = await openFiles(
      { 'book.cho': SONGBOOK },
      { seed: { entitlement: { songsCreated: 24 } } },
    )
    await pressControl('Save 3 songs')
    await pressControl(/^Unlock/)
    await pressControl('Continue')
    await screen.findByText('3 songs added to your library')
    expect(await loadLibrary(services)).toHaveLength(3)
  })
})
