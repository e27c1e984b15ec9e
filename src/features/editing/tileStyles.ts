import { fonts, layout, radii, spacing, typography } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

const TILE_RADIUS = 9
const TILE_INSET = 2
/** A line's card reaches into the gutter, so that its words stay where they were. */
const CARD_OVERHANG = 10

/** In edit mode each word and chord is a tile, drawn smaller than its target. */
export const useTileStyles = createUseStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: -CARD_OVERHANG,
  },
  card: {
    marginVertical: 2,
    marginHorizontal: -CARD_OVERHANG,
    borderRadius: radii.control,
  },
  closedLine: {
    minHeight: layout.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: CARD_OVERHANG,
    backgroundColor: colors.surface,
  },
  openLine: {
    paddingLeft: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  content: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    maxWidth: '100%',
  },
  reversedRow: { flexDirection: 'row-reverse' },
  unit: { maxWidth: '100%', alignItems: 'flex-start' },
  reversedUnit: { alignItems: 'flex-end' },
  chordsOverWord: { marginTop: -6, marginBottom: -spacing.sm },
  target: {
    minWidth: layout.minTouchTarget,
    minHeight: layout.minTouchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: TILE_INSET,
  },
  chord: {
    ...typography.chord,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: TILE_RADIUS,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.accentTint,
    color: colors.accent,
  },
  selectedChord: { backgroundColor: colors.accent, color: colors.onAccent },
  emptySlot: {
    ...typography.chord,
    fontFamily: fonts.regular,
    marginVertical: spacing.sm,
    paddingVertical: 3,
    textAlign: 'center',
    color: colors.textMuted,
  },
  word: {
    ...typography.lyric,
    marginVertical: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderColor: colors.surface,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.surface,
    color: colors.text,
  },
  moveTarget: { borderStyle: 'dashed', borderColor: colors.accent },
  bar: {
    minWidth: '24%',
    marginVertical: 2,
    marginLeft: TILE_INSET,
    paddingLeft: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.controlTrack,
  },
  /** Balances the padding above a section label. */
  sectionText: { paddingBottom: spacing.md },
  text: {
    flex: 1,
    minHeight: layout.minTouchTarget,
    justifyContent: 'center',
  },
}))
