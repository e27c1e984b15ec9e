/** Hermes has no `import.meta`. pdf.js reads it only on paths that need Node. */
function replaceImportMeta() {
  return {
    visitor: {
      MetaProperty(path) {
        if (path.node.meta.name === 'import')
          path.replaceWithSourceString('({})')
      },
    },
  }
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: (filename) => /node_modules[\\/]unpdf/.test(filename ?? ''),
      plugins: [
        '@babel/plugin-transform-class-static-block',
        replaceImportMeta,
      ],
    },
  ],
  // Metro lowers `import()` itself; Jest needs it as `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
