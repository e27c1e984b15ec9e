import {
  createQrCode,
  type QrCode,
  QUIET_ZONE_MODULES,
  renderQrCodeSvg,
} from '../../sharing/qrCode'
import { type Block, type PageItem, stackBlocks } from './page'
import { createTextRows } from './textBlocks'

/** 0.61 mm, which an office printer and a phone camera both resolve. */
const MIN_MODULE_SIZE = 1.73
const MIN_CODE_SIZE = 130
const NOTE_WIDTH = 230

export interface LinkLabels {
  scanCaption: string
  openLink: string
  tooLongForCode: string
  tooLongForLink: string
}

export interface LinkBlock extends Block {
  width: number
  /** The blank border around the code, which may reach into the page's margin. */
  quietZone: number
}

function createCodeBlock(
  code: QrCode,
  url: string,
  caption: string,
): LinkBlock {
  const size = Math.max(MIN_CODE_SIZE, code.moduleCount * MIN_MODULE_SIZE)
  const box = { x: 0, y: 0, width: size, height: size }
  const codeItems: PageItem[] = [
    { type: 'embeddedLink', url, ...box },
    { type: 'svg', svg: renderQrCodeSvg(code), ...box },
  ]
  const block = stackBlocks([
    { height: size, items: codeItems },
    createHyperlink(caption, url, size, 'center'),
  ])
  const quietZone = (size / code.moduleCount) * QUIET_ZONE_MODULES
  return { ...block, width: size, quietZone }
}

function createHyperlink(
  text: string,
  url: string,
  width: number,
  alignment: 'center' | 'right',
): Block {
  const block = stackBlocks(createTextRows(text, 'caption', width, alignment))
  return { ...block, items: block.items.map((item) => ({ ...item, url })) }
}

/** The song's QR code; past a code's capacity, its link with a note. */
export function createLinkBlock(
  url: string | null,
  labels: LinkLabels,
): LinkBlock {
  const code = url === null ? null : createQrCode(url)
  if (url && code) return createCodeBlock(code, url, labels.scanCaption)

  const note = url ? labels.tooLongForCode : labels.tooLongForLink
  const blocks = createTextRows(note, 'footer', NOTE_WIDTH, 'right')
  if (url) {
    const box = { x: 0, y: 0, width: NOTE_WIDTH, height: 24 }
    blocks.unshift(
      { height: box.height, items: [{ type: 'embeddedLink', url, ...box }] },
      createHyperlink(labels.openLink, url, NOTE_WIDTH, 'right'),
    )
  }
  return { ...stackBlocks(blocks), width: NOTE_WIDTH, quietZone: 0 }
}
