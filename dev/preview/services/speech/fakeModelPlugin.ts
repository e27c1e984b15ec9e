import type { Connect, Plugin } from 'vite'
import {
  createFakeModelBytes,
  FAKE_MODEL_BYTE_COUNT,
  FAKE_MODEL_PATH,
} from './fakeModel'
import { serveModel, type ServeOptions } from './serveModel'

/** By the value of the preview's `modelDownload` switch. */
const OPTIONS_BY_MODE: Record<string, ServeOptions> = {
  normal: { blockDelayMs: 40 },
  slow: { blockDelayMs: 1000 },
  failing: { fault: 'dropConnection' },
}

export function createFakeModelPlugin(): Plugin {
  const modelBytes = createFakeModelBytes(FAKE_MODEL_BYTE_COUNT)
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(FAKE_MODEL_PATH, (request, response, next) => {
      const mode = new URLSearchParams(request.url?.split('?')[1]).get('mode')
      const options = OPTIONS_BY_MODE[mode ?? ''] ?? OPTIONS_BY_MODE.normal
      serveModel(request, response, modelBytes, options).catch(next)
    })
  }
  return {
    name: 'fake-lyrics-model',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  }
}
