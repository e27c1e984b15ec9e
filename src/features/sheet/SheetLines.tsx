import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'
import { removeLyrics } from '@/domain/sheet/removeLyrics'
import type { SongDocument } from '@/domain/sheet/model'
import { mergeTablature } from './mergeTablature'
import { SheetLine } from './SheetLine'
import { useSheetAppearance } from './useSheetAppearance'

interface SheetLinesProps {
  document: SongDocument
  showLyrics?: boolean
}

/** A whole sheet, read-only. The caller provides scrolling and the gutter. */
export function SheetLines({
  document,
  showLyrics = true,
}: SheetLinesProps): ReactElement {
  const appearance = useSheetAppearance(document.song)
  const lines = useMemo(
    () =>
      mergeTablature((showLyrics ? document : removeLyrics(document)).lines),
    [document, showLyrics],
  )
  return (
    <View>
      {lines.map((line) => (
        <SheetLine key={line.id} line={line} appearance={appearance} />
      ))}
    </View>
  )
}
