import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Dialog } from '@/components/Dialog'
import type { SongSession } from './songSession'

/** Holds an edit that could not be saved, until the user saves or discards it. */
export function UnsavedChangeDialog({
  session,
}: {
  session: SongSession
}): ReactElement | null {
  const { t } = useTranslation(['editing', 'common'])
  const isOpen = useStore(session.store, (state) => state.failedChange !== null)
  if (!isOpen) return null
  return (
    <Dialog
      icon={CircleAlert}
      tone="danger"
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      onClose={session.retryFailedChange}
      actions={[
        {
          label: t('unsaved.discard'),
          variant: 'dangerSecondary',
          onPress: session.discardFailedChange,
        },
        { label: t('common:tryAgain'), onPress: session.retryFailedChange },
      ]}
    />
  )
}
