import { NO_CHORD } from '../../music/chord'
import { hasChordCandidate, isOneRepeatedChord, readChordRow } from './chordRow'
import type { Notation, NoteSystem } from './spelling'
import type { Token } from './tokenize'

/** Text that may hold chords: a row, or the content of one pair of brackets. */
export interface NotationSample {
  text: string
  tokens: Token[]
  /** Brackets or tags mark the text as chords. */
  isMarked: boolean
}

export const ENGLISH_NOTATION: Notation = {
  system: 'letters',
  isGerman: false,
  lowerCase: 'word',
}

/** The chords of the samples that cannot be lyrics when read in `system`. */
function collectCertainChords(
  samples: NotationSample[],
  system: NoteSystem,
): Token[] {
  const notation: Notation = { system, isGerman: false, lowerCase: 'major' }
  return samples.flatMap(({ text, tokens, isMarked }) => {
    const row = readChordRow(text, tokens, notation)
    if (!row) return []
    const isLoneCapital =
      tokens.length === 1 && /^[A-H]m?$/.test(tokens[0].text)
    const isOneRepeatedSyllable =
      system === 'solfege' && isOneRepeatedChord(row)
    const isEvidence =
      isMarked || isLoneCapital || (row.isCertain && !isOneRepeatedSyllable)
    return isEvidence
      ? row.chordTokens.filter(
          (token) => token.spellings?.[system]?.root !== NO_CHORD,
        )
      : []
  })
}

/** Decides once for the whole sheet how its chords are written. */
export function detectNotation(allSamples: NotationSample[]): Notation {
  const samples = allSamples.filter(({ tokens }) => hasChordCandidate(tokens))
  const letterTokens = collectCertainChords(samples, 'letters')
  const solfegeTokens = collectCertainChords(
    samples.filter(({ tokens }) =>
      tokens.some((token) => token.spellings?.solfege),
    ),
    'solfege',
  )
  const system =
    solfegeTokens.length > letterTokens.length ? 'solfege' : 'letters'
  const tokens = system === 'solfege' ? solfegeTokens : letterTokens
  const spellings = tokens.flatMap((token) => token.spellings?.[system] ?? [])

  const usesH =
    spellings.some(({ root, bass }) => root === 'H' || bass === 'H') ||
    samples.some(({ text }) =>
      /^(?:[A-H]m? )+H(?: |$)|^H(?: [A-H]m?)+$/.test(text.trim()),
    )
  const usesGermanFlats = tokens.some(({ text }) =>
    /^(?:[AE]|[DG]e)s(?!us|[24])/i.test(text),
  )
  const usesDutchFlats = tokens.some(({ text }) => text.startsWith('Bes'))

  const lowerCaseSpellings = spellings.filter(({ isLowerCase }) => isLowerCase)
  // A writer who marks minor chords by case never also writes "am".
  const isMinorByCase =
    lowerCaseSpellings.length < spellings.length &&
    !lowerCaseSpellings.some(({ quality }) => /^m(?!aj)/.test(quality))
  const lowerCaseMeaning = isMinorByCase ? 'minor' : 'major'
  return {
    system,
    isGerman:
      system === 'letters' && (usesH || (usesGermanFlats && !usesDutchFlats)),
    lowerCase: lowerCaseSpellings.length === 0 ? 'word' : lowerCaseMeaning,
  }
}
