import { useNavigation } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

export const TAB_NAMES = ['Library', 'Listen', 'Import', 'Settings'] as const
export type TabName = (typeof TAB_NAMES)[number]

export type RouteParams = Record<TabName, undefined> & {
  Sheet: { songId: string }
  ImportPaste: undefined
  ImportReview: undefined
  Scan: undefined
  ReceivedSong: { link: string }
  Sync: undefined
  Privacy: undefined
  Licenses: undefined
}

export type AppNavigation = NativeStackNavigationProp<RouteParams>
export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}

type Route = { name: TabName } | { name: 'Sheet'; params: RouteParams['Sheet'] }

/** Library stays at the bottom of the stack: it keeps its state, and Back returns to it. */
function resetAboveLibrary(navigation: AppNavigation, routes: Route[]): void {
  const libraryKey = navigation.getState().routes[0].key
  navigation.reset({
    index: routes.length,
    routes: [{ name: 'Library', key: libraryKey }, ...routes],
  })
}

export function openTab(navigation: AppNavigation, name: TabName): void {
  resetAboveLibrary(navigation, name === 'Library' ? [] : [{ name }])
}

/** Shows a song in place of the flow that saved it. */
export function openSavedSong(navigation: AppNavigation, songId: string): void {
  resetAboveLibrary(navigation, [{ name: 'Sheet', params: { songId } }])
}
