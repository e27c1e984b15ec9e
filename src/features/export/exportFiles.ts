import { createFileBaseName } from '@/domain/export/fileName'
import type { ExportFormat } from '@/domain/export/options'
import { i18n } from '@/i18n'
import type { FileSystem } from '@/services/fileSystem'

export const FILE_TYPES: Record<
  ExportFormat,
  { extension: string; mimeType: string }
> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  chordPro: { extension: 'cho', mimeType: 'application/vnd.chordpro' },
  image: { extension: 'png', mimeType: 'image/png' },
}

/**
 * A path for each file of an export, numbered when there are several. They are
 * in the cache, and left there: the receiving app may read a file much later.
 */
export function getExportPaths(
  fileSystem: FileSystem,
  title: string,
  format: ExportFormat,
  fileCount: number,
): string[] {
  const name = createFileBaseName(title, i18n.t('untitled'))
  return Array.from({ length: fileCount }, (_, index) => {
    const suffix = fileCount > 1 ? ` ${index + 1}` : ''
    return `${fileSystem.cacheDirectory}/exports/${name}${suffix}.${FILE_TYPES[format].extension}`
  })
}
