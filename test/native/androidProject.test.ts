import path from 'node:path'
import { listFiles } from '../../dev/native/listFiles'
import { readAppSources, readSources, readText, readXml } from './projectFiles'

const RESOURCE_DIRECTORY = 'android/app/src/main/res'

function listResourceNames() {
  return listFiles(RESOURCE_DIRECTORY).flatMap((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-')
    if (type !== 'values') return [`${type}/${path.parse(filePath).name}`]
    return Object.entries(readXml(filePath).resources[0]).flatMap(
      ([tag, elements]) => elements.map(({ name }) => `${tag}/${name}`),
    )
  })
}

test.each(listFiles('android/*.xml'))('%s is well formed', (filePath) => {
  expect(() => readXml(filePath)).not.toThrow()
})

test('every resource in use is defined', () => {
  const sources = readSources('android/*.xml', 'android/*.kt')
  const usedNames = [...sources.matchAll(/(?:"@|>@|\bR\.)(\w+)[/.](\w+)/g)]
    .map(([, type, name]) => `${type}/${name}`)
    // AppCompat defines the abc_ resources.
    .filter((name) => !name.includes('/abc_'))
  expect(listResourceNames()).toEqual(expect.arrayContaining(usedNames))
})

test.each(listFiles('android/*Module.kt'))(
  'EarsheetPackage registers %s',
  (filePath) => {
    expect(
      readText('android/app/src/main/java/app/earsheet/EarsheetPackage.kt'),
    ).toContain(`::${path.parse(filePath).name}`)
  },
)

test('both platforms carry the version of package.json', () => {
  const { version } = JSON.parse(readText('package.json'))
  expect([
    /versionName "(.+)"/.exec(readText('android/app/build.gradle'))[1],
    /MARKETING_VERSION = (.+)/.exec(readText('ios/Config.xcconfig'))[1],
  ]).toEqual([version, version])
})

test('a phone-to-phone transfer leaves out the directory of the lyrics model', () => {
  const [rules] = readXml(
    `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
  )['data-extraction-rules']
  const [{ path: excludedPath }] = rules['device-transfer'][0].exclude
  expect(readAppSources('src/features/lyricsModel')).toContain(
    `/${excludedPath}`,
  )
})
