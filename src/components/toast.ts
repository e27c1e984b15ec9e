import { create } from 'zustand'
import { i18n } from '@/i18n'
import { isStorageFullError } from '@/services/storageFull'

export interface Toast {
  message: string
  isError: boolean
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}))

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } })
}

/** Tells the user that an action failed. Full storage has its own advice. */
export function showError(
  error: unknown,
  message: string = i18n.t('errors.saveFailed'),
): void {
  console.warn(error)
  useToastStore.setState({
    toast: {
      message: isStorageFullError(error)
        ? i18n.t('errors.storageFull')
        : message,
      isError: true,
    },
  })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
