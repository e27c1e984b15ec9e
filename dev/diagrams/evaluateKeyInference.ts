// Scores inferKey against annotated tonics:
//   npx tsx dev/diagrams/evaluateKeyInference.ts <songs.jsonl>
// Each line is { tonic, chords: [[startSec, harteLabel], ...] }.
import { readFileSync } from 'node:fs'
import { inferKey } from '@/domain/music/inferKey'
import { parseKey } from '@/domain/music/key'
import { getPitchClass } from '@/domain/music/pitch'

interface AnnotatedSong {
  tonic: string
  chords: [number, string][]
}

function toTriadSymbol(harteLabel: string): string {
  const [rootName, quality = ''] = harteLabel.split(':')
  if (quality.startsWith('min')) return `${rootName}m`
  if (quality.includes('dim')) return `${rootName}dim`
  return /^(sus|5|1(?!\d))/.test(quality) ? `${rootName}5` : rootName
}

function isTonicInferred({ tonic, chords }: AnnotatedSong): boolean {
  const keyName = inferKey(chords.map(([, label]) => toTriadSymbol(label)))
  return parseKey(keyName ?? '')?.tonic === getPitchClass(tonic)
}

const songs = readFileSync(process.argv[2], 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as AnnotatedSong)
const correctCount = songs.filter(isTonicInferred).length
const percentage = ((100 * correctCount) / songs.length).toFixed(1)
console.log(`${correctCount} of ${songs.length} tonics (${percentage}%)`)
