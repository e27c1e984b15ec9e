// Runs the app's analyzer on files, and writes <name>.lab and <name>.json for each.
import { mkdirSync, writeFileSync } from 'node:fs'
import { join, parse } from 'node:path'

import { createAnalyzer } from '@/domain/analysis/analyzer'

import { decodeAudioFile, DECODED_SAMPLE_RATE } from './decodeAudioFile'
import { formatLab } from './labFormat'

function analyzeFile(path: string, outputDirectory: string): void {
  const analyzer = createAnalyzer()
  analyzer.pushSamples(decodeAudioFile(path), DECODED_SAMPLE_RATE)
  const result = analyzer.finish()
  const outputPath = join(outputDirectory, parse(path).name)
  writeFileSync(`${outputPath}.lab`, formatLab(result))
  writeFileSync(`${outputPath}.json`, `${JSON.stringify(result)}\n`)
}

function exitWithError(message: string): never {
  console.error(message)
  process.exit(2)
}

const [outputDirectory, ...paths] = process.argv.slice(2)
if (paths.length === 0)
  exitWithError('Usage: npm run -s analyze-audio -- OUTPUT_DIRECTORY FILE...')
const names = paths.map((path) => parse(path).name)
const repeatedName = names.find((name, index) => names.indexOf(name) !== index)
if (repeatedName)
  exitWithError(`Two inputs would both write ${repeatedName}.lab`)

mkdirSync(outputDirectory, { recursive: true })
for (const path of paths) {
  try {
    analyzeFile(path, outputDirectory)
  } catch (error) {
    console.error(`Cannot analyze ${path}: ${(error as Error).message.trim()}`)
    process.exitCode = 1
  }
}
