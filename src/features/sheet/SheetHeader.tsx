import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { getDisplayedKey, getSoundingKey } from '@/domain/sheet/display'
import type { Song } from '@/domain/sheet/model'
import { fonts } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

/** Keeps a detail such as "Capo 2" on one line. */
function joinWords(text: string): string {
  return text.replace(/ /g, '\u00A0')
}

/** The title over "Artist · Key G · 116 BPM · Capo 2 · sounds in A". */
export function SheetHeader({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation(['sheet', 'common'])
  const styles = useStyles()
  const { title, artist, tempo, capo } = song
  const key = getDisplayedKey(song)
  const soundingKey = capo > 0 ? getSoundingKey(song) : null
  const details = [
    artist,
    key && (
      <Text style={styles.key}>
        {joinWords(t('header.key', { key: toTypographicSymbol(key) }))}
      </Text>
    ),
    tempo && joinWords(t('header.tempo', { tempo: Math.round(tempo) })),
    joinWords(capo > 0 ? t('capo.fret', { capo }) : t('capo.none')),
    soundingKey &&
      joinWords(
        t('header.soundingKey', { key: toTypographicSymbol(soundingKey) }),
      ),
  ].filter(Boolean)
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={3}>
        {title || t('common:untitled')}
      </AppText>
      <AppText color="textMuted">
        {details.map((detail, position) => (
          <Fragment key={position}>
            {position > 0 && '\u00A0· '}
            {detail}
          </Fragment>
        ))}
      </AppText>
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  header: { gap: 2 },
  key: { fontFamily: fonts.semibold, color: colors.text },
}))
