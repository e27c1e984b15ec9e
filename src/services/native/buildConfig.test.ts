import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { parseBuildConfig } from './buildConfig'

const modelVariables = {
  LYRICS_MODEL_URL: 'https://files.example.com/model.bin',
  LYRICS_MODEL_BYTE_COUNT: '574041195',
  LYRICS_MODEL_SHA256: 'AB'.repeat(32),
}

function parseReleaseConfig(variables) {
  return parseBuildConfig(
    {
      SERVER_URL: 'https://api.example.com',
      SHARE_HOST: 'songs.example.com',
      ...variables,
    },
    { isDebugBuild: false },
  )
}

test('a debug build accepts .env.example as it is', () => {
  const variables = parseEnv(readFileSync('.env.example', 'utf8'))
  expect(parseBuildConfig(variables, { isDebugBuild: true })).toEqual({
    app: {
      serverUrl: 'http://localhost:8080',
      shareBaseUrl: 'https://songs.example.com',
      lyricsModel: null,
    },
    cloudKitApiToken: null,
    googleWebClientId: null,
  })
})

test('drops the trailing slash of the server address', () => {
  const config = parseReleaseConfig({ SERVER_URL: 'https://example.com/api/' })
  expect(config.app.serverUrl).toBe('https://example.com/api')
})

test('reads the lyrics model, with its digest in lower case', () => {
  expect(parseReleaseConfig(modelVariables).app.lyricsModel).toEqual({
    url: 'https://files.example.com/model.bin',
    byteCount: 574_041_195,
    sha256: 'ab'.repeat(32),
  })
})

test.each([
  ['SERVER_URL', 'http://api.example.com'],
  ['SERVER_URL', 'https://'],
  ['SERVER_URL', ''],
  ['SHARE_HOST', 'https://songs.example.com'],
  ['LYRICS_MODEL_URL', 'http://files.example.com/model.bin'],
  ['LYRICS_MODEL_BYTE_COUNT', '574 MB'],
  ['LYRICS_MODEL_SHA256', 'abc'],
  ['LYRICS_MODEL_SHA256', ''],
])('a release build refuses %s=%s, naming the variable', (name, value) => {
  expect(() =>
    parseReleaseConfig({ ...modelVariables, [name]: value }),
  ).toThrow(name)
})
