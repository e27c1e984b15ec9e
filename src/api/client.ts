import axios, { type AxiosInstance } from 'axios'

const REQUEST_TIMEOUT_MS = 20_000

export function createApiClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS })
}
