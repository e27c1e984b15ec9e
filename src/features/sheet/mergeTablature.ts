import type { Line } from '@/domain/sheet/model'

/** Joins each run of tablature lines into its first, so that the strings scroll together. */
export function mergeTablature(lines: Line[]): Line[] {
  const merged: Line[] = []
  for (const line of lines) {
    const previous = merged[merged.length - 1]
    if (line.kind === 'tablature' && previous?.kind === 'tablature') {
      merged[merged.length - 1] = {
        ...previous,
        text: `${previous.text}\n${line.text}`,
      }
    } else {
      merged.push(line)
    }
  }
  return merged
}
