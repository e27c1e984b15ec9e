import axios, { AxiosError } from 'axios'
import { createSyncApi, getErrorCode } from './syncApi'

function createApi(validToken) {
  const sentTokens = []
  const apiClient = axios.create({
    async adapter(config) {
      sentTokens.push(config.headers.Authorization)
      if (config.headers.Authorization === `Bearer ${validToken}`)
        return { status: 204 }
      throw new AxiosError('401', undefined, config, null, {
        status: 401,
        data: { code: 'unauthorized' },
      })
    },
  })
  const api = createSyncApi({
    apiClient,
    provider: 'icloud',
    deviceId: 'phone',
    token: 'old',
    renewToken: async () => 'new',
  })
  return { api, sentTokens }
}

test('a refused token is renewed and then reused', async () => {
  const { api, sentTokens } = createApi('new')

  await api.deleteAccount()
  await api.deleteAccount()

  expect(sentTokens).toEqual(['Bearer old', 'Bearer new', 'Bearer new'])
})

test('a renewed token that is refused too ends the request', async () => {
  const { api } = createApi('neither')

  expect(await api.deleteAccount().catch(getErrorCode)).toBe('unauthorized')
})
