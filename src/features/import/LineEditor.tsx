import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'
import { listSymbols } from '@/domain/import/buildSheet'
import {
  CORRECTION_KINDS,
  type LineRange,
  readCorrection,
  toCorrection,
} from '@/domain/import/correctLine'
import { toTypographicSymbol } from '@/domain/music/pitch'
import type { DraftLine, SheetDraft } from '@/domain/sheet/draft'
import { SheetLines } from '@/features/sheet/SheetLines'
import { spacing } from '@/theme/tokens'
import { createPreviewDocument } from './createPreviewDocument'

interface LineEditorProps {
  draft: SheetDraft
  range: LineRange
  /** Receives the lines that replace the line; none to delete it. */
  onReplace: (lines: DraftLine[]) => void
  onClose: () => void
}

const COMMON_SYMBOLS = ['C', 'G', 'D', 'A', 'E', 'F', 'Am', 'Em', 'Dm']
const MAX_CHIP_COUNT = 20

export function LineEditor({
  draft,
  range,
  onReplace,
  onClose,
}: LineEditorProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const [initialCorrection] = useState(() => toCorrection(draft, range))
  const [correction, setCorrection] = useState(initialCorrection)
  const cursorIndex = useRef(correction.text.length)
  const result = readCorrection(correction)
  const lines = 'lines' in result ? result.lines : null
  const symbols = [
    ...new Set([...listSymbols(draft.lines), ...COMMON_SYMBOLS]),
  ].slice(0, MAX_CHIP_COUNT)

  function insertChord(symbol: string): void {
    const { text } = correction
    const chord = `[${symbol}]`
    setCorrection({
      ...correction,
      text:
        text.slice(0, cursorIndex.current) +
        chord +
        text.slice(cursorIndex.current),
    })
    cursorIndex.current += chord.length
  }

  /** Closing keeps what was typed, and waits while the text has an error. */
  function finishEditing(): void {
    if (correction === initialCorrection) onClose()
    else if (lines) onReplace(lines)
  }

  return (
    <BottomSheet
      title={t('editor.heading')}
      onClose={finishEditing}
      footer={
        <ButtonRow>
          <Button
            variant="dangerSecondary"
            icon={Trash}
            label={t('editor.delete')}
            onPress={() => onReplace([])}
          />
          <Button
            label={t('common:done')}
            disabled={!lines}
            onPress={finishEditing}
          />
        </ButtonRow>
      }
    >
      {lines && (
        <SheetLines document={createPreviewDocument({ ...draft, lines })} />
      )}
      <View style={styles.field}>
        <TextField
          multiline
          label={t(
            correction.kind === 'lyric'
              ? 'editor.lyricLabel'
              : 'editor.textLabel',
          )}
          value={correction.text}
          error={
            'unknownChord' in result
              ? t('editor.unknownChord', { chord: result.unknownChord })
              : null
          }
          autoCorrect={false}
          autoCapitalize="none"
          onChangeText={(text) => setCorrection({ ...correction, text })}
          onSelectionChange={({ nativeEvent }) =>
            (cursorIndex.current = nativeEvent.selection.start)
          }
          style={styles.input}
        />
        {correction.kind === 'lyric' && (
          <>
            <AppText variant="caption" color="textMuted">
              {t('editor.hint')}
            </AppText>
            <ChipRow>
              {symbols.map((symbol) => (
                <Chip
                  key={symbol}
                  icon={Plus}
                  label={toTypographicSymbol(symbol)}
                  aria-label={t('editor.insertChord', { chord: symbol })}
                  onPress={() => insertChord(symbol)}
                />
              ))}
            </ChipRow>
          </>
        )}
      </View>
      <SegmentedControl
        label={t('editor.kind')}
        values={CORRECTION_KINDS}
        selectedValue={correction.kind}
        getLabel={(kind) => t(`editor.kinds.${kind}`)}
        onChange={(kind) => setCorrection({ ...correction, kind })}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { minHeight: 76, textAlignVertical: 'top' },
})
