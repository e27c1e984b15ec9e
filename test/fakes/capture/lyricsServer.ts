import { singPhrase } from '../../support/sungWords'

/** One phrase in each of a song's first three chunks. */
const SONG_PHRASES = [
  singPhrase('Amazing grace how sweet the sound', 2),
  singPhrase('That saved a wretch like me', 32),
  singPhrase('I once was lost', 58),
]

/**
 * Answers the fake device's chunk requests with `SONG_PHRASES`. `overrideResponse`
 * may return a response, or throw, in place of one.
 */
export function installLyricsServer({ device }) {
  const server = { requests: [], overrideResponse: (_chunkIndex) => null }
  device.handleRequest = async (request) => {
    server.requests.push(request)
    const { index } = request.params
    const words = SONG_PHRASES[index]
    const data = {
      language: words ? 'en' : null,
      segments: words ? [{ words }] : [],
    }
    return (await server.overrideResponse(index)) ?? { status: 200, data }
  }
  return server
}
