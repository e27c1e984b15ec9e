import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { fonts } from '@/theme/tokens'
import { describeChord } from '../diagrams/describeVoicing'
import { CircleOfFifths, CircleText } from './CircleOfFifths'
import { useLiveDisplay } from './ListenProvider'
import { WaveformMark } from './WaveformMark'

export function LiveCircle(): ReactElement {
  const { t } = useTranslation('listen')
  const { t: tDiagrams } = useTranslation('diagrams')
  const chord = useLiveDisplay((display) => display.chord)
  const keyName = useLiveDisplay((display) => display.key)
  const tempo = useLiveDisplay((display) => display.tempo)
  const recentChords = useLiveDisplay((display) => display.recentChords)
  const label = chord
    ? t('circle.chord', { chord: describeChord(tDiagrams, chord) })
    : t('circle.noChord')
  return (
    <CircleOfFifths
      label={label}
      chord={chord}
      recentChords={recentChords}
      keyName={keyName}
    >
      {chord ? (
        <CircleText
          y={tempo ? -7 : 0}
          color="text"
          fontFamily={fonts.bold}
          fontSize={chord.length > 3 ? 34 : 46}
        >
          {toTypographicSymbol(chord)}
        </CircleText>
      ) : (
        <WaveformMark />
      )}
      {chord && tempo ? (
        <CircleText
          y={30}
          color="textMuted"
          fontFamily={fonts.regular}
          fontSize={13}
        >
          {t('circle.tempo', { tempo })}
        </CircleText>
      ) : null}
    </CircleOfFifths>
  )
}
