export interface MediaType {
  /** The extension under which the decoder reads the file. */
  extension: string
  isVideo: boolean
}

const VIDEO_EXTENSIONS = ['mp4', 'm4v', 'mov', '3gp']
const MPEG4_AUDIO_EXTENSIONS = ['m4a', 'm4b', 'm4r']
const OTHER_AUDIO_EXTENSIONS = ['mp3', 'wav', 'flac', 'ogg', 'opus', 'aiff']

/**
 * The phone's decoder reads MPEG-4 and AAC only under three extensions, and
 * fails on `.mov`. It detects every other format by content. No part of a
 * user's file name reaches a path.
 */
export function getMediaType(
  fileName: string,
  mimeType: string | null,
): MediaType {
  const extension = /\.(\w+)$/.exec(fileName)?.[1].toLowerCase() ?? ''
  const type = mimeType ?? ''
  if (OTHER_AUDIO_EXTENSIONS.includes(extension))
    return { extension, isVideo: false }
  if (
    MPEG4_AUDIO_EXTENSIONS.includes(extension) ||
    /^audio\/(mp4|(x-)?m4a)/.test(type)
  ) {
    return { extension: 'm4a', isVideo: false }
  }
  if (extension === 'aac' || type.includes('aac'))
    return { extension: 'aac', isVideo: false }
  if (VIDEO_EXTENSIONS.includes(extension) || type.startsWith('video/'))
    return { extension: 'mp4', isVideo: true }
  return { extension: 'audio', isVideo: false }
}
