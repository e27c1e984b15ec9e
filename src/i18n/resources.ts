import common from './locales/en/common.json'
import diagrams from './locales/en/diagrams.json'
import editing from './locales/en/editing.json'
import exportMessages from './locales/en/export.json'
import importMessages from './locales/en/import.json'
import library from './locales/en/library.json'
import listen from './locales/en/listen.json'
import lyrics from './locales/en/lyrics.json'
import lyricsModel from './locales/en/lyricsModel.json'
import settings from './locales/en/settings.json'
import sharing from './locales/en/sharing.json'
import sheet from './locales/en/sheet.json'
import sync from './locales/en/sync.json'
import unlock from './locales/en/unlock.json'

/** One namespace per feature. */
export const resources = {
  en: {
    common,
    diagrams,
    editing,
    export: exportMessages,
    import: importMessages,
    library,
    listen,
    lyrics,
    lyricsModel,
    settings,
    sharing,
    sheet,
    sync,
    unlock,
  },
}
