import type { ReactElement } from 'react'
import { View } from 'react-native'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string
  values: readonly Value[]
  selectedValue: Value
  getLabel: (value: Value) => string
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="control"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={layout.maxBarFontScale}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.minTouchTarget,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selectedSegment: {
    backgroundColor: colors.controlThumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}))
