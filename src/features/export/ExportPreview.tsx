import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Text, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { LETTER } from '@/domain/export/options'
import { INK_COLORS, type Page } from '@/domain/export/songbook/page'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { ExportContent } from './exportContent'
import { PageView, PRINT_FONTS } from './PageView'

const MIN_PAGE_HEIGHT = 150
const MAX_PAGE_HEIGHT = 400

/** The sheet's title, switches and button, which share the window with the preview. */
const RESERVED_HEIGHT = 500

const EXCERPT_WIDTH = 248
const EXCERPT_LINE_COUNT = 40

/** Shows each PDF page whole, and the beginning of an image or a ChordPro file. */
export function ExportPreview({
  content,
}: {
  content: ExportContent
}): ReactElement {
  const { t } = useTranslation('export')
  const styles = useStyles()
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT
  const height = Math.min(
    Math.max(freeHeight, MIN_PAGE_HEIGHT),
    MAX_PAGE_HEIGHT,
  )

  const summary =
    content.format === 'chordPro'
      ? t('summaries.chordPro')
      : t(`summaries.${content.format}`, {
          count: content.pages.length,
          paperSize: t(
            content.format === 'pdf' && content.paper === LETTER
              ? 'paperSizes.letter'
              : 'paperSizes.a4',
          ),
        })

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('preview')}: ${summary}`}
      style={styles.panel}
    >
      {content.format === 'pdf' ? (
        <PageList pages={content.pages} height={height} />
      ) : (
        <View style={[styles.paper, styles.excerpt, { height }]}>
          {content.format === 'image' ? (
            <ImageExcerpt page={content.pages[0]} height={height} />
          ) : (
            <Text allowFontScaling={false} style={styles.source}>
              {content.text.split('\n', EXCERPT_LINE_COUNT).join('\n')}
            </Text>
          )}
        </View>
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {summary}
      </AppText>
    </View>
  )
}

function PageList({
  pages,
  height,
}: {
  pages: Page[]
  height: number
}): ReactElement {
  const styles = useStyles()
  return (
    <FlatList
      horizontal
      data={pages}
      extraData={height}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pageList}
      renderItem={({ item: page }) => (
        <View style={styles.paper}>
          <PageView page={page} scale={height / page.height} />
        </View>
      )}
    />
  )
}

function ImageExcerpt({
  page,
  height,
}: {
  page: Page
  height: number
}): ReactElement {
  const scale = EXCERPT_WIDTH / page.width
  const excerpt = useMemo(
    () => ({
      ...page,
      height: height / scale,
      items: page.items.filter((item) => item.y * scale < height),
    }),
    [page, height, scale],
  )
  return <PageView page={excerpt} scale={scale} />
}

const useStyles = createUseStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pageList: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  paper: {
    marginVertical: spacing.sm,
    backgroundColor: INK_COLORS.paper,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  excerpt: { width: EXCERPT_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  source: {
    padding: spacing.md,
    fontFamily: PRINT_FONTS.monospace,
    fontSize: 8,
    lineHeight: 12,
    color: INK_COLORS.text,
  },
}))
