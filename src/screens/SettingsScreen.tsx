import type { ReactElement } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { TabBar } from '@/navigation/TabBar'

export function SettingsScreen(): ReactElement {
  return (
    <Screen bottomBar={<TabBar activeTab="Settings" />}>
      <ScreenHeader title="Settings" />
    </Screen>
  )
}
