/** Packages that ship only ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus/bytes',
  'standard-navigation',
  'lucide-react-native',
  'get-east-asian-width',
  'pretty-bytes',
  'uuid',
  'pako',
  'htmlparser2',
  'entities',
  'dom(handler|elementtype|utils|-serializer)',
  'plist',
  'unpdf',
  '@ungap',
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
}
