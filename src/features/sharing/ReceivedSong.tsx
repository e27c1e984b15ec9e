import { useMutation, useQuery } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showError } from '@/components/toast'
import { findIdenticalSongId } from '@/database/duplicates'
import { createSongDocument, type SheetDraft } from '@/domain/sheet/draft'
import { mergeTablature } from '@/features/sheet/mergeTablature'
import { SheetHeader } from '@/features/sheet/SheetHeader'
import { SheetLine } from '@/features/sheet/SheetLine'
import { useSheetAppearance } from '@/features/sheet/useSheetAppearance'
import { saveNewSongs } from '@/features/unlock/saveNewSongs'
import { useSongAllowance } from '@/features/unlock/useSongAllowance'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'
import { generateId } from '@/services/generateId'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'

interface ReceivedSongProps {
  draft: SheetDraft
  header: ReactNode
  onOpenSong: (songId: string) => void
}

/** Previews a song from a link. Only saving it uses a free song. */
export function ReceivedSong({
  draft,
  header,
  onOpenSong,
}: ReceivedSongProps): ReactElement {
  const { t } = useTranslation('sharing')
  const styles = useStyles()
  const runtime = useRuntime()
  const { requestAllowance } = useSongAllowance()
  const document = useMemo(
    () =>
      createSongDocument(draft, {
        source: 'shared',
        createdAt: new Date().toISOString(),
        generateId,
      }),
    [draft],
  )
  const lines = useMemo(() => mergeTablature(document.lines), [document])
  const appearance = useSheetAppearance(document.song)

  const identicalSong = useQuery({
    queryKey: [...queryKeys.library, 'identicalSong', document.song.id],
    queryFn: () =>
      runtime.database.read((connection) =>
        findIdenticalSongId(connection, draft),
      ),
  })
  const saving = useMutation({
    async mutationFn() {
      if ((await requestAllowance()) === 0) return
      await saveNewSongs(runtime, [document])
      onOpenSong(document.song.id)
    },
    onError: (error) => showError(error, t('received.saveFailed')),
  })
  const savedSongId =
    identicalSong.data !== document.song.id && identicalSong.data

  const bottomBar = (
    <BottomBar>
      {savedSongId ? (
        <>
          <Notice
            icon={CircleCheck}
            tone="neutral"
            message={t('received.alreadySaved')}
          />
          <Button
            label={t('received.open')}
            onPress={() => onOpenSong(savedSongId)}
          />
        </>
      ) : (
        <Button
          label={t('received.save')}
          isBusy={identicalSong.isPending || saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
    </BottomBar>
  )

  return (
    <Screen bottomBar={bottomBar}>
      {header}
      <FlatList
        data={lines}
        initialNumToRender={30}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.songHeader}>
            <SheetHeader song={document.song} />
          </View>
        }
        renderItem={({ item }) => (
          <SheetLine line={item} appearance={appearance} />
        )}
      />
    </Screen>
  )
}

const useStyles = createUseStyles((colors) => ({
  content: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xxl },
  songHeader: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}))
