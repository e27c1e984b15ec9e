import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileDown from 'lucide-react-native/icons/file-down'
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close'
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { layout, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { Panel } from './SheetPanel'

/** Whether the sheet hides the library beside it, on a tablet. */
export interface FullScreen {
  isOn: boolean
  onToggle: () => void
}

interface SheetTopBarProps {
  title: string
  scrollOffset: SharedValue<number>
  isEditMode: boolean
  onToggleEditMode: () => void
  onOpenPanel: (panel: Panel) => void
  onUndo?: () => void
  onBack: () => void
  fullScreen?: FullScreen
}

/** The bar's title fades in over these offsets, as the sheet's own scrolls away. */
const TITLE_FADE_OFFSETS = [20, 44]

export function SheetTopBar({
  title,
  scrollOffset,
  isEditMode,
  onToggleEditMode,
  onOpenPanel,
  onUndo,
  onBack,
  fullScreen,
}: SheetTopBarProps): ReactElement {
  const { t } = useTranslation(['sheet', 'editing', 'common'])
  const styles = useStyles()
  const titleFade = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      TITLE_FADE_OFFSETS,
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }))
  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={t('common:back')}
          onPress={onBack}
        />
        {fullScreen && (
          <IconButton
            icon={fullScreen.isOn ? PanelLeftOpen : PanelLeftClose}
            label={t(
              fullScreen.isOn ? 'actions.showLibrary' : 'actions.hideLibrary',
            )}
            onPress={fullScreen.onToggle}
          />
        )}
        <Animated.View aria-hidden style={[styles.title, titleFade]}>
          <AppText
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            {title}
          </AppText>
        </Animated.View>
        {onUndo && (
          <IconButton
            variant="link"
            icon={Undo2}
            label={t('editing:undo')}
            onPress={onUndo}
          />
        )}
        <IconButton
          variant={isEditMode ? 'secondary' : 'plain'}
          icon={Pencil}
          label={t('actions.edit')}
          aria-selected={isEditMode}
          onPress={onToggleEditMode}
        />
        <IconButton
          icon={Share2}
          label={t('actions.share')}
          onPress={() => onOpenPanel('share')}
        />
        <IconButton
          icon={FileDown}
          label={t('actions.export')}
          onPress={() => onOpenPanel('export')}
        />
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          onPress={() => onOpenPanel('menu')}
        />
      </View>
      <Animated.View style={[styles.rule, titleFade]} />
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.xs },
}))
