import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { startServer } from '../startServer'

/**
 * Builds the preview and serves it on a free port, with a server and a database
 * of its own. Sets PREVIEW_URL, and returns the function that stops both.
 */
export default async function startPreview(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite')
  const config = {
    configFile: path.resolve(__dirname, '../preview/vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir: await mkdtemp(path.join(tmpdir(), 'earsheet-preview-')) },
  }
  await build(config)
  const server = await startServer()
  process.env.EARSHEET_SERVER_URL = server.url
  const previewServer = await preview({ ...config, preview: { port: 0 } })
  process.env.PREVIEW_URL = new URL(previewServer.resolvedUrls!.local[0]).origin

  return async () => {
    await previewServer.close()
    await server.stop()
    await rm(config.build.outDir, { recursive: true })
  }
}
