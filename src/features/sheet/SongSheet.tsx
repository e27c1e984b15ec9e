import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileX from 'lucide-react-native/icons/file-x'
import { type ReactElement, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { LoadingState } from '@/components/LoadingState'
import { showError } from '@/components/toast'
import { createSongSession } from '@/features/editing/songSession'
import { useRuntime } from '@/runtime/hooks'
import { OpenSong } from './OpenSong'
import type { FullScreen } from './SheetTopBar'

interface SongSheetProps {
  songId: string
  /** Called for Back, and once the user deletes the song. */
  onClose: () => void
  /** For a sheet that stands beside the library. */
  fullScreen?: FullScreen
}

/** Everything that a musician does with one song. It fills its parent, and pads the bottom inset itself. */
export function SongSheet({
  songId,
  onClose,
  fullScreen,
}: SongSheetProps): ReactElement {
  const { t } = useTranslation(['sheet', 'common'])
  const { database } = useRuntime()
  const session = useMemo(
    () => createSongSession(database, songId, showError),
    [database, songId],
  )
  const { document, status } = useStore(session.store)
  useEffect(() => session.open(), [session])

  const backButton = (
    <Button variant="secondary" label={t('common:back')} onPress={onClose} />
  )

  function renderContent(): ReactElement {
    if (document && status === 'loaded')
      return (
        <OpenSong
          key={songId}
          document={document}
          session={session}
          onClose={onClose}
          fullScreen={fullScreen}
        />
      )
    if (status === 'loading') return <LoadingState />
    if (status === 'failed') {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
        >
          <Button label={t('common:tryAgain')} onPress={session.reload} />
          {backButton}
        </EmptyState>
      )
    }
    return (
      <EmptyState
        icon={FileX}
        title={t('missing.title')}
        message={t('missing.message')}
      >
        {backButton}
      </EmptyState>
    )
  }

  return <View style={styles.sheet}>{renderContent()}</View>
}

const styles = StyleSheet.create({ sheet: { flex: 1 } })
