const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.tsx?$/

/** `sourcePaths` are relative to the project directory. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  )
}
