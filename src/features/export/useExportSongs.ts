import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { showError, showToast } from '@/components/toast'
import type { Database } from '@/database/database'
import { listSongIds } from '@/database/library'
import { loadSongDocument } from '@/database/songs'
import { writeChordProSong } from '@/domain/export/chordPro'
import { joinChordProSongs } from '@/domain/export/chordProFiles'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import type { Folder } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { FILE_TYPES, getExportPaths } from './exportFiles'

interface SongsExport {
  /** Shares a folder, or with null the whole library, as ChordPro. It reports its own failures. */
  exportSongs: (folder: Pick<Folder, 'id' | 'name'> | null) => void
  isExporting: boolean
}

/** Reads and writes one song at a time, so that touches and other queries run in between. */
async function writeSongTexts(
  database: Database,
  folderId: string | null,
): Promise<string[]> {
  const songIds = await database.read((connection) =>
    listSongIds(connection, folderId),
  )
  const songTexts: string[] = []
  for (const songId of songIds) {
    const document = await database.read((connection) =>
      loadSongDocument(connection, songId),
    )
    if (document)
      songTexts.push(writeChordProSong(createDisplayedDraft(document)))
  }
  return songTexts
}

export function useExportSongs(): SongsExport {
  const { t } = useTranslation('export')
  const { database, services } = useRuntime()
  const { fileSystem, shareDialog } = services

  const { mutate, isPending } = useMutation({
    async mutationFn(folder: Pick<Folder, 'id' | 'name'> | null) {
      const songTexts = await writeSongTexts(database, folder?.id ?? null)
      if (songTexts.length === 0) return showToast(t('noSongs'))
      const fileTexts = joinChordProSongs(songTexts)
      const name = folder?.name ?? t('libraryFileName')
      const paths = getExportPaths(
        fileSystem,
        name,
        'chordPro',
        fileTexts.length,
      )
      for (const [index, text] of fileTexts.entries()) {
        await fileSystem.writeText(paths[index], text)
      }
      await shareDialog.shareFiles(paths, FILE_TYPES.chordPro.mimeType)
    },
    onError: (error) => showError(error, t('songsFailed')),
  })
  return {
    exportSongs: (folder) => {
      if (!isPending) mutate(folder)
    },
    isExporting: isPending,
  }
}
