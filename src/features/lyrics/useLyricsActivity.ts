import { useStore } from 'zustand'
import { selectLyricsPath } from '@/domain/lyrics/selectPath'
import { useConnectionType, useSetting } from '@/runtime/hooks'
import { useOnDeviceRecognizer } from '../lyricsModel/useOnDeviceRecognizer'
import { useLyricsQueue } from './LyricsProvider'

export type LyricsActivity =
  'recognizing' | 'needsConsent' | 'offline' | 'serverFailed' | 'deviceFailed'

/** What happens now to the lyrics that this device has yet to recognize. */
export function useLyricsActivity(): LyricsActivity {
  const isBackingOff = useStore(
    useLyricsQueue().store,
    (state) => state.isBackingOff,
  )
  const path = selectLyricsPath({
    hasOnDeviceModel: useOnDeviceRecognizer() !== null,
    hasConsent: useSetting('onlineLyricsConsent') === true,
    isConnected: useConnectionType() !== 'offline',
  })
  if (path === 'needsConsent' || path === 'offline') return path
  if (!isBackingOff) return 'recognizing'
  return path === 'device' ? 'deviceFailed' : 'serverFailed'
}
