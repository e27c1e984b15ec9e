const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

/** These export no `react-native` build, and their default one needs Node's modules. */
const BROWSER_BUILD_PACKAGES = ['jschardet']

function resolveRequest(context, moduleName, platform) {
  const packageContext = BROWSER_BUILD_PACKAGES.includes(moduleName)
    ? { ...context, unstable_conditionNames: ['browser'] }
    : context
  return context.resolveRequest(packageContext, moduleName, platform)
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
})
