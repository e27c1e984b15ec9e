import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { TextLine } from '@/features/sheet/TextLine'
import { LineTiles, type LineTilesProps } from './LineTiles'
import { useTileStyles } from './tileStyles'

interface EditableLineProps extends LineTilesProps {
  lineNumber: number
}

/** One line in edit mode, with the button that opens its menu. */
export const EditableLine = memo(function EditableLine({
  lineNumber,
  ...tileProps
}: EditableLineProps) {
  const { line, appearance, editor, isMoving } = tileProps
  const { t } = useTranslation('editing')
  const styles = useTileStyles()

  function renderContent(): ReactElement {
    const textLine = <TextLine line={line} styles={appearance.styles} />
    switch (line.kind) {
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
            aria-label={t('word.edit', { word: line.text })}
            onPress={() =>
              editor.startActivity({ kind: 'lineText', lineId: line.id })
            }
            style={styles.text}
          >
            {textLine}
          </Touchable>
        )
    }
  }

  return (
    <View style={[styles.line, line.kind === 'section' && styles.sectionLine]}>
      {renderContent()}
      {!isMoving && (
        <IconButton
          style={styles.menuButton}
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
