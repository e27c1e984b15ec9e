import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'
import type { PdfPageViewProps } from '@/services/import/pdfPageView'
import { convertPathToFileUri } from '../fileUri'

const FIT_WHOLE_PAGE = 2

export function PdfPageView({
  path,
  pageIndex,
  onLoaded,
  onError,
}: PdfPageViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: convertPathToFileUri(path) }}
      page={pageIndex + 1}
      singlePage
      fitPolicy={FIT_WHOLE_PAGE}
      spacing={0}
      trustAllCerts={false}
      onLoadComplete={onLoaded}
      onError={onError}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'white' },
})
