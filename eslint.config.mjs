import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

/** Libraries that need a phone. The rest of the app reaches them through `Services`. */
const NATIVE_ONLY_LIBRARIES = [
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  '@react-native-ml-kit/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-audio-api',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera*',
  'whisper.rn',
]

const USER_INTERFACE = [
  'screens',
  'features',
  'components',
  'navigation',
  'runtime',
]

/** Imports point one way: screens, features, then database, api and services, then domain. */
function restrictImports(
  files,
  forbiddenDirectories,
  forbiddenLibraries = NATIVE_ONLY_LIBRARIES,
) {
  const patterns = [
    {
      regex: '^(\\.\\./)+(dev|test)/',
      message: 'The app ships without dev/ and test/.',
    },
    {
      regex: `^@/(${['App', ...forbiddenDirectories].join('|')})(/|$)`,
      message: 'This import points up the layers.',
    },
    ...(forbiddenLibraries.length > 0
      ? [
          {
            group: forbiddenLibraries,
            message: 'This layer may not use the library.',
          },
        ]
      : []),
  ]
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'server',
      '.cache',
      'src/api/schema.ts',
      '**/*.generated.ts',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An interface may be asynchronous where one implementation is not.
      '@typescript-eslint/require-await': 'off',
    },
  },
  restrictImports(['src/**'], ['services/native']),
  restrictImports(['src/features/**'], ['screens', 'services/native']),
  restrictImports(
    ['src/{components,navigation,runtime,theme}/**'],
    ['screens', 'features', 'services/native'],
  ),
  restrictImports(
    ['src/{api,database,services}/**'],
    [...USER_INTERFACE, 'services/native'],
  ),
  restrictImports(['src/services/native/**'], USER_INTERFACE, []),
  restrictImports(
    ['src/domain/**'],
    [...USER_INTERFACE, 'api', 'database', 'services', 'i18n'],
    ['react', 'react-native*', '@react-native*/*'],
  ),
  {
    files: [...TEST_FILES, '**/*.{js,mjs}', 'playwright.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
  {
    files: ['*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The `Scene` type gives each `run` method its signature.
    files: ['dev/screenshots/scenes/*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  prettier,
)
