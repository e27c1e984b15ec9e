import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import { Touchable } from '@/components/Touchable'
import { listPlacements } from '@/domain/editing/document'
import { suggestCapo } from '@/domain/music/capo'
import type { Instrument } from '@/domain/music/instrument'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { createChordFormatter, getDisplayedKey } from '@/domain/sheet/display'
import { MAX_CAPO, type SongDocument } from '@/domain/sheet/model'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface CapoSheetProps {
  document: SongDocument
  instrument: Instrument
  onSelect: (capo: number) => void
  onClose: () => void
}

const FRETS = Array.from({ length: MAX_CAPO + 1 }, (_, fret) => fret)
const MAX_LISTED_CHORD_COUNT = 6

export function CapoSheet({
  document,
  instrument,
  onSelect,
  onClose,
}: CapoSheetProps): ReactElement {
  const { t } = useTranslation('sheet')
  const styles = useStyles()
  const { song } = document
  const listSymbols = (capo: number): string[] =>
    listPlacements(document)
      .map(createChordFormatter({ ...song, capo }))
      .map(({ symbol }) => symbol)
  const getFretName = (capo: number): string =>
    capo > 0 ? t('capo.fret', { capo }) : t('capo.none')
  const suggestedCapo = suggestCapo(listSymbols(0), instrument)

  function renderFret(capo: number): ReactElement {
    const isSelected = capo === song.capo
    const key = getDisplayedKey({ ...song, capo })
    const keyLabel = key && toTypographicSymbol(key)
    return (
      <Touchable
        key={capo}
        role="radio"
        aria-label={getFretName(capo)}
        accessibilityHint={
          keyLabel ? t('capo.shapes', { key: keyLabel }) : undefined
        }
        aria-checked={isSelected}
        onPress={() => onSelect(capo)}
        style={[
          styles.fret,
          capo === suggestedCapo && styles.suggestedFret,
          isSelected && styles.selectedFret,
        ]}
      >
        <AppText
          variant="rowTitle"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.6}
        >
          {capo}
        </AppText>
        {keyLabel ? (
          <AppText
            variant="caption"
            color={isSelected ? 'onAccent' : 'textMuted'}
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            {keyLabel}
          </AppText>
        ) : null}
      </Touchable>
    )
  }

  return (
    <BottomSheet title={t('capo.label')} onClose={onClose}>
      <AppText color="textMuted">{t('capo.explanation')}</AppText>
      {suggestedCapo !== null && (
        <View style={styles.suggestion}>
          <ListRow
            title={t('capo.easiest', { fret: getFretName(suggestedCapo) })}
            subtitle={[...new Set(listSymbols(suggestedCapo))]
              .slice(0, MAX_LISTED_CHORD_COUNT)
              .map(toTypographicSymbol)
              .join(' · ')}
            icon={Sparkles}
            iconColor="accent"
            hasChevron={suggestedCapo !== song.capo}
            onPress={() => onSelect(suggestedCapo)}
          />
        </View>
      )}
      <View role="radiogroup" aria-label={t('capo.label')} style={styles.frets}>
        {FRETS.map(renderFret)}
      </View>
    </BottomSheet>
  )
}

const useStyles = createUseStyles((colors) => ({
  suggestion: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  frets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fret: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  suggestedFret: { backgroundColor: colors.accentTint },
  selectedFret: { backgroundColor: colors.accent },
}))
