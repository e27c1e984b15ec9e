import { extractFragments } from './extractFragments'

test.each([
  ['a ligature', '\ufb01', 'fi'],
  ['a Kangxi radical', '\u2f47', '\u65e5'],
  ['an Arabic letter shape', '\ufe91', '\u0628'],
  ['a modifier apostrophe', '\u02bc', '’'],
])('reads %s as the characters that were typed', (_, unicode, expected) => {
  const operations = [
    { name: 'setFont', operands: ['font', 12] },
    { name: 'showText', operands: [[{ unicode, width: 500 }]] },
  ]
  expect(
    extractFragments(operations, [1, 0, 0, 1, 0, 0], new Map()),
  ).toMatchObject([{ text: expected }])
})
