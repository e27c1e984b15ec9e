import type { TFunction } from 'i18next'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import Pause from 'lucide-react-native/icons/pause'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import prettyBytes from 'pretty-bytes'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import {
  getRequiredFreeByteCount,
  type ModelState,
} from '@/domain/lyricsModel/modelState'
import { layout, spacing } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { useModelManager } from './LyricsModelProvider'
import { RemoveModelDialog } from './RemoveModelDialog'

function formatSize(byteCount: number): string {
  return prettyBytes(byteCount, { nonBreakingSpace: true })
}

/** Why the model is in this state and what to do next, where the status does not say. */
function getAdvice(
  t: TFunction<'lyricsModel'>,
  state: ModelState,
): string | null {
  if (state.status === 'notDownloaded') return t('advice.notDownloaded')
  if (!('reason' in state) || state.reason === 'user') return null
  const required = formatSize(
    getRequiredFreeByteCount(state.bytesDone, state.bytesTotal),
  )
  return t(`advice.${state.reason}`, { required })
}

interface ModelActionsProps {
  state: ModelState
  onRequestRemoval: () => void
}

function ModelActions({
  state,
  onRequestRemoval,
}: ModelActionsProps): ReactElement | null {
  const { t } = useTranslation('lyricsModel')
  const colors = useColors()
  const { requestDownload, pauseDownload } = useModelManager()
  const renderButton = (
    icon: typeof Download,
    label: string,
    onPress: () => void,
  ) => (
    <IconButton
      icon={icon}
      label={label}
      variant="secondary"
      onPress={onPress}
    />
  )
  const renderRemoveButton = (label: string) => (
    <IconButton icon={Trash} label={label} onPress={onRequestRemoval} />
  )

  switch (state.status) {
    case 'notSupported':
      return null
    case 'checking':
    case 'verifying':
      return (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={styles.spinner}
        />
      )
    case 'notDownloaded':
      return renderButton(Download, t('actions.download'), requestDownload)
    case 'downloading':
      return renderButton(Pause, t('actions.pause'), pauseDownload)
    case 'ready':
      return renderRemoveButton(t('actions.remove'))
    case 'paused':
      return (
        <View style={styles.actions}>
          {renderRemoveButton(t('actions.cancel'))}
          {state.reason === 'user' &&
            renderButton(Download, t('actions.resume'), requestDownload)}
        </View>
      )
    case 'failed':
      return (
        <View style={styles.actions}>
          {state.bytesDone > 0 && renderRemoveButton(t('actions.cancel'))}
          {renderButton(RotateCw, t('actions.retry'), requestDownload)}
        </View>
      )
  }
}

/** The on-device model's status and actions, as one row of a settings card. */
export function LyricsModelRow(): ReactElement {
  const { t } = useTranslation('lyricsModel')
  const { store, removeModel } = useModelManager()
  const state = useStore(store)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const { status, bytesDone, bytesTotal } = state
  const advice = getAdvice(t, state)
  const hasProgress =
    status === 'downloading' || (bytesDone > 0 && status !== 'ready')

  return (
    <View>
      <ListRow
        title={t('title')}
        subtitle={t(`status.${status}`, {
          done: formatSize(bytesDone),
          total: formatSize(bytesTotal),
        })}
        icon={status === 'ready' ? CircleCheck : undefined}
        iconColor="success"
        trailing={
          <ModelActions
            state={state}
            onRequestRemoval={
              bytesDone > 0 ? () => setIsConfirmingRemoval(true) : removeModel
            }
          />
        }
      />
      {hasProgress && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('progressLabel')}
            fraction={bytesDone / bytesTotal}
            color={
              status === 'failed'
                ? 'danger'
                : status === 'paused'
                  ? 'textMuted'
                  : 'accent'
            }
          />
        </View>
      )}
      {advice && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={status === 'failed' ? 'danger' : 'textMuted'}
          style={styles.advice}
        >
          {advice}
        </AppText>
      )}
      {isConfirmingRemoval && (
        <RemoveModelDialog
          state={state}
          onRemove={removeModel}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs },
  spinner: { width: layout.minTouchTarget },
  advice: { paddingBottom: spacing.md },
  progress: { paddingTop: spacing.xs, paddingBottom: spacing.md },
})
