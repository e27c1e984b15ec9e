import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import Unlink from 'lucide-react-native/icons/unlink'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { decodeSongLink } from '@/domain/sharing/songLink'
import { ReceivedSong } from '@/features/sharing/ReceivedSong'
import {
  openSavedSong,
  type ScreenProps,
  useAppNavigation,
} from '@/navigation/routes'

export function ReceivedSongScreen({
  route,
}: ScreenProps<'ReceivedSong'>): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const navigation = useAppNavigation()
  const { link } = route.params
  const result = useMemo(() => decodeSongLink(link), [link])
  const header = (
    <ScreenHeader title={t('received.title')} onBack={navigation.goBack} />
  )

  if (result.status === 'decoded') {
    return (
      <ReceivedSong
        key={link}
        draft={result.draft}
        header={header}
        onOpenSong={(songId) => openSavedSong(navigation, songId)}
      />
    )
  }
  const isUnreadable = result.status === 'unreadable'
  return (
    <Screen>
      {header}
      <EmptyState
        icon={isUnreadable ? Unlink : CircleArrowUp}
        tone={isUnreadable ? 'warning' : 'accent'}
        title={t(`received.${result.status}.title`)}
        message={t(`received.${result.status}.message`)}
      >
        {isUnreadable && (
          <Button
            icon={ScanQrCode}
            label={t('received.scanCode')}
            onPress={() => navigation.replace('Scan')}
          />
        )}
        <Button
          variant="secondary"
          label={t('common:close')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  )
}
