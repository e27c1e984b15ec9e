import { z } from 'zod'
import type { AppConfig } from '@/services/appConfig'

export interface BuildConfig {
  app: AppConfig
  /** Null turns sync off on iOS. */
  cloudKitApiToken: string | null
  /** Null turns sync off on Android. */
  googleWebClientId: string | null
}

// React Native's URL class does not validate, so z.url() would accept anything.
const RELEASE_URL_PATTERN = /^https:\/\/[^\s/?#]+\S*$/
const DEBUG_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/

function createVariablesSchema(isDebugBuild: boolean) {
  const url = isDebugBuild
    ? z.string().regex(DEBUG_URL_PATTERN, 'must be an http or https URL')
    : z.string().regex(RELEASE_URL_PATTERN, 'must be an https URL')
  return z
    .object({
      SERVER_URL: url,
      SHARE_HOST: z
        .string()
        .regex(/^[a-z0-9.-]+$/, 'must be a host name with no scheme or port'),
      CLOUDKIT_API_TOKEN: z.string().optional(),
      GOOGLE_WEB_CLIENT_ID: z.string().optional(),
      LYRICS_MODEL_URL: url.optional(),
      LYRICS_MODEL_BYTE_COUNT: z.coerce.number().int().positive().optional(),
      LYRICS_MODEL_SHA256: z
        .string()
        .toLowerCase()
        .regex(/^[0-9a-f]{64}$/, 'must be 64 hexadecimal digits')
        .optional(),
    })
    .refine(
      (variables) =>
        !variables.LYRICS_MODEL_URL ||
        (variables.LYRICS_MODEL_BYTE_COUNT && variables.LYRICS_MODEL_SHA256),
      'LYRICS_MODEL_URL requires LYRICS_MODEL_BYTE_COUNT and LYRICS_MODEL_SHA256',
    )
}

/** Validates the variables of `.env`. An empty value counts as unset. */
export function parseBuildConfig(
  variables: Record<string, string | undefined>,
  { isDebugBuild }: { isDebugBuild: boolean },
): BuildConfig {
  const result = createVariablesSchema(isDebugBuild).safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  )
  if (!result.success) {
    throw new Error(`Invalid .env:\n${z.prettifyError(result.error)}`)
  }
  const {
    LYRICS_MODEL_URL: url,
    LYRICS_MODEL_BYTE_COUNT: byteCount,
    LYRICS_MODEL_SHA256: sha256,
  } = result.data
  return {
    app: {
      serverUrl: result.data.SERVER_URL.replace(/\/+$/, ''),
      shareBaseUrl: `https://${result.data.SHARE_HOST}`,
      lyricsModel:
        url && byteCount && sha256 ? { url, byteCount, sha256 } : null,
    },
    cloudKitApiToken: result.data.CLOUDKIT_API_TOKEN ?? null,
    googleWebClientId: result.data.GOOGLE_WEB_CLIENT_ID ?? null,
  }
}
