import { useQuery } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Icon } from '@/components/Icon'
import { IconBadge } from '@/components/IconBadge'
import { FREE_SONG_COUNT } from '@/domain/library/allowance'
import { useServices } from '@/runtime/hooks'
import { spacing } from '@/theme/tokens'
import { PurchaseNotice } from './PurchaseNotice'
import { usePurchase } from './usePurchase'
import { useSongAllowance } from './useSongAllowance'

const BENEFITS = ['unlimited', 'oneTime', 'existingSongs'] as const

export function UnlockOffer({
  onClose,
}: {
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation(['unlock', 'common'])
  const { billing } = useServices()
  const { isUnlocked, remainingCount } = useSongAllowance()
  const { status, outcome, purchaseUnlock, restoreUnlock } = usePurchase()
  const { data: price } = useQuery({
    queryKey: ['price'],
    queryFn: billing.getPrice,
  })

  const title = isUnlocked ? t('unlocked.title') : t('offer.title')
  const offerMessage = t(
    remainingCount > 0 ? 'offer.message' : 'offer.limitMessage',
    { total: FREE_SONG_COUNT },
  )
  const footer = isUnlocked ? (
    <Button label={t('unlocked.continue')} onPress={onClose} />
  ) : (
    <>
      <Button
        label={price ? t('offer.buyAtPrice', { price }) : t('offer.buy')}
        isBusy={status === 'purchasing'}
        onPress={purchaseUnlock}
      />
      <ButtonRow>
        <Button
          variant="link"
          label={t('restore')}
          isBusy={status === 'restoring'}
          onPress={restoreUnlock}
        />
        <Button variant="link" label={t('common:notNow')} onPress={onClose} />
      </ButtonRow>
    </>
  )

  return (
    <BottomSheet title={title} isTitleHidden onClose={onClose} footer={footer}>
      {outcome && !isUnlocked && <PurchaseNotice outcome={outcome} />}
      <View style={styles.introduction}>
        <IconBadge icon={isUnlocked ? LockOpen : InfinityIcon} size={64} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {isUnlocked ? t('unlocked.message') : offerMessage}
        </AppText>
      </View>
      {!isUnlocked && (
        <View style={styles.benefits}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Icon icon={Check} color="success" />
              <AppText style={styles.benefitText}>
                {t(`offer.benefits.${benefit}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  benefits: {
    alignSelf: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
})
