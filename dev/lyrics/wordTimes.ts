import { readFileSync } from 'node:fs'
import type { SungWord } from '@/domain/lyrics/mergeTranscripts'

interface WordTimesFile {
  lines: [startSec: number, endSec: number, text: string][][]
}

/** Reads the lines of a `.words.json` file, with no hint of where each begins. */
export function readWordTimes(path: string): SungWord[][] {
  const { lines } = JSON.parse(readFileSync(path, 'utf8')) as WordTimesFile
  return lines.map((line) =>
    line.map(([startSec, endSec, text]) => ({
      text,
      startSec,
      endSec,
      startsPhrase: false,
    })),
  )
}
