import { type ReactElement, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { fonts, layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles, useColors } from '@/theme/useTheme'
import { AppText } from './AppText'
import { useAnnouncement } from './useAnnouncement'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string
  error?: string | null
  ref?: Ref<TextInput>
}

/**
 * The typed text, until `value` changes. Within an overlay `value` arrives one
 * render late, and React Native would meanwhile write the old text back to the
 * native field, which moves the caret and ends an IME composition.
 */
function useTypedText(
  value: string | undefined,
): [string | undefined, (text: string) => void] {
  const [text, setText] = useState(value)
  const [previousValue, setPreviousValue] = useState(value)
  if (value !== previousValue) {
    setPreviousValue(value)
    setText(value)
  }
  return [text, setText]
}

export function TextField({
  label,
  error,
  value,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const [text, setText] = useTypedText(value)
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        disableFullscreenUI
        {...inputProps}
        value={text}
        onChangeText={(typedText) => {
          setText(typedText)
          onChangeText?.(typedText)
        }}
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
