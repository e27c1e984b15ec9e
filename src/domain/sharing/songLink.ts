import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js'
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js'
import { deflate, Inflate } from 'pako'
import type { SheetDraft } from '../sheet/draft'
import {
  createDraftFromPayload,
  createPayload,
  newerPayloadSchema,
  payloadSchema,
} from './payload'

/** The largest payload, as JSON. A 350-word song has about 6 kB. */
export const MAX_PAYLOAD_BYTES = 256 * 1024

/** Base64 adds a third, and deflate adds little to incompressible input. */
const MAX_FRAGMENT_LENGTH = MAX_PAYLOAD_BYTES * 1.5

/** Any host matches, because builds differ in their share address. */
const LINK_PATTERN =
  /(?:earsheet:\/\/|https?:\/\/[^\s#?<>]{1,200}\/)s\/?(?:\?[^\s#<>]{0,500})?#[\w-]*/i

export type DecodedSongLink =
  | { status: 'decoded'; draft: SheetDraft }
  | { status: 'unreadable' }
  | { status: 'newerVersion' }

/** Returns null when the song exceeds a limit of the format, so that every link is readable. */
export function encodeSongLink(
  draft: SheetDraft,
  shareBaseUrl: string,
): string | null {
  const payload = createPayload(draft)
  if (!payloadSchema.safeParse(payload).success) return null
  const fragment = writeFragment(JSON.stringify(payload))
  return fragment && `${shareBaseUrl}/s#${fragment}`
}

function writeFragment(json: string): string | null {
  const bytes = utf8fromStringLoose(json)
  if (bytes.length > MAX_PAYLOAD_BYTES) return null
  const fragment = toBase64url(deflate(bytes, { level: 9 }))
  // Chat apps take a final - or _ for punctuation and cut it off the link.
  // A space after the JSON changes the checksum, which ends the fragment.
  return /[-_]$/.test(fragment) ? writeFragment(`${json} `) : fragment
}

/** The first song link in `text`, whether or not its payload is intact. */
export function findSongLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[0] ?? null
}

/** The link in the text layer of an exported PDF page, where it spans many rows. */
export function findPrintedSongLink(pageText: string): string | null {
  const match = /<([^<>#]{1,220}#[\w-]+)>/.exec(pageText.replace(/\s/g, ''))
  return match && findSongLink(match[1])
}

export function decodeSongLink(link: string): DecodedSongLink {
  const json = readFragment(link.slice(link.indexOf('#') + 1))
  if (newerPayloadSchema.safeParse(json).success) {
    return { status: 'newerVersion' }
  }
  const payload = payloadSchema.safeParse(json)
  return payload.success
    ? { status: 'decoded', draft: createDraftFromPayload(payload.data) }
    : { status: 'unreadable' }
}

/** Returns null for a fragment that is damaged, cut short or too large. */
function readFragment(fragment: string): unknown {
  if (fragment.length > MAX_FRAGMENT_LENGTH) return null
  try {
    return JSON.parse(utf8toString(inflatePayload(fromBase64url(fragment))))
  } catch {
    return null
  }
}

/** Stops at the size limit, so a small link cannot inflate to gigabytes. */
function inflatePayload(compressed: Uint8Array): Uint8Array {
  const inflater = new Inflate()
  const storeChunk = inflater.onData.bind(inflater)
  let byteCount = 0
  inflater.onData = (chunk) => {
    byteCount += chunk.length
    if (byteCount > MAX_PAYLOAD_BYTES) {
      throw new RangeError(`Payload exceeds ${MAX_PAYLOAD_BYTES} bytes`)
    }
    storeChunk(chunk)
  }
  if (!inflater.push(compressed, true)) throw new Error(inflater.msg)
  return inflater.result
}
