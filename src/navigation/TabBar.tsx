import type { LucideIcon } from 'lucide-react-native'
import Import from 'lucide-react-native/icons/import'
import ListMusic from 'lucide-react-native/icons/list-music'
import Mic from 'lucide-react-native/icons/mic'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomBar } from '@/components/BottomBar'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { openTab, TAB_NAMES, type TabName, useAppNavigation } from './routes'

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Library: ListMusic,
  Listen: Mic,
  Import,
  Settings,
}

export function TabBar({ activeTab }: { activeTab: TabName }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const isShortWindow = useIsShortWindow()
  return (
    <BottomBar contentStyle={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => {
          const isActive = name === activeTab
          const color = isActive ? 'accent' : 'textMuted'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => !isActive && openTab(navigation, name)}
              style={isShortWindow ? styles.inlineTab : styles.tab}
            >
              <View
                style={[styles.indicator, isActive && styles.activeIndicator]}
              >
                <Icon icon={TAB_ICONS[name]} color={color} size={22} />
              </View>
              <AppText
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={layout.maxBarFontScale}
                style={!isShortWindow && styles.label}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </BottomBar>
  )
}

const useStyles = createUseStyles((colors) => ({
  bar: { paddingTop: 0, paddingHorizontal: spacing.sm },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  inlineTab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: layout.minTouchTarget,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  activeIndicator: { backgroundColor: colors.accentTint },
  label: { fontSize: 11, lineHeight: 14 },
}))
