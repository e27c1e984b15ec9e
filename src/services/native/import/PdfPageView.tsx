import { type ReactElement, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'
import type { PdfPageViewProps } from '@/services/import/pdfPageView'
import { convertPathToFileUri } from '../fileUri'

/** The viewer draws on a background thread after loading, and reports no end to it. */
const RENDER_DELAY_MS = 1200
const FIT_WHOLE_PAGE = 2

export function PdfPageView({
  path,
  pageIndex,
  onRendered,
  onError,
}: PdfPageViewProps): ReactElement {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])

  function scheduleRendered(): void {
    clearTimeout(timer.current)
    if (onRendered) timer.current = setTimeout(onRendered, RENDER_DELAY_MS)
  }

  return (
    <Pdf
      source={{ uri: convertPathToFileUri(path) }}
      page={pageIndex + 1}
      singlePage
      fitPolicy={FIT_WHOLE_PAGE}
      spacing={0}
      trustAllCerts={false}
      onLoadComplete={scheduleRendered}
      onError={onError}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'white' },
})
