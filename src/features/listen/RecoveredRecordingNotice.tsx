import { useQuery } from '@tanstack/react-query'
import History from 'lucide-react-native/icons/history'
import { type ReactElement, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { listUnconfirmedSongs } from '@/database/unconfirmedSongs'
import { formatDuration } from '@/domain/sheet/duration'
import type { Song } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'
import { KeepSongPrompt } from './KeepSongPrompt'
import { useIsListening } from './useIsListening'
import { IsRecoveringContext } from './useRecovery'

/** Offers a song that was saved without the user having kept or discarded it. */
export function RecoveredRecordingNotice(): ReactElement | null {
  const { t } = useTranslation('listen')
  const { database } = useRuntime()
  const isListening = useIsListening()
  const isRecovering = useContext(IsRecoveringContext)
  const [reviewedSong, setReviewedSong] = useState<Song | null>(null)
  const { data: [song] = [] } = useQuery({
    queryKey: [...queryKeys.library, 'unconfirmedSongs'],
    queryFn: () => database.read(listUnconfirmedSongs),
  })

  return (
    <>
      {!song && isRecovering && (
        <Notice icon={History} message={t('recovered.working')} />
      )}
      {song && !isListening && (
        <Notice
          icon={History}
          message={t('recovered.message', {
            duration: formatDuration(song.durationSec ?? 0),
          })}
          action={{
            label: t('recovered.review'),
            onPress: () => setReviewedSong(song),
          }}
        />
      )}
      {reviewedSong && (
        <KeepSongPrompt
          song={reviewedSong}
          onDone={() => setReviewedSong(null)}
        />
      )}
    </>
  )
}
