import { AxiosError } from 'axios'
import { createApiClient } from '@/api/client'
import { createOnlineRecognizer } from '@/api/lyricsApi'
import { encodeWav } from '@/domain/audio/wav'
import {
  CHUNK_SAMPLE_RATE,
  ChunkRejectedError,
} from '@/domain/lyrics/recognizer'
import { setUpTemporaryFileSystem } from '../../../test/native/temporaryFileSystem'
import { createFileUploadAdapter } from './fileUploadAdapter'
import { convertFileUriToPath } from './fileUri'

const fileSystem = setUpTemporaryFileSystem()
const uploadDirectory = `${fileSystem.cacheDirectory}/uploads`
const transcript = { language: null, segments: [] }
const chunk = {
  index: 1,
  offsetSec: 28,
  samples: Int16Array.from(
    { length: 30 * CHUNK_SAMPLE_RATE },
    (_, index) => index * 7,
  ),
}

const acceptRequest = async () => ({
  status: 200,
  data: JSON.stringify(transcript),
})

async function refuseRequest(request) {
  throw new AxiosError('Status 413', undefined, request, null, { status: 413 })
}

function createClient(sendRequest, clientFileSystem = fileSystem) {
  const apiClient = createApiClient('https://server.test')
  apiClient.defaults.adapter = createFileUploadAdapter(
    sendRequest,
    clientFileSystem,
  )
  return apiClient
}

const uploadChunk = (...clientArguments) =>
  createOnlineRecognizer(createClient(...clientArguments)).recognizeChunk(
    chunk,
    'en',
  )

const listUploadFiles = () => fileSystem.listDirectory(uploadDirectory)

test('sends a chunk as the URI of a file that holds its WAV', async () => {
  let fileBytes
  await uploadChunk(async ({ data }) => {
    fileBytes = await fileSystem.readBytes(convertFileUriToPath(data.uri))
    return acceptRequest()
  })

  const expectedBytes = encodeWav(chunk.samples, CHUNK_SAMPLE_RATE)
  expect(Buffer.compare(fileBytes, expectedBytes)).toBe(0)
})

test("keeps the request's query, content type and timeout", async () => {
  const sendRequest = jest.fn(acceptRequest)

  await uploadChunk(sendRequest)

  expect(sendRequest.mock.calls[0][0]).toMatchObject({
    params: { index: 1, offsetSec: 28, language: 'en' },
    headers: { 'Content-Type': 'audio/wav' },
    timeout: 20_000,
  })
})

test('resolves with the parsed response', async () => {
  expect(await uploadChunk(acceptRequest)).toEqual(transcript)
})

test("passes on the server's refusal", async () => {
  await expect(uploadChunk(refuseRequest)).rejects.toThrow(ChunkRejectedError)
})

test.each([
  ['accepted', acceptRequest],
  ['refused', refuseRequest],
])('removes the file once the request is %s', async (_name, sendRequest) => {
  await Promise.allSettled([uploadChunk(sendRequest)])

  expect(await listUploadFiles()).toEqual([])
})

test('removes the part of a file whose write failed', async () => {
  const fullFileSystem = {
    ...fileSystem,
    async writeBytes(path, bytes) {
      await fileSystem.writeBytes(path, bytes.subarray(0, 100))
      throw new Error('ENOSPC')
    },
  }

  await expect(uploadChunk(acceptRequest, fullFileSystem)).rejects.toThrow(
    'ENOSPC',
  )
  expect(await listUploadFiles()).toEqual([])
})

test('removes a file that an earlier launch left', async () => {
  await fileSystem.writeText(`${uploadDirectory}/stale`, 'audio')

  await uploadChunk(acceptRequest)

  expect(await listUploadFiles()).toEqual([])
})

test('sends a JSON body from memory', async () => {
  const sendRequest = jest.fn(acceptRequest)

  await createClient(sendRequest).post('/sync', { cursor: 1 })

  expect(sendRequest.mock.calls[0][0].data).toBe('{"cursor":1}')
})
