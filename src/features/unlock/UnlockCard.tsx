import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { FREE_SONG_COUNT } from '@/domain/library/allowance'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { PurchaseNotice } from './PurchaseNotice'
import { usePurchase } from './usePurchase'
import { ShowOfferContext, useSongAllowance } from './useSongAllowance'

export function UnlockCard(): ReactElement {
  const { t } = useTranslation('unlock')
  const styles = useStyles()
  const showOffer = useRequiredContext(ShowOfferContext)
  const { isUnlocked, songsCreated } = useSongAllowance()
  const { status, outcome, restoreUnlock } = usePurchase()

  if (isUnlocked) {
    return (
      <Card>
        <ListRow
          icon={LockOpen}
          iconColor="success"
          title={t('unlocked.title')}
          subtitle={t('unlocked.thanks')}
        />
      </Card>
    )
  }

  const usedCount = Math.min(songsCreated, FREE_SONG_COUNT)
  const usage = t('card.usage', { usedCount, total: FREE_SONG_COUNT })
  return (
    <View style={styles.card}>
      <View>
        <AppText variant="rowTitle">{usage}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('card.terms')}
        </AppText>
      </View>
      <ProgressBar
        label={usage}
        fraction={usedCount / FREE_SONG_COUNT}
        trackColor="background"
      />
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('offer.title')}
          onPress={() => void showOffer()}
          style={styles.unlockButton}
        />
        <Button
          isCompact
          variant="link"
          label={t('restore')}
          isBusy={status === 'restoring'}
          onPress={restoreUnlock}
        />
      </View>
      {outcome && <PurchaseNotice outcome={outcome} />}
    </View>
  )
}

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  unlockButton: { flexGrow: 1, maxWidth: '100%' },
}))
