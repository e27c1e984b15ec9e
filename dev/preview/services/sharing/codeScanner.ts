import type { FileSystem } from '@/services/fileSystem'
import type { CodeScanner } from '@/services/sharing/codeScanner'
import { switches } from '../../switches'
import { readCodes } from './readCodes'
import { closeCamera, openCamera, ScannerCamera } from './ScannerCamera'

/** Any failure but a refusal is the camera view's to report. */
async function requestCameraPermission(): Promise<boolean> {
  if (switches.getState().permissions === 'denied') return false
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
    hasCameraPermission: requestCameraPermission,
    scanImage: async (path) => readCodes(await fileSystem.readBytes(path)),
  }
}
