import type { ReactNode } from 'react'

export function LyricsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return children
}
