import { findDevelopmentSources } from './developmentSources'

test.each([
  'dev/preview/main.tsx',
  'test/fakes/billing.ts',
  'src/App.test.tsx',
])('reports %s', (sourcePath) => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath])
})

test.each([
  'index.js',
  'src/services/deviceInfo.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', (sourcePath) => {
  expect(findDevelopmentSources([sourcePath])).toEqual([])
})
