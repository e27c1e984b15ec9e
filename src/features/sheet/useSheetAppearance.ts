import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import {
  createChordFormatter,
  type DisplayedChord,
} from '@/domain/sheet/display'
import type { ChordPlacement, Song } from '@/domain/sheet/model'
import { describeChord } from '@/features/diagrams/describeVoicing'
import { useColors } from '@/theme/useTheme'
import {
  createLineStyles,
  DEFAULT_TEXT_SIZE,
  type LineStyles,
} from './lineStyles'

/**
 * What every line of a sheet shares. A sheet has hundreds of words, so they take
 * their styles from here instead of each subscribing to the theme.
 */
export interface SheetAppearance {
  styles: LineStyles
  formatChord: (placement: ChordPlacement) => DisplayedChord
  /** The chord as a screen reader says it. */
  describePlacement: (placement: ChordPlacement) => string
}

export function useSheetAppearance(song: Song): SheetAppearance {
  const { key, capo, transpose, simplify, showNumbers, textSize } = song
  const { t } = useTranslation('diagrams')
  const colors = useColors()
  const styles = useMemo(
    () => createLineStyles(colors, textSize ?? DEFAULT_TEXT_SIZE),
    [colors, textSize],
  )
  return useMemo(() => {
    const settings = { key, capo, transpose, simplify, showNumbers }
    const formatChord = createChordFormatter(settings)
    const descriptions = new Map<string, string>()
    const describePlacement = (placement: ChordPlacement): string => {
      const { symbol } = formatChord(placement)
      const description = descriptions.get(symbol) ?? describeChord(t, symbol)
      descriptions.set(symbol, description)
      return description
    }
    return { styles, formatChord, describePlacement }
  }, [t, styles, key, capo, transpose, simplify, showNumbers])
}
