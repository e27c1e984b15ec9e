import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  type Chord,
  formatChord,
  NO_CHORD,
  parseChord,
  splitChordSymbol,
} from '@/domain/music/chord'
import { spellNoteInKey } from '@/domain/music/key'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { spacing } from '@/theme/tokens'
import { Wheel } from './Wheel'

interface ChordWheelsProps {
  symbol: string
  keyName: string | null
  onChange: (symbol: string) => void
}

const PITCH_CLASSES = Array.from({ length: 12 }, (_, pitchClass) => pitchClass)
const NO_CHORD_INDEX = PITCH_CLASSES.length
const PLAIN_CHORD: Chord = { root: 0, quality: '', bass: null }

/** The most common first. */
const QUALITIES = [
  '',
  ...'m 7 m7 maj7 sus4 sus2 7sus4 add9 madd9 6 m6 6/9 9 m9 maj9 11 m11 13 5'.split(
    ' ',
  ),
  ...'dim dim7 m7b5 aug mmaj7 7b9 7#9 7b5 7#5'.split(' '),
]

export function ChordWheels({
  symbol,
  keyName,
  onChange,
}: ChordWheelsProps): ReactElement {
  const { t } = useTranslation('editing')
  const parsedChord = parseChord(symbol)
  const chord = parsedChord ?? PLAIN_CHORD
  const spelling = splitChordSymbol(symbol)
  // An imported chord's rare quality stays on the wheel while others are tried.
  const [qualities, setQualities] = useState(QUALITIES)
  if (!qualities.includes(chord.quality))
    setQualities([...qualities, chord.quality])

  const listNotes = (selected: number | null, name?: string | null): string[] =>
    PITCH_CLASSES.map((pitchClass) =>
      toTypographicSymbol(
        pitchClass === selected && name
          ? name
          : spellNoteInKey(pitchClass, keyName),
      ),
    )
  const getQualityLabel = (quality: string): string =>
    ({ '': t('chord.major'), m: t('chord.minor') })[quality] ??
    toTypographicSymbol(quality)
  const changeChord = (changes: Partial<Chord>): void =>
    onChange(formatChord({ ...chord, ...changes }, keyName))

  return (
    <View style={styles.wheels}>
      <Wheel
        label={t('chord.root')}
        options={[...listNotes(chord.root, spelling?.rootName), NO_CHORD]}
        selectedIndex={parsedChord?.root ?? NO_CHORD_INDEX}
        onChange={(root) =>
          root === NO_CHORD_INDEX ? onChange(NO_CHORD) : changeChord({ root })
        }
      />
      <Wheel
        label={t('chord.quality')}
        options={qualities.map(getQualityLabel)}
        selectedIndex={qualities.indexOf(chord.quality)}
        isDisabled={!parsedChord}
        onChange={(index) => changeChord({ quality: qualities[index] })}
      />
      <Wheel
        label={t('chord.bass')}
        options={[
          t('chord.rootBass'),
          ...listNotes(chord.bass, spelling?.bassName),
        ]}
        selectedIndex={(chord.bass ?? -1) + 1}
        isDisabled={!parsedChord}
        onChange={(index) =>
          changeChord({ bass: index === 0 ? null : index - 1 })
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: spacing.sm },
})
