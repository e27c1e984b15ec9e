import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { listPendingRecordings } from '@/database/lyricsJobs'
import type { Song } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'
import { useLyricsActivity } from './useLyricsActivity'

/** Returns the function that words a library row's lyrics status, or gives null when there is none to show. */
export function useLyricsStatusText(): (
  song: Pick<Song, 'id' | 'lyricsStatus'>,
) => string | null {
  const { t } = useTranslation('lyrics')
  const { database } = useRuntime()
  const activity = useLyricsActivity()
  const { data: recordings } = useQuery({
    queryKey: [...queryKeys.library, 'pendingRecordings'],
    queryFn: () => database.read(listPendingRecordings),
  })
  return useCallback(
    ({ id, lyricsStatus }) => {
      if (lyricsStatus === 'failed') return t('row.failed')
      if (lyricsStatus !== 'pending' || !recordings) return null
      return t(
        `row.${recordings.some(({ songId }) => songId === id) ? activity : 'otherDevice'}`,
      )
    },
    [t, activity, recordings],
  )
}
