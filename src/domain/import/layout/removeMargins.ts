import {
  type Fragment,
  getMedian,
  type Page,
  SMALL_PRINT_RATIO,
} from './fragment'
import { groupRows, isChordNameRow, type PageRow } from './groupRows'

/** Fractions of the page height. */
const MARGIN_HEIGHT = 0.1
const OUTER_MARGIN_HEIGHT = 0.04
const PAGE_NUMBER_MARGIN_HEIGHT = 0.2
/** In font sizes. */
const MIN_FOOTNOTE_DISTANCE = 3
const PAGE_FURNITURE_PATTERN =
  /(?:^|\s)(?:page|seite|p[aá]gina|p\.) ?\d+|(?:^|\s\s)\d+ ?(?:\/|of) ?\d+$|^[-– ]{0,3}\d{1,3}[-– ]{0,3}$| [-–|·] \d{1,3}$|https?:\/\/|file:\/\/|www\.|\d\/\d\d?\/\d\d/i
/** The page number and then the title, as ChordPro prints them. */
const NUMBERED_FOOTER_PATTERN = /^\d{1,3} {3}/

function getSignature({ text, baseline }: PageRow): string {
  return `${Math.round(baseline / 3)} ${text.replace(/\d+/g, '0')}`
}

function isAtEdge({ baseline }: PageRow, height: number): boolean {
  return Math.min(baseline, height - baseline) < OUTER_MARGIN_HEIGHT * height
}

/** The rows near the top or bottom edge that stand apart from the page's body. */
function findMarginRows(rows: PageRow[], height: number | null): PageRow[] {
  if (height === null) return rows.slice(-1)
  const isDetached = (row: PageRow, neighbor: PageRow | undefined): boolean =>
    !neighbor ||
    (isAtEdge(row, height) && PAGE_FURNITURE_PATTERN.test(row.text)) ||
    Math.abs(row.baseline - neighbor.baseline) > 1.7 * row.geometry.fontSize
  // LaTeX's margins are wide, so its page numbers stand far from the edge.
  const getMarginHeight = ({ text }: PageRow): number =>
    (/^\d{1,3}$/.test(text) ? PAGE_NUMBER_MARGIN_HEIGHT : MARGIN_HEIGHT) *
    height
  const topRows = rows
    .slice(0, 2)
    .filter((row) => row.baseline < getMarginHeight(row))
  const bottomRows = rows
    .slice(-3)
    .filter((row) => row.baseline > height - getMarginHeight(row))
  while (
    topRows.length > 0 &&
    !isDetached(topRows[topRows.length - 1], rows[topRows.length])
  )
    topRows.pop()
  while (
    bottomRows.length > 0 &&
    !isDetached(bottomRows[0], rows[rows.length - bottomRows.length - 1])
  )
    bottomRows.shift()
  return [...topRows, ...bottomRows].filter((row) => !isChordNameRow(row))
}

/** Small print on its own below everything else. */
function isFootnote(row: PageRow, rows: PageRow[]): boolean {
  if (rows.length < 2 || row !== rows[rows.length - 1]) return false
  const usualFontSize = getMedian(rows.map(({ geometry }) => geometry.fontSize))
  return (
    row.geometry.fontSize < SMALL_PRINT_RATIO * usualFontSize &&
    row.baseline - rows[rows.length - 2].baseline >
      MIN_FOOTNOTE_DISTANCE * usualFontSize
  )
}

/** Returns each page's fragments without running headers, footers and page numbers. */
export function removeMargins(pages: Page[]): Fragment[][] {
  const rowsByPage = pages.map(({ fragments }) => groupRows(fragments))
  const marginRowsByPage = rowsByPage.map((rows, index) =>
    findMarginRows(rows, pages[index].height),
  )
  const countBySignature = new Map<string, number>()
  for (const signature of marginRowsByPage.flat().map(getSignature)) {
    countBySignature.set(signature, (countBySignature.get(signature) ?? 0) + 1)
  }
  return rowsByPage.map((rows, pageIndex) => {
    const { height } = pages[pageIndex]
    const largestFontSize = rows.reduce(
      (size, row) => Math.max(size, row.geometry.fontSize),
      0,
    )
    const removedRows = marginRowsByPage[pageIndex].filter((row) => {
      const isTitle =
        pageIndex === 0 &&
        row === rows[0] &&
        row.geometry.fontSize === largestFontSize
      const isRepeated = (countBySignature.get(getSignature(row)) ?? 0) > 1
      return (
        PAGE_FURNITURE_PATTERN.test(row.text) ||
        (height !== null && isFootnote(row, rows)) ||
        (height !== null &&
          (row.geometry.fontSize < largestFontSize ||
            (row !== rows[0] && NUMBERED_FOOTER_PATTERN.test(row.text))) &&
          isAtEdge(row, height)) ||
        (isRepeated && !isTitle)
      )
    })
    return rows
      .filter((row) => !removedRows.includes(row))
      .flatMap((row) => row.fragments)
  })
}
