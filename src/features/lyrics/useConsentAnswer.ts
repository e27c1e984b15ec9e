import { showError } from '@/components/toast'
import { useRuntime } from '@/runtime/hooks'

/** Returns the function that stores whether audio may be sent for online lyrics. */
export function useConsentAnswer(): (isAllowed: boolean) => void {
  const { settings } = useRuntime()
  return (onlineLyricsConsent) =>
    void settings.update({ onlineLyricsConsent }).catch(showError)
}
