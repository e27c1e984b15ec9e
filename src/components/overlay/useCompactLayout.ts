import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** A landscape phone has less than this above its keyboard. */
const MIN_REGULAR_HEIGHT = 280

interface CompactLayout {
  /** A fixed title and fixed buttons would leave no room for the focused field. */
  isCompact: boolean
  onContainerLayout: (event: LayoutChangeEvent) => void
}

export function useCompactLayout(): CompactLayout {
  const [isCompact, setIsCompact] = useState(false)
  return {
    isCompact,
    onContainerLayout: ({ nativeEvent }) =>
      setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT),
  }
}
