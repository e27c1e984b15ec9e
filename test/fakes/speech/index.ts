export function createFakeSpeechServices(_core) {
  return {}
}
