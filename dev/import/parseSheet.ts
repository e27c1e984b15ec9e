import { readFile } from 'node:fs/promises'
import { importBytes } from '@/domain/import/importBytes'
import { ImportError } from '@/domain/import/importError'
import { createNodeRecognizer } from './ocr/nodeRecognizer'
import { type SheetSummary, summarizeSheet } from './summarizeSheet'

const recognizer = createNodeRecognizer()

function toKebabCase(code: string): string {
  return code.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
}

async function parseFile(path: string): Promise<SheetSummary> {
  try {
    const bytes = await readFile(path).catch((error: Error) => {
      throw new ImportError('unreadableFile', error.message)
    })
    const { sheets } = await importBytes(bytes, {
      recognizeImage: () => recognizer.recognizeImage(bytes),
      recognizePage: (pageIndex) =>
        recognizer.recognizePdfPage(bytes, pageIndex),
    })
    return summarizeSheet(sheets[0])
  } catch (error) {
    if (!(error instanceof ImportError)) throw error
    if (error.code === 'empty') return { error: 'no-chords' }
    console.error(`${path}: ${error.message}`)
    process.exitCode = 1
    return { error: toKebabCase(error.code) }
  }
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s parse-sheet -- FILE...')
    process.exitCode = 2
  }
  try {
    for (const path of paths) console.log(JSON.stringify(await parseFile(path)))
  } finally {
    await recognizer.close()
  }
}

void main(process.argv.slice(2))
