import { z } from 'zod'
import { SORT_ORDERS } from '@/domain/library/sortOrder'
import { DIAGRAM_MODES } from '@/domain/music/instrument'

export const MIN_AUTOSCROLL_SPEED = 0.5
export const MAX_AUTOSCROLL_SPEED = 3

export const settingsSchema = z.object({
  defaultInstrument: z.enum(DIAGRAM_MODES).catch('guitar'),
  isLeftHanded: z.boolean().catch(false),
  /** Null until the user has been asked. */
  onlineLyricsConsent: z.boolean().nullable().catch(null),
  autoscrollSpeed: z
    .number()
    .min(MIN_AUTOSCROLL_SPEED)
    .max(MAX_AUTOSCROLL_SPEED)
    .catch(1),
  sortOrder: z.enum(SORT_ORDERS).catch('date'),
})
export type Settings = z.infer<typeof settingsSchema>

export const entitlementSchema = z.object({
  /** Identifies this installation's entitlement record and its synced writes. */
  installationId: z.string().catch(''),
  unlocked: z.boolean().catch(false),
  /** Songs kept on this installation. Deleting one does not lower it. */
  songsCreated: z.number().int().nonnegative().catch(0),
})
export type Entitlement = z.infer<typeof entitlementSchema>
