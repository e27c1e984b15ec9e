import type { ReactNode } from 'react'

export function ListenProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return children
}
