export interface LyricsModelConfig {
  url: string
  byteCount: number
  sha256: string
}

/** Build configuration. Addresses have no trailing slash. */
export interface AppConfig {
  serverUrl: string
  /** Song links are `<shareBaseUrl>/s#<payload>`. */
  shareBaseUrl: string
  /** Null when the build names no model to download. */
  lyricsModel: LyricsModelConfig | null
}
