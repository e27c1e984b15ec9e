import type { ComponentType } from 'react'

export interface ScannerCameraProps {
  /** False releases the camera. */
  isActive: boolean
  /** Called for every frame that shows a code, so the same text repeats. */
  onCodeScanned: (text: string) => void
  /** The device has no usable camera, or it failed. */
  onError: () => void
}

/** Reads QR codes. */
export interface CodeScanner {
  /** Prompts only while the system still allows it. Resolves to whether access is granted. */
  requestCameraPermission: () => Promise<boolean>
  hasCameraPermission: () => Promise<boolean>
  /** The rear camera's picture, filling its parent. */
  Camera: ComponentType<ScannerCameraProps>
  /** The text of each code in an image file. */
  scanImage: (path: string) => Promise<string[]>
}
