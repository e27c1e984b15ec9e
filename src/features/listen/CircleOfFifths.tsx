import { memo, type ReactElement, type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Path, Text } from 'react-native-svg'
import { toTypographicSymbol } from '@/domain/music/pitch'
import {
  CIRCLE_SECTORS,
  type CircleSector,
  findChordSector,
  getSectorLabel,
  isSectorInKey,
} from '@/domain/transcription/circleOfFifths'
import { type ColorName, fonts, TRANSITION_MS } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'
import { getSectorCenter, getSectorPath, VIEW_BOX } from './circleGeometry'

interface CircleOfFifthsProps {
  /** What a screen reader says. */
  label: string
  chord?: string | null
  /** Their sectors stay mounted, so that each can fade out. */
  recentChords?: string[]
  keyName?: string | null
  /** SVG content for the middle, drawn around the origin. */
  children: ReactNode
}

const SECTOR_STYLES = {
  plain: { fill: 'surface', text: 'textMuted', fontFamily: fonts.medium },
  inKey: { fill: 'accentTint', text: 'accent', fontFamily: fonts.semibold },
  live: { fill: 'accent', text: 'onAccent', fontFamily: fonts.bold },
} satisfies Record<
  string,
  { fill: ColorName; text: ColorName; fontFamily: string }
>

/** Where the middle of a capital letter lies above the baseline, in ems. */
const CAPITAL_MIDDLE = 0.36
const LIVE_SCALE = 1.03

/** Majors outside and their relative minors inside. It fills its parent, and stays round. */
export function CircleOfFifths({
  label,
  chord,
  recentChords = [],
  keyName = null,
  children,
}: CircleOfFifthsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
    >
      <Rings keyName={keyName} />
      {[...new Set(recentChords)].map((symbol) => (
        <Highlight key={symbol} symbol={symbol} isLive={symbol === chord} />
      ))}
      <Layer>{children}</Layer>
    </View>
  )
}

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  )
}

const Rings = memo(function Rings({
  keyName,
}: {
  keyName: string | null
}): ReactElement {
  return (
    <Layer>
      {CIRCLE_SECTORS.map((sector) => (
        <Sector
          key={getSectorLabel(sector)}
          sector={sector}
          variant={isSectorInKey(sector, keyName) ? 'inKey' : 'plain'}
        />
      ))}
    </Layer>
  )
})

function Highlight({
  symbol,
  isLive,
}: {
  symbol: string
  isLive: boolean
}): ReactElement {
  const sector = findChordSector(symbol)
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(
      withTiming(isLive ? 1 : 0, {
        duration: isLive ? TRANSITION_MS : 2 * TRANSITION_MS,
      }),
    )
  }, [progress, isLive])
  const appearance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 1 + (LIVE_SCALE - 1) * progress.get() }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, appearance]}>
      <Layer>{sector && <Sector sector={sector} variant="live" />}</Layer>
    </Animated.View>
  )
}

function Sector({
  sector,
  variant,
}: {
  sector: CircleSector
  variant: keyof typeof SECTOR_STYLES
}): ReactElement {
  const colors = useColors()
  const { fill, text, fontFamily } = SECTOR_STYLES[variant]
  return (
    <>
      <Path
        d={getSectorPath(sector)}
        fill={colors[fill]}
        stroke={colors.background}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <CircleText
        {...getSectorCenter(sector)}
        color={text}
        fontFamily={fontFamily}
        fontSize={sector.isMinor ? 13 : 17}
      >
        {toTypographicSymbol(getSectorLabel(sector))}
      </CircleText>
    </>
  )
}

interface CircleTextProps {
  x?: number
  y: number
  color: ColorName
  fontFamily: string
  fontSize: number
  children: string
}

/** Text centered on a point. It scales with the circle. */
export function CircleText({
  x = 0,
  y,
  color,
  fontSize,
  ...textProps
}: CircleTextProps): ReactElement {
  const fill = useColors()[color]
  return (
    <Text
      x={x}
      y={y + CAPITAL_MIDDLE * fontSize}
      fill={fill}
      fontSize={fontSize}
      textAnchor="middle"
      {...textProps}
    />
  )
}
