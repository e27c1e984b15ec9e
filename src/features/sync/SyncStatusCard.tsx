import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { showError } from '@/components/toast'
import type { SyncStatus } from '@/domain/sync/status'
import { useOpenSystemSettings } from '@/features/settings/useOpenSystemSettings'
import { useServices } from '@/runtime/hooks'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { useStatusPresentation } from './useStatusPresentation'
import { useSyncEngine } from './useSync'

const BADGE_SIZE = 64

/** The state of sync, and the one action that moves it on. */
export function SyncStatusCard({
  status,
}: {
  status: SyncStatus
}): ReactElement {
  const styles = useStyles()
  const { title, message, icon, color } = useStatusPresentation(status)
  return (
    <View style={styles.card}>
      <View style={styles.badge}>
        <Icon icon={icon} color={color} size={30} />
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <StatusAction status={status} />
    </View>
  )
}

function StatusAction({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation(['sync', 'common'])
  const engine = useSyncEngine()
  const { cloudAccount } = useServices()
  const openSystemSettings = useOpenSystemSettings()
  const [isSigningIn, setIsSigningIn] = useState(false)

  function signIn(): void {
    setIsSigningIn(true)
    engine
      .turnOn()
      .catch((error: unknown) => showError(error, t('signInFailed')))
      .finally(() => setIsSigningIn(false))
  }

  const syncNow = (): void => void engine.syncLibrary()

  switch (status.kind) {
    case 'off':
    case 'deletedElsewhere':
      return (
        <Button
          label={t('actions.turnOn')}
          isBusy={isSigningIn}
          onPress={signIn}
        />
      )
    case 'noAccount':
      return cloudAccount.provider === 'icloud' ? (
        <Button label={t('common:openSettings')} onPress={openSystemSettings} />
      ) : (
        <Button
          label={t('actions.chooseAccount')}
          isBusy={isSigningIn}
          onPress={signIn}
        />
      )
    case 'accountChanged':
      return (
        <Button
          label={t('actions.acceptAccount')}
          onPress={() => void engine.acceptChangedAccount().catch(showError)}
        />
      )
    case 'syncing':
    case 'upToDate':
      return (
        <Button
          label={t('actions.syncNow')}
          variant="secondary"
          isBusy={status.kind === 'syncing'}
          onPress={syncNow}
        />
      )
    case 'failed':
    case 'rejected':
      return (
        <Button
          label={t('common:tryAgain')}
          variant="secondary"
          onPress={syncNow}
        />
      )
    case 'offline':
      return null
  }
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  text: { gap: spacing.xs, paddingBottom: spacing.xs },
}))
