import { memo, type ReactElement } from 'react'
import {
  Platform,
  StyleSheet,
  Text,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native'
import { SvgXml } from 'react-native-svg'
import {
  type Box,
  CHORD_GAP,
  INK_COLORS,
  type LyricItem,
  type Page,
  type PageItem,
  type PrintFont,
  TEXT_STYLES,
  type TextAlignment,
  type TextStyleName,
} from '@/domain/export/songbook/page'
import { fonts } from '@/theme/tokens'

export const PRINT_FONTS: Record<PrintFont, string> = {
  regular: fonts.regular,
  semiBold: fonts.semibold,
  bold: fonts.bold,
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
}

/** Widths are estimates, so text gets this many points more before it is cut. */
const TEXT_WIDTH_MARGIN = 60
const LEFT_MARGINS: Record<TextAlignment, number> = {
  left: 0,
  center: TEXT_WIDTH_MARGIN / 2,
  right: TEXT_WIDTH_MARGIN,
}

function getBoxStyle({ x, y, width, height }: Box, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  }
}

function widenTextBox(box: Box, alignment: TextAlignment): Box {
  return {
    ...box,
    x: box.x - LEFT_MARGINS[alignment],
    width: box.width + TEXT_WIDTH_MARGIN,
  }
}

interface PrintTextProps {
  text: string
  styleName: TextStyleName
  scale: number
  style?: TextStyle
}

function PrintText({
  text,
  styleName,
  scale,
  style,
}: PrintTextProps): ReactElement {
  const { font, size, lineHeight, color } = TEXT_STYLES[styleName]
  const textStyle = {
    fontFamily: PRINT_FONTS[font],
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    minHeight: lineHeight * scale,
    color,
  }
  // No-break spaces keep the row on one line, and count at its end.
  return (
    <Text allowFontScaling={false} style={[styles.text, textStyle, style]}>
      {text.replace(/ /g, '\u00A0')}
    </Text>
  )
}

function LyricRow({
  item,
  scale,
}: {
  item: LyricItem
  scale: number
}): ReactElement {
  const { cells, hasChords, isRightToLeft } = item
  const box = widenTextBox(item, isRightToLeft ? 'right' : 'left')
  const chordGap = CHORD_GAP * scale
  const chordStyle = isRightToLeft
    ? { marginLeft: chordGap }
    : { marginRight: chordGap }
  return (
    <View
      style={[
        getBoxStyle(box, scale),
        isRightToLeft ? styles.reversedRow : styles.row,
      ]}
    >
      {cells.map(({ label, text }, index) => (
        <View key={index} style={isRightToLeft && styles.reversedCell}>
          {hasChords && (
            <PrintText
              text={label}
              styleName="chord"
              scale={scale}
              style={chordStyle}
            />
          )}
          <PrintText text={text} styleName="lyric" scale={scale} />
        </View>
      ))}
    </View>
  )
}

function ItemView({
  item,
  scale,
}: {
  item: PageItem
  scale: number
}): ReactElement | null {
  switch (item.type) {
    case 'text': {
      const box = getBoxStyle(widenTextBox(item, item.alignment), scale)
      return (
        <PrintText
          text={item.text}
          styleName={item.style}
          scale={scale}
          style={{ ...box, textAlign: item.alignment }}
        />
      )
    }
    case 'lyric':
      return <LyricRow item={item} scale={scale} />
    case 'svg':
      return (
        <View style={getBoxStyle(item, scale)}>
          <SvgXml
            xml={item.svg}
            width="100%"
            height="100%"
            fontFamily={fonts.semibold}
          />
        </View>
      )
    case 'rule':
      return <View style={[getBoxStyle(item, scale), styles.rule]} />
    case 'embeddedLink':
      return null
  }
}

interface PageViewProps {
  page: Page
  /** Layout units for each point of the page. */
  scale: number
}

/** Draws a page as paper: dark on white, whatever the theme and the system's text size. */
export const PageView = memo(function PageView({
  page,
  scale,
}: PageViewProps): ReactElement {
  return (
    <View
      style={[
        styles.page,
        { width: page.width * scale, height: page.height * scale },
      ]}
    >
      {page.items.map((item, index) => (
        <ItemView key={index} item={item} scale={scale} />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  page: { overflow: 'hidden', backgroundColor: INK_COLORS.paper },
  text: { includeFontPadding: false },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  reversedCell: { alignItems: 'flex-end' },
  rule: { backgroundColor: INK_COLORS.rule },
})
