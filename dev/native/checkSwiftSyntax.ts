import { readFileSync } from 'node:fs'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { listFiles } from './listFiles'

export function checkSwiftSyntax(): string {
  registerDynamicLanguage({ swift })
  const filePaths = listFiles('ios/*.swift')
  const errors = filePaths.flatMap((filePath) =>
    parse('swift', readFileSync(filePath, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map(
        (node) => `${filePath}:${node.range().start.line + 1}: ${node.text()}`,
      ),
  )
  if (errors.length > 0) throw new Error(errors.join('\n'))
  return `${filePaths.length} files`
}
