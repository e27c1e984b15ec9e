import type { AnalysisResult } from '@/domain/analysis/types'
import { splitChordSymbol } from '@/domain/music/chord'
import { getPitchClass, toPitchClass } from '@/domain/music/pitch'

const HARTE_QUALITIES: Record<string, string> = {
  '': 'maj',
  m: 'min',
  m7: 'min7',
  m7b5: 'hdim7',
}
const HARTE_DEGREES = '1 b2 2 b3 3 4 b5 5 b6 6 b7 7'.split(' ')

function toHarteLabel(symbol: string): string {
  const spelling = splitChordSymbol(symbol)
  if (!spelling) throw new Error(`Not a chord symbol: "${symbol}"`)
  const { rootName, quality, bassName } = spelling
  const label = `${rootName}:${HARTE_QUALITIES[quality] ?? quality}`
  if (!bassName) return label
  return `${label}/${HARTE_DEGREES[toPitchClass(getPitchClass(bassName) - getPitchClass(rootName))]}`
}

/** Rows of `start end label` in Harte syntax that cover the whole recording. */
export function formatLab({
  chords,
  durationSec,
}: Pick<AnalysisResult, 'chords' | 'durationSec'>): string {
  let text = ''
  let writtenSec = 0
  function writeRow(endSec: number, label: string): void {
    const [start, end] = [writtenSec.toFixed(3), endSec.toFixed(3)]
    if (start !== end) text += `${start} ${end} ${label}\n`
    writtenSec = endSec
  }
  for (const { startSec, endSec, chord } of chords) {
    writeRow(startSec, 'N')
    writeRow(endSec, toHarteLabel(chord))
  }
  writeRow(durationSec, 'N')
  return text
}
