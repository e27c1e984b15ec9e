import { readFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'
import { parse as parsePropertyList } from 'plist'
import xcode from 'xcode'
import { listFiles } from '../../dev/native/listFiles'

export const readText = (filePath) => readFileSync(filePath, 'utf8')

export const readSources = (...pathspecs) =>
  listFiles(...pathspecs)
    .map(readText)
    .join('\n')

export const readAppSources = (directory) =>
  listFiles(directory)
    .filter((filePath) => !filePath.includes('.test.'))
    .map(readText)
    .join('\n')

export const readPropertyList = (filePath) =>
  parsePropertyList(readText(filePath))

export function readXcodeProject() {
  const project = xcode.project('ios/Earsheet.xcodeproj/project.pbxproj')
  return project.parseSync().hash.project
}

/** Every element is an array, and attributes lose their namespace prefix. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  })
  return parser.parse(readText(filePath), true)
}

export const readAndroidManifest = () =>
  readXml('android/app/src/main/AndroidManifest.xml').manifest[0]
