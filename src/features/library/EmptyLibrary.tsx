import Import from 'lucide-react-native/icons/import'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { openTab, useAppNavigation } from '@/navigation/routes'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

/** Below this window height the buttons need the illustration's room. */
const MIN_ILLUSTRATED_HEIGHT = 640

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const navigation = useAppNavigation()
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT
  return (
    <EmptyState
      illustration={isIllustrated && <SheetIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button
        icon={Mic}
        label={t('common:tabs.Listen')}
        onPress={() => openTab(navigation, 'Listen')}
      />
      <Button
        icon={Import}
        variant="secondary"
        label={t('common:tabs.Import')}
        onPress={() => openTab(navigation, 'Import')}
      />
    </EmptyState>
  )
}

function SheetIllustration(): ReactElement {
  const { t } = useTranslation('library')
  const styles = useStyles()
  const renderPhrase = (chord: string, words: string): ReactElement => (
    <View>
      <AppText variant="chord" color="accent" allowFontScaling={false}>
        {chord}
      </AppText>
      <AppText variant="lyric" allowFontScaling={false}>
        {words}
      </AppText>
    </View>
  )
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.backPage} />
      <View style={styles.frontPage}>
        <View style={styles.line}>
          {renderPhrase('G', t('empty.sample.first'))}
          {renderPhrase('C', t('empty.sample.second'))}
        </View>
        <View style={styles.line}>
          {renderPhrase('Em', t('empty.sample.third'))}
          {renderPhrase('D', t('empty.sample.fourth'))}
        </View>
      </View>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  illustration: { width: 250, marginVertical: spacing.md },
  backPage: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
    transform: [{ rotate: '4deg' }],
  },
  frontPage: {
    gap: 10,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
    transform: [{ rotate: '-3deg' }],
  },
  line: { flexDirection: 'row', gap: 5 },
}))
