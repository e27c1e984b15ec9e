import Move from 'lucide-react-native/icons/move'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { IconButton } from '@/components/IconButton'
import { SwitchRow } from '@/components/SwitchRow'
import { findMatchingPlacementIds } from '@/domain/editing/chords'
import { findPlacement, findWord } from '@/domain/editing/document'
import { suggestChords } from '@/domain/editing/suggestChords'
import { isSameChord } from '@/domain/music/chord'
import type { Instrument } from '@/domain/music/instrument'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { getDefaultVoicing } from '@/domain/music/voicings/voicings'
import { getDisplayedKey, getDisplayedSymbol } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { VoicingFigure } from '@/features/diagrams/VoicingFigure'
import { useServices } from '@/runtime/hooks'
import { layout, spacing } from '@/theme/tokens'
import type { ChordDraft } from './activity'
import { ChordWheels } from './ChordWheels'
import type { EditorController } from './editorController'

interface ChordEditorProps {
  document: SongDocument
  draft: ChordDraft
  editor: EditorController
  instrument: Instrument | null
  /** The width of the sheet, which on a tablet is less than the window's. */
  columnWidth: number
  onHear: (draft: ChordDraft) => void
  onHeightChange: (height: number) => void
}

const FIGURE_WIDTHS = { guitar: 68, ukulele: 68, piano: 92 }
/** Below this width the diagram and the icon of Move would squeeze the text. */
const NARROW_WIDTH = 350

/** Leaves the sheet usable behind it, so that a tap on another chord saves this one and opens that. */
export function ChordEditor({
  document,
  draft,
  editor,
  instrument,
  columnWidth,
  onHear,
  onHeightChange,
}: ChordEditorProps): ReactElement {
  const { t } = useTranslation('editing')
  const { haptics } = useServices()
  const { width, height, fontScale } = useWindowDimensions()
  const { placementId, symbol } = draft
  const { placement, suggestions, matchCount } = useMemo(() => {
    const found = findPlacement(document, placementId ?? '')?.placement ?? null
    return {
      placement: found,
      suggestions: suggestChords(document, found),
      matchCount: findMatchingPlacementIds(document, placementId ?? '').length,
    }
  }, [document, placementId])

  const word = findWord(document, draft.wordId ?? '')?.word
  const savedSymbol = placement && getDisplayedSymbol(placement, document.song)
  const savedLabel = toTypographicSymbol(savedSymbol ?? '')
  const caption = [
    word ? t('chord.over', { word: word.text }) : t('chord.instrumental'),
    !savedSymbol && t('chord.new'),
    savedSymbol &&
      !isSameChord(savedSymbol, symbol) &&
      t('chord.was', { chord: savedLabel }),
  ]
  // On a phone in landscape the wheels stand beside the rest, so that the chord stays in view.
  const isWide = height < layout.shortWindowHeight && width > height
  const isNarrow = columnWidth / fontScale < NARROW_WIDTH
  const voicing =
    instrument && !isWide && !isNarrow && getDefaultVoicing(symbol, instrument)

  function changeSymbol(nextSymbol: string): void {
    haptics.trigger('selection')
    editor.updateDraft({ symbol: nextSymbol, isChosen: true })
  }

  const wheels = (
    <ChordWheels
      symbol={symbol}
      keyName={getDisplayedKey(document.song)}
      onChange={changeSymbol}
    />
  )

  return (
    <BottomSheet
      title={t('chord.title')}
      isTitleHidden
      isModal={false}
      columnWidth={columnWidth}
      onClose={() => editor.endActivity()}
      onHeightChange={onHeightChange}
      footer={
        <ChordButtons draft={draft} editor={editor} isNarrow={isNarrow} />
      }
    >
      <View style={isWide && styles.columns}>
        <View style={isWide && styles.leadingColumn}>
          <View style={styles.summary}>
            <View style={styles.name}>
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={2}
                maxFontSizeMultiplier={layout.maxBarFontScale}
              >
                {caption.filter(Boolean).join(' · ')}
              </AppText>
              <AppText
                role="heading"
                aria-live="polite"
                variant="screenTitle"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {toTypographicSymbol(symbol)}
              </AppText>
            </View>
            {voicing ? (
              <VoicingFigure
                symbol={symbol}
                voicing={voicing}
                width={FIGURE_WIDTHS[instrument]}
              />
            ) : null}
            <Button
              variant="secondary"
              isCompact
              icon={Volume2}
              label={t('chord.hear')}
              onPress={() => onHear(draft)}
            />
          </View>
          <ChipRow>
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={layout.maxBarFontScale}
              style={styles.suggestionsLabel}
            >
              {t('chord.suggestions')}
            </AppText>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={toTypographicSymbol(suggestion)}
                isSelected={isSameChord(suggestion, symbol)}
                onPress={() => changeSymbol(suggestion)}
              />
            ))}
          </ChipRow>
          {!isWide && <View style={styles.wheels}>{wheels}</View>}
          {matchCount > 1 && (
            <SwitchRow
              title={t('chord.applyToAll', {
                chord: savedLabel,
                count: matchCount,
              })}
              isOn={draft.appliesToAll}
              onChange={(appliesToAll) => editor.updateDraft({ appliesToAll })}
            />
          )}
        </View>
        {isWide && <View style={styles.trailingColumn}>{wheels}</View>}
      </View>
    </BottomSheet>
  )
}

function ChordButtons({
  draft,
  editor,
  isNarrow,
}: {
  draft: ChordDraft
  editor: EditorController
  isNarrow: boolean
}): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const { placementId, lineId, wordId, characterOffset, barIndex } = draft

  function saveChord(): void {
    editor.updateDraft({ isChosen: true })
    editor.startActivity(null)
  }

  return (
    <View style={styles.buttons}>
      {placementId ? (
        <>
          <IconButton
            variant="dangerSecondary"
            icon={Trash}
            label={t('chord.delete')}
            onPress={() => editor.deleteChord(placementId)}
            style={styles.iconButton}
          />
          {wordId !== null && (
            <IconButton
              variant="secondary"
              icon={Plus}
              label={t('chord.addAnother')}
              onPress={() =>
                editor.selectTarget({
                  lineId,
                  wordId,
                  characterOffset,
                  barIndex,
                })
              }
              style={styles.iconButton}
            />
          )}
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : Move}
            label={t('chord.move')}
            onPress={() => editor.startMove(placementId)}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => editor.endActivity()}
        />
      )}
      <Button
        label={placementId ? t('common:done') : t('chord.add')}
        onPress={saveChord}
        style={styles.mainButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  // The suggestions scroll through the gutter, but not under the wheels.
  leadingColumn: {
    flex: 1.1,
    marginLeft: -layout.gutter,
    paddingLeft: layout.gutter,
    overflow: 'hidden',
  },
  trailingColumn: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    marginBottom: spacing.xs,
  },
  name: { flex: 1 },
  suggestionsLabel: { alignSelf: 'center' },
  wheels: { marginTop: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  iconButton: { width: layout.buttonHeight, height: 'auto' },
  mainButton: { flex: 1 },
})
