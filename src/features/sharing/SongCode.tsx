import { type ReactElement, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { getMinModuleCount, QUIET_ZONE_MODULES } from '@/domain/sharing/qrCode'
import { layout, lightColors, radii } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface SongCodeProps {
  link: string
}

const MAX_SIZE = 520

/** What a phone in landscape has room for. */
const MIN_SIZE = 200

/** The sheet's title, caption and buttons, which share the window with the code. */
const RESERVED_HEIGHT = 280

/** Dark on white in both themes, because many readers ignore an inverted code. */
export function SongCode({ link }: SongCodeProps): ReactElement {
  const { t } = useTranslation('sharing')
  const styles = useStyles()
  const window = useWindowDimensions()
  // Building the code takes a moment, so the sheet opens first.
  const shownLink = useDeferredValue<string | null>(link, null)
  const size = Math.min(
    window.width - 2 * layout.gutter,
    Math.max(window.height - RESERVED_HEIGHT, MIN_SIZE),
    MAX_SIZE,
  )
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.codeLabel')}
      style={[styles.card, { width: size, height: size }]}
    >
      {shownLink ? (
        <QRCode
          value={shownLink}
          ecl="L"
          size={size}
          quietZone={(QUIET_ZONE_MODULES * size) / getMinModuleCount(shownLink)}
          color={lightColors.text}
          backgroundColor={lightColors.background}
        />
      ) : (
        <ActivityIndicator color={lightColors.accent} />
      )}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: lightColors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}))
