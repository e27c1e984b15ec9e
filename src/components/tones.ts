import type { ColorName } from '@/theme/tokens'

export const TONE_COLORS = {
  accent: { background: 'accentTint', content: 'accent' },
  neutral: { background: 'surface', content: 'textMuted' },
  warning: { background: 'warningTint', content: 'warning' },
  danger: { background: 'dangerTint', content: 'onDangerTint' },
} satisfies Record<string, { background: ColorName; content: ColorName }>

export type Tone = keyof typeof TONE_COLORS
