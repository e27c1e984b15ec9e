import { AxiosError, type AxiosInstance } from 'axios'
import { createApiClient } from '@/api/client'
import { switches } from '../switches'

export function createPreviewApiClient(serverUrl: string): AxiosInstance {
  const apiClient = createApiClient(serverUrl)
  apiClient.interceptors.request.use((request) => {
    const { network, recognizerMode } = switches.getState()
    if (network === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request)
    if (recognizerMode !== 'normal')
      request.headers.set('X-Fake-Recognizer-Mode', recognizerMode)
    return request
  })
  return apiClient
}
