import type { TFunction } from 'i18next'
import { splitChordSymbol } from '@/domain/music/chord'
import { spellChordNote } from '@/domain/music/chordTones'
import { findBarres, MUTED } from '@/domain/music/voicings/fretboard'
import type { Voicing } from '@/domain/music/voicings/voicings'

type Translate = TFunction<'diagrams'>

const QUALITY_TERMS = [
  'maj',
  'm',
  'dim',
  'aug',
  'sus',
  'add',
  'alt',
  'no',
  'b',
  '#',
] as const
const QUALITY_TOKEN_PATTERN = new RegExp(`${QUALITY_TERMS.join('|')}|\\d+`, 'g')

function describeNote(t: Translate, noteName: string): string {
  const [letter, accidental] = noteName
  if (!accidental) return letter
  return t(accidental === '#' ? 'spoken.sharp' : 'spoken.flat', { letter })
}

/** A chord as a musician says it: `F#m7/E` is "F sharp minor 7 over E". */
export function describeChord(t: Translate, symbol: string): string {
  const spelling = splitChordSymbol(symbol)
  if (!spelling) return symbol
  const qualityWords = spelling.quality
    .match(QUALITY_TOKEN_PATTERN)
    ?.map((token) => {
      const term = QUALITY_TERMS.find((candidate) => candidate === token)
      return term ? t(`spoken.quality.${term}`) : token
    }) ?? [t('spoken.quality.major')]
  const chord = [describeNote(t, spelling.rootName), ...qualityWords].join(' ')
  return spelling.bassName
    ? t('spoken.overBass', { chord, bass: describeNote(t, spelling.bassName) })
    : chord
}

/** What a screen reader says in place of a diagram. */
export function describeVoicing(
  t: Translate,
  symbol: string,
  voicing: Voicing,
  { hasFingers } = { hasFingers: false },
): string {
  const chord = describeChord(t, symbol)
  if (voicing.instrument === 'piano') {
    const notes = voicing.pitches.map((pitch) =>
      describeNote(t, spellChordNote(symbol, pitch)),
    )
    return t('spoken.piano', { chord, notes: notes.join(', ') })
  }
  const strings = voicing.frets.map((fret, string) => {
    if (fret === MUTED) return t('spoken.muted')
    if (fret === 0) return t('spoken.open')
    return hasFingers
      ? t('spoken.fretWithFinger', { fret, finger: voicing.fingers[string] })
      : t('spoken.fret', { fret })
  })
  return [
    t(`spoken.${voicing.instrument}`, { chord, strings: strings.join(', ') }),
    ...findBarres(voicing).map(({ fret }) => t('spoken.barre', { fret })),
  ].join(' ')
}
