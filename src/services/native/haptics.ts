import HapticFeedback from 'react-native-haptic-feedback'
import type { Haptics } from '@/services/haptics'

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const

export const haptics: Haptics = {
  trigger: (feedback) => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
}
