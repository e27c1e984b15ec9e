import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker'
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker'
import { LIMITS } from '@/domain/import/limits'
import type {
  PickedItem,
  PickResult,
  SheetPicker,
} from '@/services/import/sheetPicker'
import { isStorageFullError } from '@/services/storageFull'
import { convertFileUriToPath } from '../fileUri'
import { codeScanner } from '../sharing/codeScanner'

/** Enough for small print on a whole page, and far less memory than a full photo. */
const MAX_PHOTO_SIZE = 3000

const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Gives JPEG in place of HEIC.
  assetRepresentationMode: 'compatible',
}

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (didCancel) return { status: 'cancelled' }
  if (errorCode === 'permission') return { status: 'denied' }
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' }
  if (errorCode) throw new Error(`Image picker failed: ${errorMessage}`)
  const items = assets.map(({ uri, fileName: name = '', type }): PickedItem =>
    uri
      ? {
          kind: 'file',
          file: {
            path: convertFileUriToPath(uri),
            name,
            mimeType: type ?? null,
          },
        }
      : { kind: 'unreadableFile', name },
  )
  return { status: 'picked', items }
}

async function takePhoto(): Promise<PickResult> {
  // The picker never asks: Android would refuse the intent, and iOS show a black viewfinder.
  if (!(await codeScanner.requestCameraPermission()))
    return { status: 'denied' }
  return toPickResult(
    await launchCamera({
      ...IMAGE_OPTIONS,
      maxWidth: MAX_PHOTO_SIZE,
      maxHeight: MAX_PHOTO_SIZE,
      quality: 0.9,
    }),
  )
}

async function copyDocument({
  uri,
  name,
  type,
  size,
}: DocumentPickerResponse): Promise<PickedItem> {
  if ((size ?? 0) > LIMITS.fileSize.max)
    return { kind: 'oversizedFile', name: name ?? '' }
  // Each copy gets its own directory, and the provider's name is never used as a path.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'sheet' }],
    destination: 'cachesDirectory',
  })
  const error = copy.status === 'error' && new Error(copy.copyError)
  // The next files would fail too, and the cause is not theirs.
  if (error && isStorageFullError(error)) throw error
  return copy.status === 'success'
    ? {
        kind: 'file',
        file: {
          path: convertFileUriToPath(copy.localUri),
          name: name ?? '',
          mimeType: type,
        },
      }
    : { kind: 'unreadableFile', name: name ?? '' }
}

async function pickFiles(): Promise<PickResult> {
  try {
    // ChordPro has no registered type, so a filter would grey out its files.
    const documents = await pick({
      type: [types.allFiles],
      allowMultiSelection: true,
    })
    const items: PickedItem[] = []
    for (const document of documents) items.push(await copyDocument(document))
    return { status: 'picked', items }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return { status: 'cancelled' }
    throw error
  }
}

export const sheetPicker: SheetPicker = {
  takePhoto,
  pickImages: async (maxCount) =>
    toPickResult(
      await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: maxCount }),
    ),
  pickFiles,
}
