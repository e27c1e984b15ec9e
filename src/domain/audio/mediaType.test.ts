import { getMediaType } from './mediaType'

test.each([
  ['Song.MP3', 'audio/mpeg', 'mp3', false],
  ['IMG_0001.MOV', 'video/quicktime', 'mp4', true],
  ['1000012345', 'video/mp4', 'mp4', true],
  ['Memo.m4b', null, 'm4a', false],
  ['Memo.mp4', 'audio/mp4', 'm4a', false],
  ['Radio', 'audio/aac', 'aac', false],
  ['a.b/../../c', null, 'audio', false],
  ['Song.partial', null, 'audio', false],
])('%s (%s) is decoded as .%s', (fileName, mimeType, extension, isVideo) => {
  expect(getMediaType(fileName, mimeType)).toEqual({ extension, isVideo })
})
