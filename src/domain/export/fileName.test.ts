import { createFileBaseName } from './fileName'

test.each([
  ['House of the Rising Sun', 'House of the Rising Sun'],
  ['AC/DC: "Live"?', 'AC DC Live'],
  ['../../etc/passwd', 'etc passwd'],
  ['.hidden.', 'hidden'],
  ['two\nlines\u0000', 'two lines'],
  ['song\u202Efdp.exe', 'song fdp.exe'],
  ['שלום 🎸 #1 100%', 'שלום 🎸 #1 100%'],
  ['Con', 'Con_'],
  ['///', 'Song'],
])('the title %j names the file %j', (title, expected) => {
  expect(createFileBaseName(title, 'Song')).toBe(expected)
})

test('a long title leaves room for a suffix within 255 bytes', () => {
  const name = createFileBaseName('🎸'.repeat(100), 'Song')

  expect(Buffer.byteLength(`${name} 10.png`)).toBeLessThanOrEqual(255)
})
