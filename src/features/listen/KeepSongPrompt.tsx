import AudioLines from 'lucide-react-native/icons/audio-lines'
import Info from 'lucide-react-native/icons/info'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Notice } from '@/components/Notice'
import { showError } from '@/components/toast'
import { formatDuration } from '@/domain/sheet/duration'
import type { Song } from '@/domain/sheet/model'
import { openSavedSong, useAppNavigation } from '@/navigation/routes'
import { useRuntime } from '@/runtime/hooks'
import { type SongNaming, TitlePrompt } from '../library/TitlePrompt'
import type { StopReason } from './capture'
import { DiscardDialog } from './DiscardDialog'
import { discardRecordedSong, keepRecordedSong } from './recordedSongs'

interface KeepSongPromptProps {
  /** Saved already, and unconfirmed. */
  song: Song
  suggestedTitle?: string
  stopReason?: StopReason
  onDone: () => void
}

/** Names a recorded song and opens it. Every way out keeps the song, except a confirmed Discard. */
export function KeepSongPrompt({
  song,
  suggestedTitle,
  stopReason = 'user',
  onDone,
}: KeepSongPromptProps): ReactElement {
  const { t } = useTranslation('listen')
  const runtime = useRuntime()
  const navigation = useAppNavigation()
  const [isAskingAboutNoChords, setIsAskingAboutNoChords] = useState(
    song.key === null,
  )
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const duration = formatDuration(song.durationSec ?? 0)
  const stopNotice = stopReason !== 'user' && (
    <Notice
      icon={Info}
      tone={stopReason === 'limit' ? 'accent' : 'warning'}
      message={t(`stopped.${stopReason}`, { duration })}
    />
  )

  async function keepSong(naming: SongNaming): Promise<void> {
    await keepRecordedSong(runtime, song, naming)
    openSavedSong(navigation, song.id)
    onDone()
  }

  /** After a failure the song stays unconfirmed, and the Library offers it again. */
  function leaveAfterError(error: unknown): void {
    showError(error)
    onDone()
  }

  const discardSong = (): void =>
    void discardRecordedSong(runtime, song).then(onDone, leaveAfterError)

  if (isAskingAboutNoChords) {
    const continueToTitle = (): void => setIsAskingAboutNoChords(false)
    return (
      <Dialog
        icon={AudioLines}
        title={t('noChords.title')}
        message={t(
          song.source === 'file' ? 'noChords.fileMessage' : 'noChords.message',
          { duration },
        )}
        onClose={continueToTitle}
        actions={[
          {
            label: t('discard.confirm'),
            variant: 'dangerSecondary',
            onPress: discardSong,
          },
          { label: t('discard.keep'), onPress: continueToTitle },
        ]}
      >
        {stopNotice}
      </Dialog>
    )
  }
  return (
    <>
      <TitlePrompt
        initialNaming={{
          title: suggestedTitle || song.title,
          artist: song.artist,
          folderId: song.folderId,
        }}
        onSave={keepSong}
        onClose={(naming) => void keepSong(naming).catch(leaveAfterError)}
        secondaryButton={
          <Button
            label={t('discard.confirm')}
            variant="dangerSecondary"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        }
      >
        {stopNotice}
      </TitlePrompt>
      {isConfirmingDiscard && (
        <DiscardDialog
          keepLabel={t('discard.keep')}
          onDiscard={discardSong}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  )
}
