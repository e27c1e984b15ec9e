import { readText } from './projectFiles'

function readMlKitVersions(podspecPath) {
  const pins = readText(`node_modules/${podspecPath}`).matchAll(
    /'GoogleMLKit\/\w+', '(.+)'/g,
  )
  return [...new Set([...pins].map(([, version]) => version))]
}

// CocoaPods installs one version of GoogleMLKit, so `pod install` fails on two pins.
test('text recognition and the code scanner pin the same ML Kit version', () => {
  const [scannerVersion] = readMlKitVersions(
    'react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
  )
  expect(
    readMlKitVersions(
      '@react-native-ml-kit/text-recognition/RNMLKitTextRecognition.podspec',
    ),
  ).toEqual([scannerVersion])
})
