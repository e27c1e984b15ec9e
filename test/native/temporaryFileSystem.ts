import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createFileSystem } from '@/services/native/fileSystem'
import { createFakeReactNativeFs } from './fakeReactNativeFs'

/** The phone's `FileSystem`, on a directory that is emptied after each test. */
export function setUpTemporaryFileSystem() {
  const directory = mkdtempSync(path.join(tmpdir(), 'earsheet-'))
  afterEach(() => rmSync(directory, { recursive: true, force: true }))
  return createFileSystem(createFakeReactNativeFs(directory))
}
