export interface PdfPageViewProps {
  path: string
  pageIndex: number
  /** Drawing has begun. A phone's viewer goes on in the background, and reports no end. */
  onLoaded?: () => void
  onError?: (error: unknown) => void
}
