import type { ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { TabBar } from '@/navigation/TabBar'

export function LibraryScreen(): ReactElement {
  return (
    <Screen bottomBar={<TabBar activeTab="Library" />}>
      <ScreenHeader title="Library" />
    </Screen>
  )
}
