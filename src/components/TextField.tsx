import { type ReactElement, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { fonts, layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'
import { AppText } from './AppText'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string
  error?: string | null
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: layout.buttonHeight,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}))
