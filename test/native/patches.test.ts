import path from 'node:path'
import { listFiles } from '../../dev/native/listFiles'
import packageJson from '../../package.json'

// patch-package only warns about another version, where a patch may apply and be wrong.
test.each(listFiles('patches'))('%s is for the pinned version', (filePath) => {
  const nameParts = path.basename(filePath, '.patch').split('+')
  const version = nameParts.pop()
  expect(packageJson.dependencies[nameParts.join('/')]).toBe(version)
})
