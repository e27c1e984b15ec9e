export function createFakeSharingServices(_core) {
  return {}
}
