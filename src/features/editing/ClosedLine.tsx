import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { describeLine } from '@/features/sheet/describeLine'
import { type LineShortcuts, SheetLine } from '@/features/sheet/SheetLine'
import type { LineTilesProps } from './LineTiles'
import { useTileStyles } from './tileStyles'

interface ClosedLineProps extends LineTilesProps {
  lineNumber: number
}

/**
 * A line in edit mode that still looks as it does on the sheet. It is one button,
 * which opens its tiles; a tap right on a word or chord also acts on that.
 */
export function ClosedLine({
  line,
  lineNumber,
  appearance,
  editor,
  isMoving,
}: ClosedLineProps): ReactElement {
  const { t } = useTranslation('editing')
  const styles = useTileStyles()
  const lineId = line.id
  const shortcuts: LineShortcuts = isMoving
    ? {
        onPressChord: ({ wordId, characterOffset, barIndex }) =>
          editor.selectTarget({ lineId, wordId, characterOffset, barIndex }),
        onPressWord: ({ word, characterOffset }) =>
          editor.selectTarget({
            lineId,
            wordId: word.id,
            characterOffset,
            barIndex: null,
          }),
      }
    : {
        onPressChord: ({ id }) => editor.openChord(id),
        onPressWord: ({ word }) => editor.openWord(word.id),
      }
  return (
    <Touchable
      aria-label={t('line.open', {
        number: lineNumber,
        text: describeLine(line, appearance.describePlacement),
      })}
      onPress={() => editor.openLine(lineId)}
      style={[styles.card, styles.closedLine]}
    >
      <View aria-hidden>
        <SheetLine line={line} appearance={appearance} shortcuts={shortcuts} />
      </View>
    </Touchable>
  )
}
