import { act, screen } from '@testing-library/react-native'
import { loadSongDocument } from '@/database/songs'
import { writeLine } from '@/domain/export/chordPro'
import { importText } from '@/domain/import/importText'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { encodeSongLink } from '@/domain/sharing/songLink'
import { enterText, pressControl, renderApp } from './renderApp'

export const LINK = encodeSongLink(
  importText('{title: Linked}\n[G]Sing')[0].draft,
  'https://share.test',
)

/** The saved songs by title, each with its lines in bracket notation. */
export function loadLibrary(services) {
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

export async function openImportTab(options) {
  const services = await renderApp(options)
  await pressControl('Import', 'tab')
  return services
}

export async function pasteText(text, options) {
  const services = await openImportTab(options)
  await pressControl('Paste')
  await enterText('Chords and lyrics', text)
  await pressControl('Preview')
  return services
}

export async function openFiles(
  contentByName,
  { source = 'Open file', ...options } = {},
) {
  const services = await openImportTab(options)
  await services.sheetPicker.chooseFiles(contentByName)
  await pressControl(source)
  return services
}

export async function saveSong() {
  await pressControl('Save')
  await pressControl('Save song')
  await screen.findByRole('button', { name: 'Share' })
}
