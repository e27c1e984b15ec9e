import { writeChordProSong } from '@/domain/export/chordPro'
import type {
  DiagramOptions,
  ExportFormat,
  PaperSize,
} from '@/domain/export/options'
import { removeLyrics } from '@/domain/sheet/removeLyrics'
import {
  type ImageLayout,
  layOutImage,
} from '@/domain/export/songbook/layOutImage'
import { layOutPdf } from '@/domain/export/songbook/layOutPdf'
import type { Page } from '@/domain/export/songbook/page'
import { toTypographicSymbol } from '@/domain/music/pitch'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { encodeSongLink } from '@/domain/sharing/songLink'
import { getDisplayedKey, getSoundingKey } from '@/domain/sheet/display'
import type { Song, SongDocument } from '@/domain/sheet/model'
import { i18n } from '@/i18n'

export interface ExportOptions {
  format: ExportFormat
  hasLyrics: boolean
  diagrams: DiagramOptions | null
  paper: PaperSize
  shareBaseUrl: string
}

/** What the preview shows and the file then holds. */
export type ExportContent =
  | { format: 'pdf'; pages: Page[]; paper: PaperSize }
  | { format: 'chordPro'; text: string }
  | ({ format: 'image' } & ImageLayout)

function formatDetails(song: Song): string {
  const key = getDisplayedKey(song)
  const soundingKey = song.capo > 0 && getSoundingKey(song)
  return [
    key && i18n.t('sheet:header.key', { key: toTypographicSymbol(key) }),
    song.tempo &&
      i18n.t('sheet:header.tempo', { tempo: Math.round(song.tempo) }),
    song.capo > 0 && i18n.t('sheet:capo.fret', { capo: song.capo }),
    soundingKey &&
      i18n.t('sheet:header.soundingKey', {
        key: toTypographicSymbol(soundingKey),
      }),
  ]
    .filter(Boolean)
    .join(' · ')
}

export function createExportContent(
  source: SongDocument,
  options: ExportOptions,
): ExportContent {
  const { format, diagrams, paper } = options
  const { song, lines } = options.hasLyrics ? source : removeLyrics(source)
  const title = song.title || i18n.t('untitled')
  const document = { song: { ...song, title }, lines }
  const details = formatDetails(song)
  switch (format) {
    case 'chordPro':
      return {
        format,
        text: writeChordProSong(
          createDisplayedDraft(document),
          diagrams?.instrument,
        ),
      }
    case 'image':
      return { format, ...layOutImage(document, { details, diagrams }) }
    case 'pdf': {
      const link = encodeSongLink(
        createDisplayedDraft(document),
        options.shareBaseUrl,
      )
      const linkLabels = i18n.t('export:link', { returnObjects: true })
      const pages = layOutPdf(document, {
        details,
        diagrams,
        paper,
        link,
        linkLabels,
      })
      return { format, pages, paper }
    }
  }
}
