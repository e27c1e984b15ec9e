import { act, render, screen } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { App } from '@/App'
import { writeLine } from '@/domain/export/chordPro'
import { importText } from '@/domain/import/importText'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { encodeSongLink } from '@/domain/sharing/songLink'
import { loadSongDocument } from '@/database/songs'
import { writePdf } from '../../dev/import/writePdf'
import { buildSong } from '../../dev/samples/buildSong'
import { createFakeServices } from '../fakes/createFakeServices'
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp'

// The first PDF waits for Babel to transform pdf.js.
jest.setTimeout(180_000)

const ADDRESS = 'https://chords.test/song'
const PAGE = '<html><h1>Web Song</h1><pre>G    C\nFrom the web</pre></html>'
const PHOTO = readFileSync('test/fixtures/import/photo-monospace-rotated.jpg')
const SONGBOOK =
  '{t: One}\n[G]First\n{ns}\n{t: Two}\n[C]Second\n{ns}\n{t: Three}\n[D]Third'
const LINK = encodeSongLink(
  importText('{title: Linked}\n[G]Sing')[0].draft,
  'https://share.test',
)

/** The saved songs by title, each with its lines in bracket notation. */
function loadLibrary(services) {
  // Lists on the screen keep rendering in batches meanwhile.
  return act(() => readSongs(services))
}

async function readSongs(services) {
  const connection = await services.openSqlConnection()
  const rows = await connection.execute(
    'SELECT id FROM songs WHERE deleted = 0 ORDER BY title',
    [],
  )
  const documents = await Promise.all(
    rows.map(({ id }) => loadSongDocument(connection, id)),
  )
  return documents.map((document) => ({
    ...document.song,
    lines: createDisplayedDraft(document).lines.map(writeLine),
  }))
}

async function openImportTab(options) {
  const services = await renderApp(options)
  await pressControl('Import', 'tab')
  return services
}

async function pasteText(text, options) {
  const services = await openImportTab(options)
  await pressControl('Paste')
  await enterText('Chords and lyrics', text)
  await pressControl('Preview')
  return services
}

async function openFiles(
  contentByName,
  { source = 'Open file', ...options } = {},
) {
  const services = await openImportTab(options)
  await services.sheetPicker.chooseFiles(contentByName)
  await pressControl(source)
  return services
}

async function saveSong() {
  await pressControl('Save')
  await pressControl('Save song')
  await screen.findByRole('button', { name: 'Share' })
}

const shareItems = (services, items) =>
  act(async () => services.inbox.sendItems(items))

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

describe('sharing into the app', () => {
  test('a page shared before the app started is previewed', async () => {
    const services = createFakeServices()
    services.inbox.sendItems([{ kind: 'html', html: PAGE }])
    await render(<App services={services} />)
    expect(await screen.findByText('Web Song')).toBeOnTheScreen()
  })

  test('an address alone is fetched', async () => {
    const services = await renderApp()
    services.pageFetcher.contentByAddress[ADDRESS] = PAGE
    await shareItems(services, [
      { kind: 'text', text: `Web Song chords ${ADDRESS}` },
    ])
    await saveSong()
    expect(await loadLibrary(services)).toMatchObject([
      { source: 'web', lines: ['[G]From [C]the web'] },
    ])
  })

  test('an address shared offline is kept for another try', async () => {
    const services = await renderApp({
      services: createFakeServices({ connectionType: 'offline' }),
    })
    services.pageFetcher.contentByAddress[ADDRESS] = PAGE
    await shareItems(services, [{ kind: 'text', text: ADDRESS }])
    await screen.findByText(/paste its text or import a screenshot/)
    await act(async () => services.device.setConnectionType('wifi'))
    await pressControl('Try again')
    expect(await screen.findByText('Web Song')).toBeOnTheScreen()
  })

  test('a second share joins the review of the first', async () => {
    const services = await pasteText('[Am]Hello')
    await screen.findByRole('button', { name: 'Save' })
    await shareItems(services, [{ kind: 'html', html: PAGE }])
    expect(await screen.findByText('2 songs found')).toBeOnTheScreen()
  })

  test('a song link opens the received song', async () => {
    const services = await renderApp()
    await shareItems(services, [{ kind: 'text', text: LINK }])
    expect(await screen.findByText('Linked')).toBeOnTheScreen()
  })

  test('a song link that arrives during listening waits until it ends', async () => {
    const services = await renderApp({
      seed: { settings: { onlineLyricsConsent: false } },
    })
    await pressControl('Listen', 'tab')
    await pressControl('Start listening')
    await screen.findByRole('button', { name: 'Stop listening' })
    await shareItems(services, [{ kind: 'text', text: LINK }])
    expect(screen.queryByText('Linked')).toBeNull()
    await pressControl('Discard recording')
    await pressControl('Discard')
    expect(await screen.findByText('Linked')).toBeOnTheScreen()
  })
})
