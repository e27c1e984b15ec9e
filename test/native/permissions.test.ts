import {
  readAndroidManifest,
  readPropertyList,
  readAppSources,
} from './projectFiles'

const sources = readAppSources('src/services/native')
const infoPlist = readPropertyList('ios/Earsheet/Info.plist')
const manifest = readAndroidManifest()
const androidPermissions = manifest['uses-permission']
  .filter(({ node }) => node !== 'remove')
  .map(({ name }) => name.replace('android.permission.', ''))

/** What each library API needs. iOS ends an app that calls one with no usage description. */
const REQUIREMENTS = [
  { api: 'createApiClient', android: ['INTERNET'], ios: [] },
  {
    api: 'AudioRecorder',
    android: ['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
    ios: ['NSMicrophoneUsageDescription'],
  },
  {
    api: 'RecordingNotificationManager',
    android: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'POST_NOTIFICATIONS',
    ],
    ios: [],
  },
  {
    api: 'PlaybackNotificationManager',
    android: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'POST_NOTIFICATIONS',
    ],
    ios: [],
  },
  {
    api: 'VisionCamera',
    android: ['CAMERA'],
    ios: ['NSCameraUsageDescription'],
  },
  {
    api: 'launchCamera',
    android: ['CAMERA'],
    ios: ['NSCameraUsageDescription'],
  },
  {
    api: 'launchImageLibrary',
    android: [],
    ios: ['NSPhotoLibraryUsageDescription'],
  },
  // The share sheet offers "Save Image".
  {
    api: 'Share.open',
    android: [],
    ios: ['NSPhotoLibraryAddUsageDescription'],
  },
]

function listRequiredNames(platform) {
  const requirements = REQUIREMENTS.filter(({ api }) => sources.includes(api))
  return requirements.flatMap((requirement) => requirement[platform])
}

test('Android declares exactly the permissions in use', () => {
  const requestedNames = sources.match(/(?<=PERMISSIONS\.)\w+/g) ?? []
  expect(new Set(androidPermissions)).toEqual(
    new Set([...listRequiredNames('android'), ...requestedNames]),
  )
})

test('iOS describes exactly the permissions in use', () => {
  const describedKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && infoPlist[key] !== '',
  )
  expect(new Set(describedKeys)).toEqual(new Set(listRequiredNames('ios')))
})

test('iOS may record in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio')
})

test('Android may record in the background', () => {
  expect(manifest.application[0].service).toContainEqual(
    expect.objectContaining({
      name: 'com.swmansion.audioapi.system.CentralizedForegroundService',
      foregroundServiceType: 'microphone',
    }),
  )
})
