import type { ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { SongSheet } from '@/features/sheet/SongSheet'
import type { ScreenProps } from '@/navigation/routes'

export function SheetScreen({
  navigation,
  route,
}: ScreenProps<'Sheet'>): ReactElement {
  return (
    <Screen isFullSize>
      <SongSheet
        songId={route.params.songId}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  )
}
