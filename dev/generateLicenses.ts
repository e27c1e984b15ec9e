/** Writes the licence texts that Settings shows, from the installed packages. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dependencies } from '../package.json'

const OUTPUT_PATH = 'src/features/settings/licenses.generated.json'

/** Development packages whose data ships in the app. */
const DATA_PACKAGES = ['@tombatossals/chords-db']

/** Joins hard-wrapped lines, so that a narrow screen can wrap them itself. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
}

function readPackageLicense(name: string): {
  name: string
  license: string
  text: string
} {
  const directory = `node_modules/${name}`
  const { license } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  ) as { license: string }
  const fileName = readdirSync(directory)
    .sort()
    .find((candidate) => /^licen[cs]e/i.test(candidate))
  return {
    name,
    license,
    text: fileName
      ? readParagraphs(`${directory}/${fileName}`)
      : `${name} is used under the ${license} licence.`,
  }
}

const licenses = [
  {
    name: 'Inter',
    license: 'OFL-1.1',
    text: readParagraphs('assets/fonts/OFL.txt'),
  },
  ...[...Object.keys(dependencies), ...DATA_PACKAGES]
    .sort()
    .map(readPackageLicense),
]
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`)
