import DatabaseZap from 'lucide-react-native/icons/database-zap'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'

export function StartupFailureScreen({
  onRetry,
}: {
  onRetry: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        tone="warning"
        title={t('startupFailure.title')}
        message={t('startupFailure.message')}
      >
        <Button label={t('tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
