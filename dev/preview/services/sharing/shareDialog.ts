import type { FileSystem } from '@/services/fileSystem'
import type { ShareDialog } from '@/services/sharing/shareDialog'

/** Desktop browsers have no share sheet: a link is shown, and files download. */
export function createShareDialog(fileSystem: FileSystem): ShareDialog {
  return {
    async shareLink(link, title) {
      window.prompt(title, link)
    },

    async shareFiles(paths) {
      for (const path of paths) {
        const anchor = document.createElement('a')
        anchor.href = await fileSystem.getUri(path)
        anchor.download = path.slice(path.lastIndexOf('/') + 1)
        anchor.click()
      }
    },
  }
}
