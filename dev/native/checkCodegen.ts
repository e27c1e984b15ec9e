import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import packageJson from '../../package.json'
import { listFiles } from './listFiles'
import { runReactNativeCli } from './runCommand'

function readSources(pathspec: string): string[] {
  return listFiles(pathspec).map((filePath) => readFileSync(filePath, 'utf8'))
}

function readGeneratedFiles(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pathPattern.test(filePath))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
}

/** A generated interface. Each signature is written as its implementation must declare it. */
interface ModuleSpec {
  name: string
  signatures: string[]
}

function parseObjectiveCSpecs(header: string): ModuleSpec[] {
  return [...header.matchAll(/@protocol (\w+)([^]*?)@end/g)].map(
    ([, name, body]) => ({
      name,
      signatures: body.match(/- \([^;]+/g) ?? [],
    }),
  )
}

function parseJavaSpec(source: string): ModuleSpec {
  const methods = source.matchAll(/public abstract void (\w+)\((.*)\)/g)
  return {
    name: /abstract class (\w+)/.exec(source)?.[1] ?? '',
    signatures: [...methods].map(
      ([, name, parameters]) =>
        `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
    ),
  }
}

function findMissingMethods(specs: ModuleSpec[], sources: string[]): string[] {
  const removeSpaces = (text: string) => text.replace(/\s/g, '')
  return specs.flatMap(({ name, signatures }) => {
    const inheritancePattern = new RegExp(`(: |<)${name}\\b`)
    const source = sources.find((text) => inheritancePattern.test(text)) ?? ''
    return signatures
      .filter(
        (signature) => !removeSpaces(source).includes(removeSpaces(signature)),
      )
      .map((signature) => `${name} is not implemented: ${signature}`)
  })
}

/** Runs codegen, then compares our modules with its output, as a compiler would. */
export function checkCodegen(outputDirectory: string): string {
  runReactNativeCli([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  ])
  const { name, jsSrcsDir } = packageJson.codegenConfig
  const iosSpecs = readGeneratedFiles(
    outputDirectory,
    new RegExp(`ios/.*/${name}\\.h$`),
  ).flatMap(parseObjectiveCSpecs)
  // The CLI writes every library's Java specs to one package, so select ours by name.
  const specNames = readdirSync(jsSrcsDir).map(
    (fileName) => path.parse(fileName).name,
  )
  const androidSpecs = readGeneratedFiles(
    outputDirectory,
    new RegExp(`/(${specNames.join('|')})Spec\\.java$`),
  ).map(parseJavaSpec)
  if (iosSpecs.length === 0 || androidSpecs.length === 0) {
    throw new Error(`Codegen wrote no ${name} module to ${outputDirectory}`)
  }

  const errors = [
    ...findMissingMethods(iosSpecs, readSources('ios/*.mm')),
    ...findMissingMethods(androidSpecs, readSources('android/*.kt')),
  ]
  if (errors.length > 0) throw new Error(errors.join('\n'))
  return `${iosSpecs.length} iOS and ${androidSpecs.length} Android modules`
}
