import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'

export interface RunningServer {
  url: string
  stop: () => Promise<void>
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../server')

/** Starts the development server on a free port, with a PostgreSQL database that `stop` drops. */
export async function startServer(): Promise<RunningServer> {
  // `go run` would not pass the stop signal on to the server.
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'earsheet-server-'))
  const executablePath = path.join(buildDirectory, 'devserver')
  await promisify(execFile)('go', [
    'build',
    '-C',
    SERVER_DIRECTORY,
    '-o',
    executablePath,
    './dev/cmd/devserver',
  ])

  const server = spawn(
    executablePath,
    ['-store', 'temporary', '-log-level', 'error'],
    {
      env: { ...process.env, LISTEN_ADDRESS: '127.0.0.1:0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  )
  const exited = once(server, 'exit')
  async function stop(): Promise<void> {
    server.kill()
    await exited
    await rm(buildDirectory, { recursive: true })
  }

  for await (const line of createInterface(server.stdout)) {
    const url = /listening on (\S+)/.exec(line)?.[1]
    if (url) return { url, stop }
  }
  await stop()
  throw new Error('The development server exited before it listened')
}
