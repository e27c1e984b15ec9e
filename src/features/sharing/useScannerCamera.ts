import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useServices } from '@/runtime/hooks'

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'failed'

interface ScannerCamera {
  status: CameraStatus
  /** False while another screen or app is in front. */
  isActive: boolean
  reportFailure: () => void
  retryCamera: () => void
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Asks for the camera, and notices when the user allows it in the system settings. */
export function useScannerCamera(): ScannerCamera {
  const { appLifecycle, codeScanner } = useServices()
  const [status, setStatus] = useState<CameraStatus>('requesting')
  const isFocused = useIsFocused()
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  )

  useEffect(() => {
    const applyPermission = (request: Promise<boolean>): void => {
      request.then(
        (isGranted) => setStatus(isGranted ? 'ready' : 'denied'),
        () => setStatus('failed'),
      )
    }
    if (status === 'requesting') {
      applyPermission(codeScanner.requestCameraPermission())
    } else if (status === 'denied') {
      return appLifecycle.subscribeToForeground(() =>
        applyPermission(codeScanner.hasCameraPermission()),
      )
    }
  }, [appLifecycle, codeScanner, status])

  return {
    status,
    isActive: isFocused && !isInBackground,
    reportFailure: () => setStatus('failed'),
    retryCamera: () => setStatus('requesting'),
  }
}
