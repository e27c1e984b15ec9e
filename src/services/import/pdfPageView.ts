export interface PdfPageViewProps {
  path: string
  pageIndex: number
  /** The page is drawn, so that a capture of the view shows it. */
  onRendered?: () => void
  onError?: (error: unknown) => void
}
