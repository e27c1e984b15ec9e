/** A run of characters without spaces on a page, whose y grows downwards. */
export interface Fragment {
  /** From left to right, whatever the script. */
  text: string
  /** The x at which each UTF-16 unit begins, then the x of the end. */
  edges: number[]
  baseline: number
  fontSize: number
  /** Unknown in a photo. */
  fontName?: string
  /** The page draws its spaces, and has none before this fragment in its row. */
  isUnspaced?: boolean
}

export interface Page {
  fragments: Fragment[]
  /** Null for a photo, in which the page's margins are unknown. */
  height: number | null
}

/** Type at least this much larger than the lyrics is a title. */
export const TITLE_SIZE_RATIO = 1.15
/** Type this much smaller than the usual size is small print. */
export const SMALL_PRINT_RATIO = 0.85

export function getLeft({ edges }: Fragment): number {
  return edges[0]
}

export function getRight({ edges }: Fragment): number {
  return edges[edges.length - 1]
}

export function getCenter(fragment: Fragment): number {
  return (getLeft(fragment) + getRight(fragment)) / 2
}

export function shiftFragment(fragment: Fragment, distance: number): Fragment {
  return { ...fragment, edges: fragment.edges.map((x) => x + distance) }
}

export function reverseText(text: string): string {
  return Array.from(text).reverse().join('')
}

/** Returns 0 for no values. */
export function getMedian(values: number[]): number {
  return (
    [...values].sort((first, second) => first - second)[
      Math.floor(values.length / 2)
    ] ?? 0
  )
}
