import { useWindowDimensions } from 'react-native'
import { layout } from '@/theme/tokens'

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < layout.shortWindowHeight
}
