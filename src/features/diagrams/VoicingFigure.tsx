import type { ReactElement } from 'react'
import Svg, { Path, Text } from 'react-native-svg'
import { type DrawingPalette, KEYBOARD_COLORS } from '@/domain/diagrams/drawing'
import { drawVoicing, getViewBox } from '@/domain/diagrams/layout'
import type { Voicing } from '@/domain/music/voicings/voicings'
import { useSetting } from '@/runtime/hooks'
import { fonts } from '@/theme/tokens'
import { useColors } from '@/theme/useTheme'

interface VoicingFigureProps {
  symbol: string
  voicing: Voicing
  width: number
  isDetailed?: boolean
}

/** The drawing alone. Its parent names it for screen readers. */
export function VoicingFigure({
  symbol,
  voicing,
  width,
  isDetailed = false,
}: VoicingFigureProps): ReactElement {
  const colors = useColors()
  const isLeftHanded = useSetting('isLeftHanded')
  const drawing = drawVoicing(symbol, voicing, { isLeftHanded, isDetailed })
  const palette: DrawingPalette = {
    ink: colors.text,
    onInk: colors.background,
    grid: colors.textMuted,
    ...KEYBOARD_COLORS,
  }
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * drawing.height) / drawing.width}
      viewBox={getViewBox(drawing)}
    >
      {drawing.paths.map(({ data, fill, stroke, strokeWidth }, index) => (
        <Path
          key={index}
          d={data}
          fill={fill ? palette[fill] : 'none'}
          stroke={stroke && palette[stroke]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      {drawing.labels.map(({ text, x, y, fontSize, color }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          fill={palette[color]}
          fontFamily={fonts.semibold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </Svg>
  )
}
