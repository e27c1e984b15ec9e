import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import type { RouteParams } from '@/navigation/routes'
import { ImportPasteScreen } from './ImportPasteScreen'
import { ImportReviewScreen } from './ImportReviewScreen'
import { ImportScreen } from './ImportScreen'
import { LibraryScreen } from './LibraryScreen'
import { LicensesScreen } from './LicensesScreen'
import { ListenScreen } from './ListenScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { ReceivedSongScreen } from './ReceivedSongScreen'
import { ScanScreen } from './ScanScreen'
import { SettingsScreen } from './SettingsScreen'
import { SheetScreen } from './SheetScreen'
import { SyncScreen } from './SyncScreen'

const Stack = createNativeStackNavigator<RouteParams>()

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      {/* Each tab draws the same bar, so that switching looks like no navigation. */}
      <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Listen" component={ListenScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
      <Stack.Screen name="Sheet" component={SheetScreen} />
      <Stack.Screen name="ImportPaste" component={ImportPasteScreen} />
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="ReceivedSong" component={ReceivedSongScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  )
}
