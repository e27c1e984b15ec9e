import type { LyricsModelConfig } from '@/services/appConfig'
import type { FileSystem } from '@/services/fileSystem'

export interface ModelPaths {
  /** Android's backup rules exclude this directory by name. */
  directory: string
  /** Exists only after its checksum has matched. */
  model: string
  /** The bytes so far. Its size is where the download resumes. */
  part: string
  range: string
  /** Exists while the user wants the download, so that it resumes after a restart. */
  request: string
}

/** Names carry the checksum, so the files of another release's model are never reused. */
export function getModelPaths(
  fileSystem: FileSystem,
  { sha256 }: LyricsModelConfig,
): ModelPaths {
  const directory = `${fileSystem.documentsDirectory}/lyrics-model`
  return {
    directory,
    model: `${directory}/${sha256}.bin`,
    part: `${directory}/${sha256}.part`,
    range: `${directory}/range.tmp`,
    request: `${directory}/${sha256}.requested`,
  }
}

export async function getSizeOrZero(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  return (await fileSystem.exists(path)) ? fileSystem.getSize(path) : 0
}

/** Removes what an interrupted range or an earlier model left behind. */
export async function removeStaleFiles(
  fileSystem: FileSystem,
  { directory, model, part, request }: ModelPaths,
): Promise<void> {
  for (const name of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`
    if (![model, part, request].includes(path)) await fileSystem.remove(path)
  }
}
