export function createFakePlaybackServices(_core) {
  return {}
}
