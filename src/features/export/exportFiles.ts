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

/** In the cache, and left there: the receiving app may read the file much later. */
export function getExportPath(
  fileSystem: FileSystem,
  title: string,
  format: ExportFormat,
  suffix = '',
): string {
  const name = createFileBaseName(title, i18n.t('untitled'))
  return `${fileSystem.cacheDirectory}/exports/${name}${suffix}.${FILE_TYPES[format].extension}`
}
