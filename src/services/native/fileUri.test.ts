import { convertFileUriToPath, convertPathToFileUri } from './fileUri'

const path = '/cache/C# 100% blues?.pdf'
const uri = 'file:///cache/C%23%20100%25%20blues%3F.pdf'

test('encodes the characters that a URI reserves', () => {
  expect(convertPathToFileUri(path)).toBe(uri)
})

test('decodes a file URI', () => {
  expect(convertFileUriToPath(uri)).toBe(path)
})
