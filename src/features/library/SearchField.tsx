import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { fonts, layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'

const MAX_QUERY_LENGTH = 200

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('library')
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textMuted}
        disableFullscreenUI
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={layout.maxBarFontScale}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.minTouchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}))
