export interface DeviceInfo {
  totalMemoryBytes: number
  /** ISO 3166-1 alpha-2, such as `US`. */
  regionCode: string
  /** Version and build number, such as `1.0.0 (1)`. */
  appVersion: string
}
