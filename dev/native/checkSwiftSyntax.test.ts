import { findSyntaxErrorLineNumbers } from './checkSwiftSyntax'

test('accepts valid Swift', () => {
  expect(findSyntaxErrorLineNumbers('func run() {\n  print(1)\n}\n')).toEqual(
    [],
  )
})

test.each([
  ['a missing parenthesis', 'func run() {\n  print(1\n}\n'],
  ['a missing name', 'func run() {\n  let = 1\n}\n'],
])('finds %s', (_name, source) => {
  expect(findSyntaxErrorLineNumbers(source)).toContain(2)
})
