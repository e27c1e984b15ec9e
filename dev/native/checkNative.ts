// Checks the phone projects as far as is possible without the platform SDKs.
// Usage: npm run check:native [-- CHECK...]
import { mkdirSync, rmSync } from 'node:fs'
import path from 'node:path'
import { checkAutolinking } from './checkAutolinking'
import { checkBundle } from './checkBundle'
import { checkCodegen } from './checkCodegen'
import { checkSwiftSyntax } from './checkSwiftSyntax'
import { PROJECT_DIRECTORY } from './runCommand'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/native')

/** Each check returns a summary, or throws. */
const CHECKS = new Map<string, () => string>([
  ['swift', checkSwiftSyntax],
  ['autolinking', checkAutolinking],
  ['codegen', () => checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'))],
  ['ios-bundle', () => checkBundle('ios', OUTPUT_DIRECTORY)],
  ['android-bundle', () => checkBundle('android', OUTPUT_DIRECTORY)],
])

function runCheck(name: string): string {
  const check = CHECKS.get(name)
  if (!check)
    throw new Error(`Expected one of: ${[...CHECKS.keys()].join(', ')}`)
  return check()
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

const requestedNames = process.argv.slice(2)
for (const name of requestedNames.length > 0 ? requestedNames : CHECKS.keys()) {
  try {
    console.log(`ok    ${name}: ${runCheck(name)}`)
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`)
    process.exitCode = 1
  }
}
