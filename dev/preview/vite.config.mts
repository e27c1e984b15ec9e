import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import path from 'node:path'
import { defineConfig, type Plugin } from 'vite'
import { getLaunchOptions } from '../browser/chromium'
import { createPrintPdfPlugin } from './services/sharing/printPdfPlugin'
import { createFakeModelPlugin } from './services/speech/fakeModelPlugin'

const projectDirectory = path.resolve(import.meta.dirname, '../..')
const serverUrl = process.env.EARSHEET_SERVER_URL ?? 'http://127.0.0.1:8080'

// Libraries ship their browser code in .web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
]
const moduleTypes = { '.js': 'jsx' } as const

/** Reanimated finds a worklet's dependencies through this Babel plugin. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /(\/src\/.*\.tsx?|react-native-(reanimated|worklets|gesture-handler)\/.*\.js)$/,
        code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        })
        return result?.code ? { code: result.code, map: result.map } : null
      },
    },
  }
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [
    createWorkletsPlugin(),
    react(),
    createPrintPdfPlugin(getLaunchOptions()),
    createFakeModelPlugin(),
  ],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@': path.join(projectDirectory, 'src'),
    },
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      moduleTypes,
      resolve: { extensions },
    },
  },
  worker: { format: 'es' },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [path.join(import.meta.dirname, 'app.html')],
      moduleTypes,
    },
  },
  server: {
    host: '127.0.0.1',
    fs: { allow: [projectDirectory] },
    proxy: {
      '^/api/': {
        target: serverUrl,
        rewrite: (requestPath) => requestPath.slice('/api'.length),
      },
      '^/(s$|assets/(page\\.|icon\\.svg))': serverUrl,
    },
  },
}))
