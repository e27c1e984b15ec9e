/** @jest-environment node */
import { createServer } from 'node:http'
import { createPageFetcher } from './pageFetcher'

const server = createServer((request, response) => {
  if (request.url === '/sheet') response.end('G C')
  else if (request.url === '/huge')
    response.writeHead(200, { 'Content-Length': 6e6 }).write('a'.repeat(1e5))
  else if (request.url === '/stalled') response.write('G')
  else response.writeHead(403).end()
})

beforeAll(
  () => new Promise((resolve) => server.listen(0, '127.0.0.1', resolve)),
)
afterAll(() => server.close().closeAllConnections())

function fetchPath(path, timeoutMs) {
  return createPageFetcher(timeoutMs).fetchPage(
    `http://127.0.0.1:${server.address().port}${path}`,
    new AbortController().signal,
  )
}

test('returns the bytes of a page', async () => {
  expect(Buffer.from(await fetchPath('/sheet')).toString()).toBe('G C')
})

test('stops at a page that exceeds the size limit', async () => {
  await expect(fetchPath('/huge')).rejects.toMatchObject({
    code: 'htmlTooLarge',
  })
})

test('stops at a page that exceeds the time limit', async () => {
  await expect(fetchPath('/stalled', 50)).rejects.toMatchObject({
    code: 'pageUnavailable',
  })
})

test('reports a page that the site refuses', async () => {
  await expect(fetchPath('/refused')).rejects.toMatchObject({
    code: 'pageUnavailable',
  })
})
