import Camera from 'lucide-react-native/icons/camera'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import Share from 'lucide-react-native/icons/share'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScrollContent } from '@/components/ScrollContent'
import { showError, showToast } from '@/components/toast'
import { preloadEncodingModel } from '@/domain/import/text/decodeText'
import {
  AccessDeniedDialog,
  type DeniedSource,
} from '@/features/import/AccessDeniedDialog'
import { Hint } from '@/features/import/Hint'
import { SourceTile } from '@/features/import/SourceTile'
import { useOpenItems } from '@/features/import/useImportSession'
import { useSongAllowance } from '@/features/unlock/useSongAllowance'
import type { ScreenProps } from '@/navigation/routes'
import { TabBar } from '@/navigation/TabBar'
import { useServices } from '@/runtime/hooks'
import type { PickResult } from '@/services/import/sheetPicker'
import { spacing } from '@/theme/tokens'

const MAX_IMAGE_COUNT = 30

const SOURCES = [
  { name: 'camera', icon: Camera },
  { name: 'photos', icon: ImageIcon },
  { name: 'paste', icon: ClipboardPaste },
  { name: 'files', icon: FileText },
] as const

type SourceName = (typeof SOURCES)[number]['name']

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation('import')
  const { sheetPicker } = useServices()
  const { requestAllowance } = useSongAllowance()
  const openItems = useOpenItems()
  const [deniedSource, setDeniedSource] = useState<DeniedSource | null>(null)
  const isOpening = useRef(false)

  function pickFiles(): Promise<PickResult> {
    const result = sheetPicker.pickFiles()
    // The system's picker runs without JavaScript, so nobody waits for this. A failure recurs, and is shown, when a file is read.
    preloadEncodingModel().catch(console.warn)
    return result
  }

  async function openSource(name: SourceName): Promise<void> {
    if ((await requestAllowance()) === 0) return
    if (name === 'paste') return navigation.navigate('ImportPaste')
    const result = await {
      camera: sheetPicker.takePhoto,
      photos: () => sheetPicker.pickImages(MAX_IMAGE_COUNT),
      files: pickFiles,
    }[name]()
    if (result.status === 'picked') openItems(result.items)
    if (result.status === 'denied')
      setDeniedSource(name === 'camera' ? 'camera' : 'photos')
    if (result.status === 'unavailable') showToast(t('sources.noCamera'))
  }

  function handlePress(name: SourceName): void {
    // The system's pickers fail when a second one opens over the first.
    if (isOpening.current) return
    isOpening.current = true
    openSource(name)
      .catch((error) => showError(error, t('sources.openFailed')))
      .finally(() => (isOpening.current = false))
  }

  return (
    <Screen bottomBar={<TabBar activeTab="Import" />}>
      <ScreenHeader title={t('heading')} />
      <ScrollContent>
        <AppText color="textMuted" style={styles.introduction}>
          {t('sources.introduction')}
        </AppText>
        <View style={styles.tiles}>
          {SOURCES.map(({ name, icon }) => (
            <SourceTile
              key={name}
              icon={icon}
              title={t(`sources.${name}.title`)}
              description={t(`sources.${name}.description`)}
              onPress={() => handlePress(name)}
            />
          ))}
          <SourceTile
            isWide
            icon={ScanQrCode}
            title={t('sources.scan.title')}
            description={t('sources.scan.description')}
            onPress={() => navigation.navigate('Scan')}
          />
        </View>
        <View style={styles.hints}>
          <Hint icon={Share} text={t('sources.shareHint')} />
          <Hint icon={CloudOff} text={t('sources.offlineHint')} />
        </View>
      </ScrollContent>
      {deniedSource && (
        <AccessDeniedDialog
          source={deniedSource}
          onClose={() => setDeniedSource(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { marginTop: -spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  hints: { gap: spacing.md },
})
