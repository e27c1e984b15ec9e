import { Picker } from '@react-native-picker/picker'
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { fonts, layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface WheelProps {
  label: string
  options: string[]
  selectedIndex: number
  isDisabled?: boolean
  onChange: (index: number) => void
}

const HAS_NATIVE_WHEEL = Platform.OS === 'ios'
const WHEEL_HEIGHT = 116

/**
 * iOS has a wheel of its own. Elsewhere the system's picker is a list that opens
 * on a tap, so it stands between the previous and the next option.
 */
export function Wheel({
  label,
  options,
  selectedIndex,
  isDisabled = false,
  onChange,
}: WheelProps): ReactElement {
  const styles = useStyles()
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={options[selectedIndex]}
      onValueChange={(_option, index) =>
        index !== selectedIndex && onChange(index)
      }
      itemStyle={styles.wheelItem}
      style={HAS_NATIVE_WHEEL ? styles.wheel : styles.list}
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option} value={option} />
      ))}
    </Picker>
  )

  function renderNeighbor(step: -1 | 1): ReactElement {
    const option: string | undefined = options[selectedIndex + step]
    const style = [styles.row, step < 0 ? styles.previous : styles.next]
    if (option === undefined || isDisabled) return <View style={style} />
    return (
      <Touchable
        aria-label={`${label} ${option}`}
        onPress={() => onChange(selectedIndex + step)}
        style={style}
      >
        <AppText
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={layout.maxBarFontScale}
        >
          {option}
        </AppText>
      </Touchable>
    )
  }

  return (
    <View style={[styles.column, isDisabled && styles.disabled]}>
      <AppText
        aria-hidden
        variant="label"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={layout.maxBarFontScale}
      >
        {label}
      </AppText>
      {HAS_NATIVE_WHEEL ? (
        picker
      ) : (
        <>
          {renderNeighbor(-1)}
          <View style={[styles.row, styles.selected]}>
            <AppText
              aria-hidden
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={layout.maxBarFontScale}
            >
              {options[selectedIndex]}
            </AppText>
            <Icon icon={ChevronsUpDown} color="accent" size={14} />
            {picker}
          </View>
          {renderNeighbor(1)}
        </>
      )}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  column: { flex: 1 },
  disabled: { opacity: 0.4 },
  wheel: { height: WHEEL_HEIGHT, overflow: 'hidden' },
  wheelItem: {
    height: WHEEL_HEIGHT,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: layout.minTouchTarget,
  },
  previous: { marginTop: -spacing.md, paddingTop: spacing.md },
  next: { marginBottom: -spacing.sm, paddingBottom: spacing.md },
  selected: { borderRadius: radii.control, backgroundColor: colors.accentTint },
  // Android's own label would not fit the column. TalkBack skips a view that is fully transparent.
  list: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
}))
