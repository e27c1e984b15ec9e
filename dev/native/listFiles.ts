import { runCommand } from './runCommand'

/** The project's own files that match a Git pathspec: no pod and no build output. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard', '-z']
  return runCommand('git', ['ls-files', ...options, '--', ...pathspecs])
    .split('\0')
    .filter(Boolean)
}
