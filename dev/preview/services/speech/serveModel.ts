import type { IncomingMessage, ServerResponse } from 'node:http'
import { setTimeout as delay } from 'node:timers/promises'

export type ModelServerFault =
  | 'dropConnection'
  | 'stall'
  | 'ignoreRange'
  | 'wrongBytes'
  | 'shortRange'
  | 'notFound'
  | 'unavailable'

export interface ServeOptions {
  fault?: ModelServerFault
  /** The pause after each block, which makes progress slow enough to watch. */
  blockDelayMs?: number
}

const BLOCK_BYTE_COUNT = 128 * 1024

/** Answers a range request for `modelBytes`, correctly or with the given fault. */
export async function serveModel(
  request: IncomingMessage,
  response: ServerResponse,
  modelBytes: Uint8Array,
  { fault, blockDelayMs = 0 }: ServeOptions,
): Promise<void> {
  if (fault === 'notFound' || fault === 'unavailable') {
    response.writeHead(fault === 'notFound' ? 404 : 503).end()
    return
  }
  const match = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '')
  const isPartial = match !== null && fault !== 'ignoreRange'
  const start = isPartial ? Number(match[1]) : 0
  const end = isPartial ? Number(match[2]) + 1 : modelBytes.length
  let body = modelBytes.subarray(start, fault === 'shortRange' ? end - 1 : end)
  if (fault === 'wrongBytes') body = body.map((byte) => byte ^ 1)

  if (isPartial) {
    const lastIndex = start + body.length - 1
    response.setHeader(
      'Content-Range',
      `bytes ${start}-${lastIndex}/${modelBytes.length}`,
    )
  }
  response.writeHead(isPartial ? 206 : 200, {
    'Content-Length': body.length,
    'Cache-Control': 'no-store',
  })

  if (fault === 'dropConnection' || fault === 'stall') {
    response.write(body.subarray(0, body.length >> 1), () => {
      if (fault === 'dropConnection') response.destroy()
    })
    return
  }
  for (let offset = 0; offset < body.length; offset += BLOCK_BYTE_COUNT) {
    if (response.destroyed) return
    response.write(body.subarray(offset, offset + BLOCK_BYTE_COUNT))
    await delay(blockDelayMs)
  }
  response.end()
}
