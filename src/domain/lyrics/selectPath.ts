export type LyricsPath = 'device' | 'online' | 'needsConsent' | 'offline'

export interface PathConditions {
  hasOnDeviceModel: boolean
  hasConsent: boolean
  isConnected: boolean
}

/** The last two results are reasons to wait. */
export function selectLyricsPath({
  hasOnDeviceModel,
  hasConsent,
  isConnected,
}: PathConditions): LyricsPath {
  if (hasOnDeviceModel) return 'device'
  if (!hasConsent) return 'needsConsent'
  return isConnected ? 'online' : 'offline'
}
