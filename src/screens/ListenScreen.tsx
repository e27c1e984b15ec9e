import type { ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { TabBar } from '@/navigation/TabBar'

export function ListenScreen(): ReactElement {
  return (
    <Screen bottomBar={<TabBar activeTab="Listen" />}>
      <ScreenHeader title="Listen" />
    </Screen>
  )
}
