/** @jest-environment node */
import { startServer } from '../../dev/startServer'
import { simulateDevices } from '../../dev/sync/simulation'

let server
beforeAll(async () => {
  server = await startServer()
}, 300_000)
afterAll(() => server?.stop())

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'three devices converge and lose no edit with seed %i',
  async (seed) => {
    const { violations } = await simulateDevices(server.url, seed)

    expect(violations).toEqual([])
  },
)
