import { Images } from 'react-native-nitro-image'
import { VisionCamera } from 'react-native-vision-camera'
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner'
import type { CodeScanner } from '@/services/sharing/codeScanner'
import { BARCODE_FORMATS, ScannerCamera } from './ScannerCamera'

async function hasCameraPermission(): Promise<boolean> {
  return VisionCamera.cameraPermissionStatus === 'authorized'
}

async function scanImage(path: string): Promise<string[]> {
  const image = await Images.loadFromFileAsync(path)
  const scanner = createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS })
  try {
    const barcodes = await scanner.scanCodesInImageAsync(image)
    return barcodes.flatMap(({ rawValue }) => rawValue ?? [])
  } finally {
    image.dispose()
    scanner.dispose()
  }
}

export const codeScanner: CodeScanner = {
  Camera: ScannerCamera,
  hasCameraPermission,
  requestCameraPermission: async () =>
    (await hasCameraPermission()) || VisionCamera.requestCameraPermission(),
  scanImage,
}
