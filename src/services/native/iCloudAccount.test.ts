import { createICloudAccount } from './iCloudAccount'

function createModule({ isAvailable }) {
  let tokenCount = 0
  return {
    isAccountAvailable: async () => isAvailable,
    getUserRecordName: async () => '_user',
    fetchWebAuthToken: async (apiToken) => `${apiToken}-${++tokenCount}`,
  }
}

test('fetches a new token for each call, since each is for single use', async () => {
  const account = createICloudAccount(
    createModule({ isAvailable: true }),
    'api',
  )
  await account.getCredentials()
  expect(await account.getCredentials()).toEqual({
    accountId: '_user',
    token: 'api-2',
  })
})

test('has no credentials while iCloud is signed out', async () => {
  const account = createICloudAccount(
    createModule({ isAvailable: false }),
    'api',
  )
  expect(await account.requestCredentials()).toBeNull()
})

test('has no credentials in a build with no API token', async () => {
  const account = createICloudAccount(createModule({ isAvailable: true }), null)
  expect(await account.getCredentials()).toBeNull()
})
