import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { StyleSheet } from 'react-native'
import {
  Camera,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera'
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner'
import type { ScannerCameraProps } from '@/services/sharing/codeScanner'

/** One array for all renders: a new one would rebuild the camera's output. */
export const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code']

/** The library's own `CodeScanner` throws while the list of cameras is loading. */
export function ScannerCamera({
  isActive,
  onCodeScanned,
  onError,
}: ScannerCameraProps): ReactElement | null {
  const device = useCameraDevice('back')
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A song's code has up to 177 modules a side, too many for a preview frame.
    outputResolution: 'full',
    onBarcodeScanned: (barcodes) => {
      for (const { rawValue } of barcodes) {
        if (rawValue) onCodeScanned(rawValue)
      }
    },
    onError,
  })

  const reportError = useEffectEvent(onError)
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      (factory) => {
        if (!factory.getDefaultCamera('back')) reportError()
      },
      () => reportError(),
    )
  }, [])

  if (!device) return null
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  )
}
