/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs'
import { createNodeRecognizer } from '../../../dev/import/ocr/nodeRecognizer'
import {
  countPlacedChords,
  summarizeSheet,
} from '../../../dev/import/summarizeSheet'
import { importBytes } from './importBytes'

const DIRECTORY = 'test/fixtures/import'
const fileNames = readdirSync(DIRECTORY).filter(
  (name) => !/^\.|\.(json|md)$/.test(name),
)
const recognizer = createNodeRecognizer()

// The first PDF waits for Babel to transform pdf.js.
jest.setTimeout(180_000)

afterAll(() => recognizer.close())

async function importFixture(fileName) {
  const bytes = readFileSync(`${DIRECTORY}/${fileName}`)
  const { sheets } = await importBytes(bytes, {
    recognizeImage: () => recognizer.recognizeImage(bytes),
  })
  return summarizeSheet(sheets[0])
}

/** A null field is one that the case does not check. */
function loadExpected(fileName) {
  const json = readFileSync(
    `${DIRECTORY}/${fileName.replace(/\.\w+$/, '.expected.json')}`,
    'utf8',
  )
  return Object.fromEntries(
    Object.entries(JSON.parse(json)).filter(([, value]) => value !== null),
  )
}

test.each(fileNames.filter((name) => !name.startsWith('photo-')))(
  'reads %s exactly',
  async (fileName) => {
    expect(await importFixture(fileName)).toMatchObject(loadExpected(fileName))
  },
)

test.each(fileNames.filter((name) => name.startsWith('photo-')))(
  'puts nine in ten chords of %s on the right word',
  async (fileName) => {
    const { lines } = loadExpected(fileName)
    const placedCount = countPlacedChords(
      lines,
      (await importFixture(fileName)).lines,
    )
    expect(
      placedCount / lines.flatMap(({ chords }) => chords).length,
    ).toBeGreaterThanOrEqual(0.9)
  },
)
