import { existsSync, readdirSync } from 'node:fs'
import packageJson from '../../package.json'
import { runReactNativeCli } from './runCommand'

interface CliConfig {
  dependencies: Record<
    string,
    { platforms: Record<string, object | null> } | undefined
  >
}

/** See react-native.config.js. */
const ANDROID_ONLY_PACKAGES = ['@react-native-google-signin/google-signin']

function hasNativeCode(packageName: string): boolean {
  const directory = `node_modules/${packageName}`
  return (
    existsSync(`${directory}/android`) &&
    readdirSync(directory).some((name) => name.endsWith('.podspec'))
  )
}

export function checkAutolinking(): string {
  const { dependencies } = JSON.parse(
    runReactNativeCli(['config']),
  ) as CliConfig
  const packageNames = Object.keys(packageJson.dependencies).filter(
    hasNativeCode,
  )
  const errors = packageNames.flatMap((name) =>
    (ANDROID_ONLY_PACKAGES.includes(name) ? ['android'] : ['android', 'ios'])
      .filter((platform) => !dependencies[name]?.platforms[platform])
      .map((platform) => `${name} is not linked on ${platform}`),
  )
  if (errors.length > 0) throw new Error(errors.join('\n'))
  return `${packageNames.length} packages`
}
