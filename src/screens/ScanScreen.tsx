import CameraOff from 'lucide-react-native/icons/camera-off'
import ImageIcon from 'lucide-react-native/icons/image'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useOpenSystemSettings } from '@/features/settings/useOpenSystemSettings'
import { useScannerCamera } from '@/features/sharing/useScannerCamera'
import { useSongScan } from '@/features/sharing/useSongScan'
import { Viewfinder } from '@/features/sharing/Viewfinder'
import { useAppNavigation } from '@/navigation/routes'
import { useServices } from '@/runtime/hooks'
import { layout, spacing } from '@/theme/tokens'

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const navigation = useAppNavigation()
  const { codeScanner } = useServices()
  const openSystemSettings = useOpenSystemSettings()
  const camera = useScannerCamera()
  // Going back to the camera would scan the same code again at once.
  const scan = useSongScan((link) =>
    navigation.replace('ReceivedSong', { link }),
  )

  const settingsAction = {
    label: t('common:openSettings'),
    onPress: openSystemSettings,
  }

  const bottomBar = (
    <BottomBar>
      {scan.problem && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t(`scan.${scan.problem}`)}
          action={scan.problem === 'photosDenied' ? settingsAction : undefined}
        />
      )}
      <Button
        variant="secondary"
        icon={ImageIcon}
        label={t('scan.pickImage')}
        isBusy={scan.isReadingImage}
        onPress={scan.pickImage}
      />
    </BottomBar>
  )

  return (
    <Screen bottomBar={bottomBar}>
      <ScreenHeader title={t('scan.title')} onBack={navigation.goBack} />
      {camera.status === 'denied' && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('scan.cameraDenied.title')}
          message={t('scan.cameraDenied.message')}
        >
          <Button {...settingsAction} />
        </EmptyState>
      )}
      {camera.status === 'failed' && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('scan.cameraFailed.title')}
          message={t('scan.cameraFailed.message')}
        >
          <Button label={t('common:tryAgain')} onPress={camera.retryCamera} />
        </EmptyState>
      )}
      {(camera.status === 'requesting' || camera.status === 'ready') && (
        <View style={styles.camera}>
          <Viewfinder>
            {camera.status === 'ready' && (
              <codeScanner.Camera
                isActive={camera.isActive && !scan.isReadingImage}
                onCodeScanned={(text) => scan.handleCodes([text])}
                onError={camera.reportFailure}
              />
            )}
          </Viewfinder>
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.lg,
  },
})
