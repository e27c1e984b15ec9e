import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Dialog } from '@/components/Dialog'
import { Notice } from '@/components/Notice'
import { showError } from '@/components/toast'
import type { Song } from '@/domain/sheet/model'
import { useRecording, useRuntime } from '@/runtime/hooks'
import { useLyricsQueue } from './LyricsProvider'
import { useConsentAnswer } from './useConsentAnswer'
import { useLyricsActivity } from './useLyricsActivity'

/** Says why a song has no lyrics yet, and what the user can do about it. */
export function LyricsStatusNotice({
  song,
}: {
  song: Song
}): ReactElement | null {
  const { t } = useTranslation(['lyrics', 'common'])
  const queue = useLyricsQueue()
  const activity = useLyricsActivity()
  const { data: recording } = useRecording(song.id)
  const isWaiting =
    song.lyricsStatus === 'pending' || song.lyricsStatus === 'failed'

  if (!isWaiting || recording === undefined) return null
  if (recording === null)
    return (
      <Notice
        icon={Smartphone}
        tone="neutral"
        message={t('notice.otherDevice')}
      />
    )
  if (song.lyricsStatus === 'failed') {
    const action = {
      label: t('notice.retry'),
      onPress: () => void queue.retryFailedSong(recording).catch(showError),
    }
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={t('notice.failed')}
        action={action}
      />
    )
  }
  switch (activity) {
    case 'recognizing':
      return <ProgressNotice songId={song.id} />
    case 'needsConsent':
      return <ConsentNotice />
    case 'offline':
      return (
        <Notice icon={CloudOff} tone="warning" message={t('notice.offline')} />
      )
    case 'serverFailed':
    case 'deviceFailed': {
      const action = { label: t('notice.tryNow'), onPress: queue.retryNow }
      return (
        <Notice
          icon={Clock}
          tone="warning"
          message={t(`notice.${activity}`)}
          action={action}
        />
      )
    }
  }
}

function ProgressNotice({ songId }: { songId: string }): ReactElement {
  const { t } = useTranslation('lyrics')
  const isEditing = useStore(
    useRuntime().editorLock,
    (lock) => lock.songId === songId,
  )
  const percent = useStore(useLyricsQueue().store, ({ progress }) =>
    progress?.songId === songId ? Math.round(100 * progress.fraction) : 0,
  )
  const progressText =
    percent > 0 ? t('notice.progress', { percent }) : t('notice.recognizing')
  return (
    <Notice
      icon={MicVocal}
      message={isEditing ? t('notice.editing') : progressText}
    />
  )
}

function ConsentNotice(): ReactElement {
  const { t } = useTranslation(['lyrics', 'common'])
  const answerConsent = useConsentAnswer()
  const [isAsking, setIsAsking] = useState(false)
  const closeQuestion = (): void => setIsAsking(false)
  return (
    <>
      <Notice
        icon={MicVocal}
        message={t('notice.needsConsent')}
        action={{
          label: t('notice.addLyrics'),
          onPress: () => setIsAsking(true),
        }}
      />
      {isAsking && (
        <Dialog
          icon={MicVocal}
          title={t('consent.title')}
          message={t('consent.message')}
          onClose={closeQuestion}
          actions={[
            {
              label: t('common:cancel'),
              variant: 'secondary',
              onPress: closeQuestion,
            },
            { label: t('consent.allow'), onPress: () => answerConsent(true) },
          ]}
        />
      )}
    </>
  )
}
