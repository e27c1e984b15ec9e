import { Platform, StyleSheet, type TextStyle } from 'react-native'
import {
  type Colors,
  fonts,
  layout,
  radii,
  spacing,
  typography,
} from '@/theme/tokens'

export const DEFAULT_TEXT_SIZE = typography.lyric.fontSize

export type LineStyles = ReturnType<typeof createLineStyles>

const CHORD_PADDING = 5
/** Lyrics may run this far into the gutter, which spares many lines a wrap. */
const LINE_OVERHANG = 8
/** With the narrowest chord, this makes a target of full width. */
const CHORD_TARGET_OVERHANG = 24

/** The styles of a sheet's lines at one text size. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- LineStyles is inferred from the result
export function createLineStyles(colors: Colors, textSize: number) {
  const scale = textSize / DEFAULT_TEXT_SIZE
  const scaleType = (
    type: TextStyle & { fontSize: number; lineHeight: number },
  ) => ({
    ...type,
    fontSize: Math.round(type.fontSize * scale),
    lineHeight: Math.round(type.lineHeight * scale),
    includeFontPadding: false,
  })
  const chordType = scaleType(typography.chord)
  const targetPadding = Math.max(
    0,
    (layout.minTouchTarget - chordType.lineHeight) / 2,
  )
  const wrapIndent = spacing.lg * scale

  return StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      rowGap: 2,
      paddingVertical: 5 * scale,
    },
    // The whole line is indented, and `outdent` pulls its first row back, so
    // that a wrapped row cannot be taken for a new line.
    lyricLine: { paddingLeft: wrapIndent, marginRight: -LINE_OVERHANG },
    reversedLyricLine: {
      flexDirection: 'row-reverse',
      paddingRight: wrapIndent,
      marginLeft: -LINE_OVERHANG,
    },
    outdent: { marginHorizontal: -wrapIndent / 2 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      maxWidth: '100%',
      rowGap: 2,
    },
    reversedRow: { flexDirection: 'row-reverse' },
    segment: {
      // Lifts the chord's target above the next word.
      zIndex: 1,
      maxWidth: '100%',
      alignItems: 'flex-start',
    },
    reversedSegment: { alignItems: 'flex-end' },
    lyric: {
      ...scaleType(typography.lyric),
      maxWidth: '100%',
      color: colors.text,
    },
    chord: {
      ...chordType,
      paddingHorizontal: CHORD_PADDING,
      marginLeft: -CHORD_PADDING,
      marginRight: CHORD_PADDING,
      borderRadius: 7,
      overflow: 'hidden',
      color: colors.accent,
    },
    reversedChord: { marginLeft: CHORD_PADDING, marginRight: -CHORD_PADDING },
    markedChord: { backgroundColor: colors.accent, color: colors.onAccent },
    // The target overhangs the label without taking room. It grows towards the
    // next chord, which lies above it, so it never covers another chord.
    chordTarget: {
      zIndex: 1,
      paddingVertical: targetPadding,
      marginVertical: -targetPadding,
      paddingLeft: CHORD_PADDING,
      marginLeft: -CHORD_PADDING,
      paddingRight: CHORD_TARGET_OVERHANG,
      marginRight: -CHORD_TARGET_OVERHANG,
    },
    reversedChordTarget: {
      paddingRight: CHORD_PADDING,
      marginRight: -CHORD_PADDING,
      paddingLeft: CHORD_TARGET_OVERHANG,
      marginLeft: -CHORD_TARGET_OVERHANG,
    },
    /** Level with `segment`, so that the previous chord's target stays beneath. */
    chordRow: { zIndex: 1 },
    chordRun: { columnGap: spacing.xl * scale, rowGap: spacing.sm },
    bars: { alignItems: 'stretch', rowGap: spacing.sm },
    bar: {
      minWidth: '25%',
      alignItems: 'center',
      paddingLeft: 10,
      paddingVertical: 6,
      borderLeftWidth: 1,
      borderLeftColor: colors.controlTrack,
    },
    wideBar: { minWidth: '50%' },
    heldBar: {
      ...chordType,
      fontFamily: fonts.regular,
      color: colors.textMuted,
    },
    section: {
      ...scaleType(typography.label),
      paddingTop: spacing.md * scale,
      color: colors.textMuted,
    },
    comment: {
      ...scaleType(typography.body),
      paddingLeft: 10,
      marginVertical: 6,
      borderLeftWidth: 3,
      borderLeftColor: colors.border,
      color: colors.textMuted,
    },
    tablatureCard: {
      flexGrow: 0,
      marginVertical: 6,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    tablature: {
      ...scaleType(typography.caption),
      fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
      padding: spacing.md,
      color: colors.text,
    },
    blank: { height: 14 * scale },
  })
}
