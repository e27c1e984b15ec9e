import { existsSync } from 'node:fs'
import path from 'node:path'
import { listFiles } from '../../dev/native/listFiles'
import packageJson from '../../package.json'
import {
  readPropertyList,
  readSources,
  readText,
  readXcodeProject,
} from './projectFiles'

const project = readXcodeProject()
const objects = Object.assign({}, ...Object.values(project.objects))
const filePaths = new Map(
  listGroupFiles(objects[project.rootObject].mainGroup, 'ios'),
)

/** Returns [object ID, path] for each file under a group. */
function listGroupFiles(id, parentDirectory) {
  const { path: quotedPath = '', children } = objects[id]
  const ownPath = path.join(parentDirectory, quotedPath.replaceAll('"', ''))
  return children
    ? children.flatMap(({ value }) => listGroupFiles(value, ownPath))
    : [[id, ownPath]]
}

function listPhaseFiles(targetName, phaseType) {
  const target = Object.values(project.objects.PBXNativeTarget).find(
    ({ name }) => name === targetName,
  )
  return target.buildPhases
    .map(({ value }) => objects[value])
    .find(({ isa }) => isa === phaseType)
    .files.map(({ value }) => filePaths.get(objects[value].fileRef))
    .sort()
}

test('every object ID in the project is defined', () => {
  const ids = readText('ios/Earsheet.xcodeproj/project.pbxproj').match(
    /\b[0-9A-F]{24}\b/g,
  )
  expect(ids.filter((id) => !objects[id])).toEqual([])
})

test('every listed file exists, apart from build products', () => {
  const missingPaths = [...filePaths.values()].filter(
    (filePath) => !existsSync(filePath) && !/Pods|\.app(ex)?$/.test(filePath),
  )
  expect(missingPaths).toEqual([])
})

test.each(['Earsheet', 'ShareExtension'])(
  '%s compiles each of its source files',
  (target) => {
    const expectedPaths = listFiles(`ios/${target}/`, 'ios/Shared/').filter(
      (filePath) => /\.(swift|mm?)$/.test(filePath),
    )
    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(
      expectedPaths.sort(),
    )
  },
)

test('the app embeds the Share Extension', () => {
  expect(listPhaseFiles('Earsheet', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/ShareExtension.appex',
  ])
})

test('the Share Extension bundles the script that Safari runs', () => {
  const { NSExtensionAttributes } = readPropertyList(
    'ios/ShareExtension/Info.plist',
  ).NSExtension
  expect(listPhaseFiles('ShareExtension', 'PBXResourcesBuildPhase')).toEqual([
    `ios/ShareExtension/${NSExtensionAttributes.NSExtensionJavaScriptPreprocessingFile}.js`,
  ])
})

test('the app bundles the fonts, the splash screen and the privacy manifest', () => {
  const { UILaunchStoryboardName } = readPropertyList('ios/Earsheet/Info.plist')
  expect(listPhaseFiles('Earsheet', 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...listFiles('assets/fonts/*.ttf'),
      `ios/Earsheet/${UILaunchStoryboardName}.storyboard`,
      'ios/Earsheet/PrivacyInfo.xcprivacy',
    ]),
  )
})

test('Info.plist registers each font', () => {
  const fontNames = listFiles('assets/fonts/*.ttf').map((filePath) =>
    path.basename(filePath),
  )
  expect(readPropertyList('ios/Earsheet/Info.plist').UIAppFonts.sort()).toEqual(
    fontNames.sort(),
  )
})

test.each(['Earsheet', 'ShareExtension'])(
  "%s is entitled to the inbox's App Group",
  (target) => {
    const [, appGroupId] = /appGroupId = "(.+)"/.exec(
      readText('ios/Shared/InboxWriter.swift'),
    )
    const entitlements = readPropertyList(
      `ios/${target}/${target}.entitlements`,
    )
    expect(entitlements['com.apple.security.application-groups']).toEqual([
      appGroupId,
    ])
  },
)

test('codegenConfig maps each module spec to a class of the app', () => {
  const specs = readSources('src/services/native/specs')
  const moduleNames = [...specs.matchAll(/getEnforcing<Spec>\('(\w+)'\)/g)].map(
    ([, name]) => name,
  )
  const classNames = readSources('ios/*.mm').match(/(?<=@implementation )\w+/g)
  const { modulesProvider } = packageJson.codegenConfig.ios
  expect(moduleNames.map((name) => modulesProvider[name]).sort()).toEqual(
    classNames.sort(),
  )
})
