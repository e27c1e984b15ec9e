/**
 * Usage: npm run -s evaluate-line-breaks -- DATA_DIRECTORY
 * Scores line breaking on the directory's `.words.json` files.
 */
import { readdirSync } from 'node:fs'
import path from 'node:path'
import type { SungWord } from '@/domain/lyrics/mergeTranscripts'
import {
  BREAK_WEIGHTS,
  breakLines,
  type BreakWeights,
} from '@/domain/transcription/breakLines'
import { readWordTimes } from './wordTimes'

interface BreakCounts {
  correct: number
  predicted: number
  expected: number
}

const WEIGHT_GRID: BreakWeights[] = [0.5, 1, 1.5].flatMap((pause) =>
  [0, 0.5, 1].flatMap((heldWord) =>
    [1, 2, 3].flatMap((lineCost) =>
      [1, 2, 3].flatMap((length) =>
        [0, 1, 2].map((duration) => ({
          pause,
          heldWord,
          lineCost,
          length,
          duration,
        })),
      ),
    ),
  ),
)

/** A break is correct when it falls before the same word as in the reference. */
function countBreaks(
  expectedLines: SungWord[][],
  weights: BreakWeights,
): BreakCounts {
  const expectedWords = new Set(expectedLines.slice(1).map(([word]) => word))
  const predictedLines = breakLines(expectedLines.flat(), weights).slice(1)
  return {
    correct: predictedLines.filter(([word]) => expectedWords.has(word)).length,
    predicted: predictedLines.length,
    expected: expectedWords.size,
  }
}

function computeF1(counts: BreakCounts[]): number {
  const sumField = (field: keyof BreakCounts): number =>
    counts.reduce((sum, count) => sum + count[field], 0)
  return (
    (2 * sumField('correct')) / (sumField('predicted') + sumField('expected'))
  )
}

/** Scores each song with the weights that are best on all the others. */
function crossValidate(songs: SungWord[][][]): number {
  const countsByWeights = WEIGHT_GRID.map((weights) =>
    songs.map((song) => countBreaks(song, weights)),
  )
  return computeF1(
    songs.map((_, heldOutIndex) => {
      const scores = countsByWeights.map((counts) =>
        computeF1(counts.filter((_, index) => index !== heldOutIndex)),
      )
      return countsByWeights[scores.indexOf(Math.max(...scores))][heldOutIndex]
    }),
  )
}

const [directory] = process.argv.slice(2)
if (!directory) throw new Error('Usage: evaluate-line-breaks DATA_DIRECTORY')
const fileNames = readdirSync(directory).filter((name) =>
  name.endsWith('.words.json'),
)
const songs = fileNames.map((name) => readWordTimes(path.join(directory, name)))
const counts = songs.map((song) => countBreaks(song, BREAK_WEIGHTS))
fileNames.forEach((name, index) =>
  console.log(computeF1([counts[index]]).toFixed(3), name),
)
console.log(computeF1(counts).toFixed(3), 'F1 over all breaks')
console.log(crossValidate(songs).toFixed(3), 'F1, leaving one song out')
