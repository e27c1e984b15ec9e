import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import {
  FlatList,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from 'react-native'
import { AppText } from '@/components/AppText'
import { LETTER } from '@/domain/export/options'
import { INK_COLORS, type Page } from '@/domain/export/songbook/page'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { ExportContent } from './exportContent'
import { PageView, PRINT_FONTS } from './PageView'

const MIN_PAGE_HEIGHT = 150
const MAX_PAGE_HEIGHT = 400

/** The sheet's title, switches and button, which share the window with the preview. */
const RESERVED_HEIGHT = 500
const NOTICE_HEIGHT = 72

const EXCERPT_WIDTH = 248
const EXCERPT_LINE_COUNT = 200

/** In points of the page. Drawing all of a very long image would delay the sheet. */
const MAX_EXCERPT_HEIGHT = 2400

interface ExportPreviewProps {
  content: ExportContent
  /** Makes room for a notice under the switches. */
  isCompact: boolean
}

/** Shows each PDF page whole. An image or a ChordPro file scrolls, as far as a usual song goes. */
export function ExportPreview({
  content,
  isCompact,
}: ExportPreviewProps): ReactElement {
  const { t } = useTranslation('export')
  const styles = useStyles()
  const freeHeight =
    useWindowDimensions().height -
    RESERVED_HEIGHT -
    (isCompact ? NOTICE_HEIGHT : 0)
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
        <ScrollView
          key={content.format}
          nestedScrollEnabled
          style={[styles.paper, styles.excerpt, { height }]}
        >
          {content.format === 'image' ? (
            <ImageExcerpt page={content.pages[0]} />
          ) : (
            <Text allowFontScaling={false} style={styles.source}>
              {content.text.split('\n', EXCERPT_LINE_COUNT).join('\n')}
            </Text>
          )}
        </ScrollView>
      )}
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={layout.maxBarFontScale}
      >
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

function ImageExcerpt({ page }: { page: Page }): ReactElement {
  const excerpt = useMemo(() => {
    const height = Math.min(page.height, MAX_EXCERPT_HEIGHT)
    return {
      ...page,
      height,
      items: page.items.filter((item) => item.y < height),
    }
  }, [page])
  return <PageView page={excerpt} scale={EXCERPT_WIDTH / page.width} />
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
  excerpt: { width: EXCERPT_WIDTH, flexGrow: 0, alignSelf: 'center' },
  source: {
    padding: spacing.md,
    fontFamily: PRINT_FONTS.monospace,
    fontSize: 8,
    lineHeight: 12,
    color: INK_COLORS.text,
  },
}))
