import { type Folder, MAX_FOLDER_NAME_LENGTH } from '../sheet/model'

export type FolderNameProblem = 'empty' | 'tooLong' | 'taken'

export function findFolderNameProblem(
  name: string,
  otherFolders: Folder[],
): FolderNameProblem | null {
  const trimmedName = name.trim()
  if (trimmedName === '') return 'empty'
  if ([...trimmedName].length > MAX_FOLDER_NAME_LENGTH) return 'tooLong'
  const isTaken = otherFolders.some(
    (folder) => folder.name.toLowerCase() === trimmedName.toLowerCase(),
  )
  return isTaken ? 'taken' : null
}
