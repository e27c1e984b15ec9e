import { useQuery } from '@tanstack/react-query'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, ScrollView, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { useServices } from '@/runtime/hooks'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { Original } from './readInput'

const A4_ASPECT_RATIO = 210 / 297
const ZOOM_FACTOR = 2

interface PageProps {
  path: string
  width: number
}

function ImagePage({ path, width }: PageProps): ReactElement | null {
  const { t } = useTranslation('import')
  const { fileSystem } = useServices()
  const { data: image, isError } = useQuery({
    queryKey: ['importOriginal', path],
    gcTime: 0,
    async queryFn() {
      const uri = await fileSystem.getUri(path)
      const aspectRatio = await new Promise<number>((resolve, reject) => {
        Image.getSize(
          uri,
          (imageWidth, imageHeight) => resolve(imageWidth / imageHeight),
          reject,
        )
      })
      return { uri, aspectRatio }
    },
  })
  if (isError)
    return <AppText color="textMuted">{t('preview.originalFailed')}</AppText>
  if (!image) return null
  return (
    <Image
      accessible
      aria-label={t('preview.original')}
      source={{ uri: image.uri }}
      style={{ width, height: width / image.aspectRatio }}
    />
  )
}

function PdfPage({ path, width }: PageProps): ReactElement {
  const { t } = useTranslation('import')
  const { PdfPageView } = useServices()
  const [hasFailed, setHasFailed] = useState(false)
  if (hasFailed)
    return <AppText color="textMuted">{t('preview.originalFailed')}</AppText>
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.original')}
      style={{ width, height: width / A4_ASPECT_RATIO, pointerEvents: 'none' }}
    >
      <PdfPageView
        key={width}
        path={path}
        pageIndex={0}
        onError={() => setHasFailed(true)}
      />
    </View>
  )
}

/** The photo or PDF page that a sheet was read from. It fills its parent. */
export function OriginalPane({
  originals,
}: {
  originals: Original[]
}): ReactElement {
  const { t } = useTranslation('import')
  const styles = useStyles()
  const [paneWidth, setPaneWidth] = useState(0)
  const [isZoomed, setIsZoomed] = useState(false)
  const width = paneWidth * (isZoomed ? ZOOM_FACTOR : 1)
  return (
    <View
      style={styles.pane}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
    >
      <ScrollView nestedScrollEnabled>
        <ScrollView horizontal scrollEnabled={isZoomed}>
          <View style={styles.pages}>
            {width > 0 &&
              originals.map(({ kind, path }) =>
                kind === 'pdf' ? (
                  <PdfPage key={path} path={path} width={width} />
                ) : (
                  <ImagePage key={path} path={path} width={width} />
                ),
              )}
          </View>
        </ScrollView>
      </ScrollView>
      <IconButton
        variant="secondary"
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'preview.zoomOut' : 'preview.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  pane: {
    flex: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
  },
  pages: { gap: spacing.sm },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}))
