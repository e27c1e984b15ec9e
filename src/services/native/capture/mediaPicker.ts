import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'
import type { MediaPicker } from '@/services/capture/mediaPicker'
import type { LocalFile } from '@/services/fileSystem'
import { convertFileUriToPath } from '../fileUri'

async function pickFromFiles(): Promise<LocalFile | null> {
  try {
    const [{ uri, name, type }] = await pick({
      type: [types.audio, types.video],
    })
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error')
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`)
    return {
      path: convertFileUriToPath(copy.localUri),
      name: name ?? '',
      mimeType: type,
    }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null
    throw error
  }
}

/** The system's picker runs outside the app, so it needs no permission. */
async function pickFromPhotoLibrary(): Promise<LocalFile | null> {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'video',
      // Spares iOS from transcoding a picture that the app never shows.
      assetRepresentationMode: 'current',
    })
  if (didCancel) return null
  const video = assets?.[0]
  if (!video?.uri)
    throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`)
  return {
    path: convertFileUriToPath(video.uri),
    name: video.fileName ?? '',
    mimeType: video.type ?? 'video/mp4',
  }
}

export const mediaPicker: MediaPicker = { pickFromFiles, pickFromPhotoLibrary }
