import type { ColorName } from '@/theme/tokens'

interface ButtonColors {
  background: ColorName | null
  content: ColorName
}

export const BUTTON_VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentTint', content: 'accent' },
  neutral: { background: 'surface', content: 'text' },
  danger: { background: 'danger', content: 'onAccent' },
  dangerSecondary: { background: 'dangerTint', content: 'onDangerTint' },
  link: { background: null, content: 'accent' },
  plain: { background: null, content: 'text' },
} satisfies Record<string, ButtonColors>

export type ButtonVariant = keyof typeof BUTTON_VARIANTS
