export interface Haptics {
  trigger: (feedback: 'selection' | 'impact' | 'success' | 'warning') => void
}
