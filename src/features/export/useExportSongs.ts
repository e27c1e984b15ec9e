import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { showError, showToast } from '@/components/toast'
import type { Database } from '@/database/database'
import { listSongIds } from '@/database/library'
import { loadSongDocument } from '@/database/songs'
import { writeChordPro } from '@/domain/export/chordPro'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import type { SheetDraft } from '@/domain/sheet/draft'
import type { Folder } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { FILE_TYPES, getExportPath } from './exportFiles'

interface SongsExport {
  /** Shares a folder, or with null the whole library, as one ChordPro file. It reports its own failures. */
  exportSongs: (folder: Pick<Folder, 'id' | 'name'> | null) => void
  isExporting: boolean
}

/** One read for each song, so that the app's other queries run in between. */
async function loadDrafts(
  database: Database,
  folderId: string | null,
): Promise<SheetDraft[]> {
  const songIds = await database.read((connection) =>
    listSongIds(connection, folderId),
  )
  const drafts: SheetDraft[] = []
  for (const songId of songIds) {
    const document = await database.read((connection) =>
      loadSongDocument(connection, songId),
    )
    if (document) drafts.push(createDisplayedDraft(document))
  }
  return drafts
}

export function useExportSongs(): SongsExport {
  const { t } = useTranslation('export')
  const { database, services } = useRuntime()
  const { fileSystem, shareDialog } = services

  const { mutate, isPending } = useMutation({
    async mutationFn(folder: Pick<Folder, 'id' | 'name'> | null) {
      const drafts = await loadDrafts(database, folder?.id ?? null)
      if (drafts.length === 0) return showToast(t('noSongs'))
      const path = getExportPath(
        fileSystem,
        folder?.name ?? t('libraryFileName'),
        'chordPro',
      )
      await fileSystem.writeText(path, writeChordPro(drafts))
      await shareDialog.shareFiles([path], FILE_TYPES.chordPro.mimeType)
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
