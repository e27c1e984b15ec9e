import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Chip } from '@/components/Chip'
import { Section } from '@/components/Section'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'
import {
  getSongDetails,
  MAX_TEMPO,
  MIN_TEMPO,
  type SongDetails,
  tempoTextSchema,
} from '@/domain/editing/songDetails'
import { formatKey, KEY_NAMES, parseKey } from '@/domain/music/key'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { MAX_TITLE_LENGTH, type Song } from '@/domain/sheet/model'

interface SongDetailsSheetProps {
  song: Song
  /** Receives only the fields that the user touched. */
  onSave: (changes: Partial<SongDetails>) => void
  onClose: () => void
}

const SCALES = ['major', 'minor'] as const

/** Only Cancel discards what was typed: any other way of closing saves it. */
export function SongDetailsSheet({
  song,
  onSave,
  onClose,
}: SongDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const [changes, setChanges] = useState<Partial<SongDetails>>({})
  const [tempoText, setTempoText] = useState<string | null>(null)
  const [hasTempoError, setHasTempoError] = useState(false)
  const details = { ...getSongDetails(song), ...changes }

  function saveDetails(): void {
    const saved = { ...changes }
    if (saved.title !== undefined)
      saved.title = saved.title.trim() || t('common:untitled')
    if (saved.artist !== undefined) saved.artist = saved.artist.trim()
    if (tempoText !== null) {
      const tempo = tempoTextSchema.safeParse(tempoText)
      if (!tempo.success) return setHasTempoError(true)
      saved.tempo = tempo.data
    }
    onSave(saved)
    onClose()
  }

  return (
    <BottomSheet
      title={t('details.heading')}
      onClose={saveDetails}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onClose}
          />
          <Button label={t('common:save')} onPress={saveDetails} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('details.title')}
        placeholder={t('common:untitled')}
        value={details.title}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        onChangeText={(title) => setChanges({ ...changes, title })}
      />
      <TextField
        label={t('details.artist')}
        placeholder={t('details.optional')}
        value={details.artist}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        onChangeText={(artist) => setChanges({ ...changes, artist })}
      />
      <TextField
        label={t('details.tempo')}
        placeholder={t('details.optional')}
        value={tempoText ?? String(details.tempo ?? '')}
        error={
          hasTempoError
            ? t('details.tempoError', { min: MIN_TEMPO, max: MAX_TEMPO })
            : null
        }
        inputMode="numeric"
        maxLength={3}
        onChangeText={(text) => {
          setTempoText(text)
          setHasTempoError(false)
        }}
      />
      <KeyPicker
        keyName={details.key}
        onChange={(key) => setChanges({ ...changes, key })}
      />
    </BottomSheet>
  )
}

function KeyPicker({
  keyName,
  onChange,
}: {
  keyName: string | null
  onChange: (keyName: string) => void
}): ReactElement {
  const { t } = useTranslation('editing')
  const { tonic, isMinor } = parseKey(keyName ?? '') ?? {
    tonic: null,
    isMinor: false,
  }
  const keyNames = KEY_NAMES.filter(
    (name) => parseKey(name)?.isMinor === isMinor,
  )
  return (
    <Section title={t('details.key')}>
      <SegmentedControl
        label={t('details.scale')}
        values={SCALES}
        selectedValue={isMinor ? 'minor' : 'major'}
        getLabel={(scale) => t(`details.${scale}`)}
        onChange={(scale) =>
          onChange(formatKey({ tonic: tonic ?? 0, isMinor: scale === 'minor' }))
        }
      />
      <View style={styles.keys}>
        {keyNames.map((name, pitchClass) => (
          <View key={name} style={styles.key}>
            <Chip
              label={toTypographicSymbol(name)}
              isSelected={pitchClass === tonic}
              onPress={() => onChange(name)}
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('details.keyExplanation')}
      </AppText>
    </Section>
  )
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  key: { flexGrow: 1, minWidth: '22%' },
})
