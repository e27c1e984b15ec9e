import { readFileSync } from 'node:fs'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import { listFiles } from './listFiles'

registerDynamicLanguage({ swift })

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting it with no text.
  const isMissingToken = node.isLeaf() && node.text() === ''
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findInvalidNodes)
}

export function findSyntaxErrorLineNumbers(source: string): number[] {
  return findInvalidNodes(parse('swift', source).root()).map(
    (node) => node.range().start.line + 1,
  )
}

export function checkSwiftSyntax(): string {
  const filePaths = listFiles('ios/*.swift')
  const errors = filePaths.flatMap((filePath) =>
    findSyntaxErrorLineNumbers(readFileSync(filePath, 'utf8')).map(
      (lineNumber) => `${filePath}:${lineNumber}: syntax error`,
    ),
  )
  if (errors.length > 0) throw new Error(errors.join('\n'))
  return `${filePaths.length} files`
}
