import { spawnSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

/** Returns the command's standard output. A failure throws with all that it printed. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  const { error, status, stdout, stderr } = spawnSync(
    command,
    commandArguments,
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  )
  if (error) throw error
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with ${status}\n${stdout}${stderr}`,
    )
  }
  return stdout
}

export function runReactNativeCli(cliArguments: string[]): string {
  return runCommand('npx', ['react-native', ...cliArguments])
}
