import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { layout, spacing } from '@/theme/tokens'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

interface ScreenHeaderProps {
  title: string
  /** A pushed screen has a back button and a smaller title than a tab. */
  onBack?: () => void
  /** Controls at the trailing edge. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[styles.header, onBack && styles.pushedHeader]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'title' : 'screenTitle'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 60,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  pushedHeader: { gap: 0, paddingLeft: spacing.sm },
  title: { flex: 1 },
})
