import AudioLines from 'lucide-react-native/icons/audio-lines'
import Clock from 'lucide-react-native/icons/clock'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Music from 'lucide-react-native/icons/music'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import type { LibraryEntry } from '@/database/library'
import { getSearchTerms, splitByMatches } from '@/domain/library/searchText'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { getDisplayedKey } from '@/domain/sheet/display'
import { formatDuration } from '@/domain/sheet/duration'
import type { Song } from '@/domain/sheet/model'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { formatSongDate } from './formatSongDate'

interface SongRowProps {
  entry: LibraryEntry
  /** The search to mark in the matching line. Empty when the row has none. */
  query: string
  lyricsStatusText: string | null
  isSelected: boolean
  onOpen: (songId: string) => void
  onOpenMenu: (song: Song) => void
}

export const SongRow = memo(function SongRow({
  entry: { song, matchingLine },
  query,
  lyricsStatusText,
  isSelected,
  onOpen,
  onOpenMenu,
}: SongRowProps): ReactElement {
  const { t } = useTranslation('library')
  const styles = useStyles()
  const key = toTypographicSymbol(getDisplayedKey(song) ?? '')
  const date = formatSongDate(song.createdAt, new Date())
  const duration =
    song.durationSec === null ? '' : formatDuration(song.durationSec)
  const subtitle = [song.artist, duration].filter(Boolean).join(' · ')
  const spokenParts = [
    song.title,
    song.artist,
    key && t('row.key', { key }),
    date,
    matchingLine,
    lyricsStatusText,
  ]

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onOpen(song.id)}
        onLongPress={() => onOpenMenu(song)}
        style={styles.content}
      >
        <View style={[styles.keyBadge, isSelected && styles.selectedKeyBadge]}>
          {key ? (
            <AppText
              variant="rowTitle"
              weight="bold"
              color={isSelected ? 'onAccent' : 'accent'}
              maxFontSizeMultiplier={1.1}
            >
              {key}
            </AppText>
          ) : (
            <Icon icon={Music} color={isSelected ? 'onAccent' : 'accent'} />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {song.title}
          </AppText>
          <View style={styles.detail}>
            {song.recordingId && (
              <Icon icon={AudioLines} color="textMuted" size={14} />
            )}
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.text}
            >
              {subtitle}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={layout.maxBarFontScale}
            >
              {date}
            </AppText>
          </View>
          {matchingLine && <MatchingLine line={matchingLine} query={query} />}
          {lyricsStatusText && (
            <View style={styles.detail}>
              <Icon icon={Clock} color="warning" size={14} />
              <AppText variant="caption" color="warning" style={styles.text}>
                {lyricsStatusText}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={t('row.menu', { title: song.title })}
        onPress={() => onOpenMenu(song)}
        style={styles.menuButton}
      >
        <Icon icon={EllipsisVertical} color="textMuted" />
      </Touchable>
    </View>
  )
})

function MatchingLine({
  line,
  query,
}: {
  line: string
  query: string
}): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={2}>
      {splitByMatches(line, getSearchTerms(query)).map(
        ({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="caption" weight="bold" color="accent">
              {text}
            </AppText>
          ) : (
            text
          ),
      )}
    </AppText>
  )
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingLeft: layout.gutter,
    paddingRight: spacing.xs,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  keyBadge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  selectedKeyBadge: { backgroundColor: colors.accent },
  text: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  menuButton: {
    width: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
