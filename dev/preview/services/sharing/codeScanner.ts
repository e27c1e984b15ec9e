import type { FileSystem } from '@/services/fileSystem'
import type { CodeScanner } from '@/services/sharing/codeScanner'
import { readCodes } from './readCodes'
import { closeCamera, openCamera, ScannerCamera } from './ScannerCamera'

/** Any failure but a refusal is the camera view's to report. */
function requestCameraPermission(): Promise<boolean> {
  return openCamera().then(
    (stream) => {
      closeCamera(stream)
      return true
    },
    (error: DOMException) => error.name !== 'NotAllowedError',
  )
}

export function createCodeScanner(fileSystem: FileSystem): CodeScanner {
  return {
    Camera: ScannerCamera,
    requestCameraPermission,
    hasCameraPermission: async () =>
      (await navigator.permissions.query({ name: 'camera' })).state ===
      'granted',
    scanImage: async (path) => readCodes(await fileSystem.readBytes(path)),
  }
}
