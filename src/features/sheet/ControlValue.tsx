import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'

interface ControlValueProps {
  value: string
  caption?: string
  /** The value differs from its default. */
  isActive?: boolean
}

/** Two lines of text must fit a control of fixed height. */
const MAX_FONT_SCALE = 1.2

/** A number over its name, inside a toolbar control. */
export function ControlValue({
  value,
  caption,
  isActive,
}: ControlValueProps): ReactElement {
  return (
    <View accessible style={styles.column}>
      <AppText
        weight="bold"
        color={isActive ? 'accent' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
      </AppText>
      {caption ? (
        <AppText
          weight="medium"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  caption: { fontSize: 11, lineHeight: 14 },
})
