import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showError, showToast } from '@/components/toast'
import { useSongAllowance } from '@/features/unlock/useSongAllowance'
import { openTab, useAppNavigation } from '@/navigation/routes'
import { useRuntime } from '@/runtime/hooks'
import type { Candidate } from './importSession'
import { saveCandidates } from './saveCandidates'
import { useImportSession } from './useImportSession'

export interface BatchSave {
  saveSongs: (candidates: Candidate[], folderId: string | null) => void
  /** Null unless a save is running. */
  fraction: number | null
  /** Over all saves of this import. */
  savedCount: number
  /** The user closed the unlock offer, so some songs wait in the list. */
  isBlockedByLimit: boolean
}

/** Each saved song leaves the list at once, so trying again never saves one twice. */
export function useBatchSave(): BatchSave {
  const { t } = useTranslation(['import', 'common'])
  const runtime = useRuntime()
  const session = useImportSession()
  const navigation = useAppNavigation()
  const { requestAllowance } = useSongAllowance()
  const [savedCount, setSavedCount] = useState(0)

  const save = useMutation({
    async mutationFn(batch: {
      candidates: Candidate[]
      folderId: string | null
      earlierCount: number
    }) {
      const count = await saveCandidates(runtime, batch.candidates, {
        requestAllowance,
        getNaming: ({ draft }) => ({
          title: draft.title || t('common:untitled'),
          artist: draft.artist,
          folderId: batch.folderId,
        }),
        onSaved(saved) {
          session.removeCandidates(saved.map(({ id }) => id))
          setSavedCount((previousCount) => previousCount + saved.length)
        },
      })
      const isComplete = count === batch.candidates.length
      if (isComplete) {
        showToast(t('batch.saved', { count: batch.earlierCount + count }))
        openTab(navigation, 'Library')
      }
      return { isComplete }
    },
    onError: (error) => showError(error, t('batch.saveFailed')),
  })

  return {
    saveSongs: (candidates, folderId) =>
      save.mutate({ candidates, folderId, earlierCount: savedCount }),
    fraction: save.isPending
      ? (savedCount - save.variables.earlierCount) /
        save.variables.candidates.length
      : null,
    savedCount,
    isBlockedByLimit: save.data?.isComplete === false,
  }
}
