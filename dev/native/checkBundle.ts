import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { findDevelopmentSources } from './developmentSources'
import { PROJECT_DIRECTORY, runCommand, runReactNativeCli } from './runCommand'

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`

/** Builds the release bundle as Xcode and Gradle do: unminified, then through hermesc. */
export function checkBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`)
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[]
  }
  const developmentSources = findDevelopmentSources(
    sources.map((source) => path.relative(PROJECT_DIRECTORY, source)),
  )
  if (developmentSources.length > 0) {
    throw new Error(
      `The bundle holds development code:\n${developmentSources.join('\n')}`,
    )
  }

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ])
  const megabyteCount = statSync(bytecodePath).size / 1e6
  return `${sources.length} modules, ${megabyteCount.toFixed(1)} MB of bytecode`
}
