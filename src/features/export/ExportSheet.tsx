import Share from 'lucide-react-native/icons/share'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import {
  EXPORT_FORMATS,
  type ExportFormat,
  getPaperSize,
} from '@/domain/export/options'
import { INSTRUMENTS } from '@/domain/music/instrument'
import type { SongDocument } from '@/domain/sheet/model'
import { useServices, useSetting } from '@/runtime/hooks'
import { isStorageFullError } from '@/services/storageFull'
import { createExportContent } from './exportContent'
import { ExportPreview } from './ExportPreview'
import { useSongExport } from './useSongExport'

interface ExportSheetProps {
  document: SongDocument
  onClose: () => void
}

export function ExportSheet({
  document,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const { config, deviceInfo } = useServices()
  const defaultMode = useSetting('defaultInstrument')
  const isLeftHanded = useSetting('isLeftHanded')
  const diagramMode = document.song.diagramMode ?? defaultMode
  // A sheet with its diagrams off can still export them.
  const instrument =
    INSTRUMENTS.find((name) => name === diagramMode) ??
    INSTRUMENTS.find((name) => name === defaultMode) ??
    'guitar'

  const [format, setFormat] = useState<ExportFormat>('pdf')
  const [hasLyrics, setHasLyrics] = useState(true)
  const [hasDiagrams, setHasDiagrams] = useState(diagramMode !== 'off')
  const { mutation, offscreenPage } = useSongExport(document.song.title)

  const content = useMemo(
    () =>
      createExportContent(document, {
        format,
        hasLyrics,
        diagrams: hasDiagrams ? { instrument, isLeftHanded } : null,
        paper: getPaperSize(deviceInfo.regionCode),
        shareBaseUrl: config.shareBaseUrl,
      }),
    [
      document,
      format,
      hasLyrics,
      hasDiagrams,
      instrument,
      isLeftHanded,
      deviceInfo,
      config,
    ],
  )

  const hasFailed = mutation.isError && mutation.variables === content
  const footer = (
    <>
      {hasFailed && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          message={t(
            isStorageFullError(mutation.error)
              ? 'common:errors.storageFull'
              : 'failed',
          )}
        />
      )}
      <Button
        icon={Share}
        label={t(mutation.isPending ? 'working' : `actions.${format}`)}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(content)}
      />
    </>
  )

  return (
    <>
      <BottomSheet title={t('title')} onClose={onClose} footer={footer}>
        <SegmentedControl
          label={t('format')}
          values={EXPORT_FORMATS}
          selectedValue={format}
          getLabel={(value) => t(`formats.${value}`)}
          onChange={setFormat}
        />
        <ExportPreview content={content} isCompact={hasFailed} />
        <View>
          <SwitchRow
            title={t('lyrics')}
            isOn={hasLyrics}
            onChange={setHasLyrics}
          />
          <SwitchRow
            title={t('diagrams')}
            isOn={hasDiagrams}
            onChange={setHasDiagrams}
          />
        </View>
      </BottomSheet>
      {offscreenPage}
    </>
  )
}
