export function createFakeCaptureServices(_core) {
  return {}
}
