import { replaceEqualDeep } from '@tanstack/react-query'
import { hasSameLines } from '@/domain/editing/document'
import type { SongDocument } from '@/domain/sheet/model'

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous && replaceEqualDeep(previous, next) === previous
    ? previous
    : next
}

/** Keeps the identity of everything equal, so that only changed lines render and save. */
export function shareUnchanged(
  previous: SongDocument | null,
  next: SongDocument,
): SongDocument {
  if (!previous) return next
  const previousById = new Map(previous.lines.map((line) => [line.id, line]))
  const lines = next.lines.map((line) =>
    reuseIfEqual(previousById.get(line.id), line),
  )
  const areLinesSame = hasSameLines(lines, previous.lines)
  const song = reuseIfEqual(previous.song, next.song)
  if (areLinesSame && song === previous.song) return previous
  return { song, lines: areLinesSame ? previous.lines : lines }
}
