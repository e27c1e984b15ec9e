import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { TextLine } from '@/features/sheet/TextLine'
import { ClosedLine } from './ClosedLine'
import { LineTiles, type LineTilesProps } from './LineTiles'
import { useTileStyles } from './tileStyles'

interface EditableLineProps extends LineTilesProps {
  lineNumber: number
  /** Only the open line shows tiles, so that the rest still reads as a sheet. */
  isOpen: boolean
}

/** One line in edit mode, with the button that opens its menu. */
export const EditableLine = memo(function EditableLine({
  lineNumber,
  isOpen,
  ...tileProps
}: EditableLineProps) {
  const { line, appearance, editor, activity, isMoving, markRef } = tileProps
  const { t } = useTranslation('editing')
  const styles = useTileStyles()
  const hasTiles = line.kind === 'lyric' || line.kind === 'chords'
  if (hasTiles && !isOpen) {
    return <ClosedLine {...tileProps} lineNumber={lineNumber} />
  }
  const textLine = <TextLine line={line} styles={appearance.styles} />
  if (!hasTiles && isMoving) return textLine

  function renderContent(): ReactElement {
    const { id: lineId, kind, text } = line
    switch (kind) {
      case 'lyric':
      case 'chords':
        return <LineTiles {...tileProps} />
      case 'tablature':
        return <View style={styles.text}>{textLine}</View>
      case 'blank':
        return (
          <View style={styles.text}>
            <AppText variant="caption" color="textMuted">
              {t('line.blank')}
            </AppText>
          </View>
        )
      default:
        return (
          <Touchable
            aria-label={t('word.edit', { word: text })}
            onPress={() =>
              editor.startActivity({
                kind: 'lineText',
                lineId,
                newLine: { kind, nextLineId: null },
                initialText: text,
                text,
              })
            }
            style={[styles.text, kind === 'section' && styles.sectionText]}
          >
            {textLine}
          </Touchable>
        )
    }
  }

  return (
    <View
      ref={isOpen && !activity ? markRef : undefined}
      style={[styles.line, hasTiles && [styles.card, styles.openLine]]}
    >
      {renderContent()}
      {!isMoving && (
        <IconButton
          icon={EllipsisVertical}
          label={t('line.options', { number: lineNumber })}
          onPress={() =>
            editor.startActivity({ kind: 'lineMenu', lineId: line.id })
          }
        />
      )}
    </View>
  )
})
