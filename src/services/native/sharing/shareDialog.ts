import Share from 'react-native-share'
import type { ShareDialog } from '@/services/sharing/shareDialog'
import { convertPathToFileUri } from '../fileUri'

export const shareDialog: ShareDialog = {
  async shareLink(link, title) {
    await Share.open({ url: link, subject: title, failOnCancel: false })
  },

  async shareFiles(paths, mimeType) {
    const urls = paths.map(convertPathToFileUri)
    // On Android `urls` means SEND_MULTIPLE, which fewer apps accept than SEND.
    const content = urls.length === 1 ? { url: urls[0] } : { urls }
    await Share.open({ ...content, type: mimeType, failOnCancel: false })
  },
}
