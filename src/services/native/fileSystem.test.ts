import { setUpTemporaryFileSystem } from '../../../test/native/temporaryFileSystem'
import { createFileSystem, WRITE_STEP_BYTE_COUNT } from './fileSystem'

const fileSystem = setUpTemporaryFileSystem()
const filePath = `${fileSystem.documentsDirectory}/nested/file.bin`
const otherPath = `${fileSystem.cacheDirectory}/nested/other.bin`

const readNumbers = async (path, range) => [
  ...(await fileSystem.readBytes(path, range)),
]

beforeEach(() => fileSystem.writeBytes(filePath, Uint8Array.of(0, 1, 254, 255)))

test('reads back the written bytes', async () => {
  expect(await readNumbers(filePath)).toEqual([0, 1, 254, 255])
})

test('writes only the viewed part of a buffer', async () => {
  await fileSystem.writeBytes(
    otherPath,
    Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
  )
  expect(await readNumbers(otherPath)).toEqual([2, 3])
})

test('replaces a longer file', async () => {
  await fileSystem.writeBytes(filePath, Uint8Array.of(9))
  expect(await readNumbers(filePath)).toEqual([9])
})

test.each([0, WRITE_STEP_BYTE_COUNT, 2 * WRITE_STEP_BYTE_COUNT + 1])(
  'writes a file of %i bytes',
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 251)
    await fileSystem.writeBytes(otherPath, bytes)
    expect(Buffer.compare(await fileSystem.readBytes(otherPath), bytes)).toBe(0)
  },
)

test('hands a long write to the library in steps', async () => {
  const fs = { mkdir: jest.fn(), appendFile: jest.fn() }
  await createFileSystem(fs).appendBytes(
    otherPath,
    new Uint8Array(WRITE_STEP_BYTE_COUNT + 1),
  )
  expect(
    fs.appendFile.mock.calls.map(([, base64]) => atob(base64).length),
  ).toEqual([WRITE_STEP_BYTE_COUNT, 1])
})

test('writes text as UTF-8', async () => {
  await fileSystem.writeText(otherPath, 'B♭')
  expect(await readNumbers(otherPath)).toEqual([0x42, 0xe2, 0x99, 0xad])
})

test.each([
  [{ offset: 1, length: 2 }, [1, 254]],
  [{ offset: 3, length: 10 }, [255]],
  [{ offset: 4, length: 10 }, []],
  [{ offset: 0, length: 0 }, []],
])('reads the range %j', async (range, expectedBytes) => {
  expect(await readNumbers(filePath, range)).toEqual(expectedBytes)
})

test('appends to a file whose directory is absent', async () => {
  await fileSystem.appendBytes(otherPath, Uint8Array.of(1))
  await fileSystem.appendBytes(otherPath, Uint8Array.of(2))
  expect(await readNumbers(otherPath)).toEqual([1, 2])
})

test('overwrites part of a file', async () => {
  await fileSystem.writeBytesAt(filePath, Uint8Array.of(9), 1)
  expect(await readNumbers(filePath)).toEqual([0, 9, 254, 255])
})

describe('moveFile', () => {
  test('replaces the destination', async () => {
    await fileSystem.writeText(otherPath, 'old')
    await fileSystem.moveFile(filePath, otherPath)
    expect(await readNumbers(otherPath)).toEqual([0, 1, 254, 255])
  })

  test('keeps the destination when the source is absent', async () => {
    await expect(fileSystem.moveFile(otherPath, filePath)).rejects.toThrow(
      'ENOENT',
    )
    expect(await fileSystem.getSize(filePath)).toBe(4)
  })

  test('keeps a file that is its own destination', async () => {
    await fileSystem.moveFile(filePath, filePath)
    expect(await fileSystem.getSize(filePath)).toBe(4)
  })
})

test('lists an absent directory as empty', async () => {
  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([])
})

test('removes an absent file without an error', async () => {
  await expect(fileSystem.remove(otherPath)).resolves.toBeUndefined()
})
