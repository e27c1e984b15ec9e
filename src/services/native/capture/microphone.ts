import { Platform } from 'react-native'
import {
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api'
import type {
  Microphone,
  MicrophoneOptions,
  MicrophoneStream,
} from '@/services/capture/microphone'
import NativeMicrophoneStatus from '../specs/NativeMicrophoneStatusAndroid'
import { isBlockSilenced } from './isBlockSilenced'

const BLOCKS_PER_SEC = 10

type EndSession = () => Promise<void>

async function beginIosSession({
  onInterruption,
}: MicrophoneOptions): Promise<EndSession> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    // Turns off the gain control and filtering that suit speech and distort music.
    iosMode: 'measurement',
    // The song may be playing in another app on this phone.
    iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  })
  await AudioManager.setAudioSessionActivity(true)
  AudioManager.observeAudioInterruptions(true)
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') onInterruption()
    },
  )
  return async () => {
    subscription.remove()
    AudioManager.observeAudioInterruptions(false)
    await AudioManager.setAudioSessionActivity(false)
  }
}

/**
 * The notification runs the foreground service that records in the background.
 * Observing interruptions would take the audio focus, which pauses a song that
 * another app is playing, so `isBlockSilenced` detects a call instead.
 */
async function beginAndroidSession({
  notification,
  onStopRequest,
}: MicrophoneOptions): Promise<EndSession> {
  await RecordingNotificationManager.show({
    title: notification.title,
    contentText: notification.message,
    smallIconResourceName: 'ic_notification',
    usesChronometer: true,
    paused: false,
    // The library always shows its pause action, and a song has no pause.
    pauseActionTitle: notification.stopLabel,
  })
  const subscription = RecordingNotificationManager.addEventListener(
    'recordingNotificationPause',
    onStopRequest,
  )
  return async () => {
    subscription.remove()
    await RecordingNotificationManager.hide()
  }
}

async function startRecorder(
  recorder: AudioRecorder,
  { sampleRate, onBlock, onInterruption }: MicrophoneOptions,
): Promise<void> {
  recorder.onError(onInterruption)
  const registration = recorder.onAudioReady(
    { sampleRate, bufferLength: sampleRate / BLOCKS_PER_SEC, channelCount: 1 },
    ({ buffer }) => {
      const block = {
        samples: buffer.getChannelData(0),
        sampleRate: buffer.sampleRate,
      }
      if (isBlockSilenced(block, NativeMicrophoneStatus)) onInterruption()
      else onBlock(block)
    },
  )
  const result =
    registration.status === 'error' ? registration : await recorder.start()
  if (result.status === 'error')
    throw new Error(`AudioRecorder failed to start: ${result.message}`)
}

async function openMicrophone(
  options: MicrophoneOptions,
): Promise<MicrophoneStream> {
  const recorder = new AudioRecorder()
  const endSession = await (
    Platform.OS === 'ios' ? beginIosSession : beginAndroidSession
  )(options)

  async function close(): Promise<void> {
    // An error result only means that the system has stopped the recorder already.
    await recorder.stop()
    recorder.clearOnAudioReady()
    recorder.clearOnError()
    await endSession()
  }

  try {
    await startRecorder(recorder, options)
  } catch (error) {
    await close()
    throw error
  }
  return { close }
}

async function requestPermission(): Promise<boolean> {
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted')
    return true
  const isGranted =
    (await AudioManager.requestRecordingPermissions()) === 'Granted'
  // Recording works without it, but Android then hides the notification and its Stop button.
  if (isGranted && Platform.OS === 'android')
    await AudioManager.requestNotificationPermissions()
  return isGranted
}

export const microphone: Microphone = {
  requestPermission,
  open: openMicrophone,
}
