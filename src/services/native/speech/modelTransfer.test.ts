import { createModelTransfer } from './modelTransfer'

function startDownload() {
  const settlers = {}
  const task = new Promise((resolve, reject) =>
    Object.assign(settlers, { resolve, reject }),
  )
  task.progress = () => task
  task.cancel = () => settlers.reject(new Error('canceled'))
  const fetch = jest.fn(() => task)
  const config = jest.fn(() => ({ fetch }))
  const controller = new AbortController()
  const result = createModelTransfer({ config }, {}).downloadRange({
    url: 'https://models.test/lyrics.bin',
    range: { offset: 100, length: 50 },
    destinationPath: '/range.tmp',
    signal: controller.signal,
    onProgress: () => {},
  })
  return { config, fetch, controller, result, respond: settlers.resolve }
}

test('the Range header names the last byte inclusively', () => {
  expect(startDownload().fetch.mock.calls[0][2].Range).toBe('bytes=100-149')
})

test('the native request is bound to Wi-Fi', () => {
  expect(startDownload().config.mock.calls[0][0].wifiOnly).toBe(true)
})

test('a download resolves with the status of its response', async () => {
  const { respond, result } = startDownload()
  respond({ info: () => ({ status: 206 }) })
  await expect(result).resolves.toBe(206)
})

test('an abort cancels the native request', async () => {
  const { controller, result } = startDownload()
  controller.abort()
  await expect(result).rejects.toThrow('canceled')
})

test('the directory is excluded from iCloud backups', async () => {
  const mkdir = jest.fn()
  await createModelTransfer({}, { mkdir }).createDirectoryWithoutBackup(
    '/lyrics-model',
  )
  expect(mkdir).toHaveBeenCalledWith('/lyrics-model', {
    NSURLIsExcludedFromBackupKey: true,
  })
})
