import { utf8fromString } from '@exodus/bytes/utf8.js'
import { create as createQrSymbol } from 'qrcode'

/** The capacity of the largest code, version 40, at error correction level L. */
const MAX_QR_BYTES = 2953

/**
 * Scoring all eight masks takes nine tenths of the time on Hermes. Compressed
 * data looks random under each, and this one scores best most often.
 */
const MASK_PATTERN = 4

export const QUIET_ZONE_MODULES = 4

export interface QrCode {
  /** Modules along one side, with the quiet zone on both ends. */
  moduleCount: number
  /** The dark modules as an SVG path, one unit a module. */
  path: string
}

/** Returns null when `text` exceeds the largest code. */
export function createQrCode(text: string): QrCode | null {
  const data = utf8fromString(text)
  if (data.length > MAX_QR_BYTES) return null
  const { modules } = createQrSymbol([{ mode: 'byte', data }], {
    errorCorrectionLevel: 'L',
    maskPattern: MASK_PATTERN,
  })
  const runs: string[] = []
  for (let row = 0; row < modules.size; row++) {
    const rowText = modules.data
      .subarray(row * modules.size, (row + 1) * modules.size)
      .join('')
    for (const { 0: run, index = 0 } of rowText.matchAll(/1+/g)) {
      runs.push(
        `M${index + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h${run.length}v1h-${run.length}z`,
      )
    }
  }
  return {
    moduleCount: modules.size + 2 * QUIET_ZONE_MODULES,
    path: runs.join(''),
  }
}

export function renderQrCodeSvg({ moduleCount, path }: QrCode): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${moduleCount} ${moduleCount}"><rect width="${moduleCount}" height="${moduleCount}" fill="#FFFFFF"/><path d="${path}" fill="#000000"/></svg>`
}
