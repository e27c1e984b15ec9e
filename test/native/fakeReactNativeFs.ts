import * as fs from 'node:fs/promises'
import path from 'node:path'

async function refuseExistingFile(filePath) {
  await fs.writeFile(filePath, '', { flag: 'wx' })
}

/** react-native-fs on a real directory, as strict in each call as the stricter platform. */
export function createFakeReactNativeFs(rootDirectory) {
  return {
    DocumentDirectoryPath: path.join(rootDirectory, 'documents'),
    CachesDirectoryPath: path.join(rootDirectory, 'caches'),
    stat: fs.stat,
    readdir: fs.readdir,
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    appendFile: fs.appendFile,
    mkdir: (directory) => fs.mkdir(directory, { recursive: true }),
    unlink: (filePath) => fs.rm(filePath, { recursive: true }),
    exists: (filePath) =>
      fs.stat(filePath).then(
        () => true,
        () => false,
      ),
    async read(filePath, length, position, encoding) {
      const bytes = await fs.readFile(filePath)
      if (position >= bytes.length)
        throw new Error(
          `position ${position} is past the file's ${bytes.length} bytes`,
        )
      const end = length === 0 ? undefined : position + length
      return bytes.subarray(position, end).toString(encoding)
    },
    async write(filePath, content, position, encoding) {
      const file = await fs.open(filePath, 'r+')
      await file.write(content, position, encoding)
      await file.close()
    },
    async moveFile(sourcePath, destinationPath) {
      await refuseExistingFile(destinationPath)
      await fs.rename(sourcePath, destinationPath)
    },
  }
}
