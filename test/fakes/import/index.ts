export function createFakeImportServices(_core) {
  return {}
}
