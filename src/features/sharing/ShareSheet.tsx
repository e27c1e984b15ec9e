import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Share from 'lucide-react-native/icons/share'
import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { IconBadge } from '@/components/IconBadge'
import { showError } from '@/components/toast'
import { createDisplayedDraft } from '@/domain/sharing/displayedDraft'
import { fitsQrCode } from '@/domain/sharing/qrCode'
import { encodeSongLink } from '@/domain/sharing/songLink'
import type { SongDocument } from '@/domain/sheet/model'
import { useServices } from '@/runtime/hooks'
import { radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import { SongCode } from './SongCode'

interface ShareSheetProps {
  document: SongDocument
  onClose: () => void
}

export function ShareSheet({
  document,
  onClose,
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const styles = useStyles()
  const { shareBaseUrl } = useServices().config
  const title = document.song.title || t('common:untitled')
  const link = useMemo(
    () => encodeSongLink(createDisplayedDraft(document), shareBaseUrl),
    [document, shareBaseUrl],
  )
  const hasCode = link !== null && fitsQrCode(link)
  const excess = link ? 'tooLongForCode' : 'tooLongForLink'

  return (
    <BottomSheet
      title={t('share.title')}
      isTitleHidden
      onClose={onClose}
      footer={link && <LinkButtons link={link} title={title} />}
    >
      <View>
        <AppText role="heading" variant="title" isCentered numberOfLines={2}>
          {title}
        </AppText>
        {link && (
          <AppText color="textMuted" isCentered>
            {t(hasCode ? 'share.scanHint' : 'share.linkHint')}
          </AppText>
        )}
      </View>
      {hasCode ? (
        <>
          <SongCode link={link} />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('share.codeContents')}
          </AppText>
        </>
      ) : (
        <View style={styles.note}>
          <IconBadge icon={Link} size={56} />
          <AppText variant="rowTitle" isCentered>
            {t(`share.${excess}.title`)}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t(`share.${excess}.message`)}
          </AppText>
        </View>
      )}
    </BottomSheet>
  )
}

function LinkButtons({
  link,
  title,
}: {
  link: string
  title: string
}): ReactElement {
  const { t } = useTranslation('sharing')
  const { clipboard, haptics, shareDialog } = useServices()
  const [copiedLink, setCopiedLink] = useState<string | null>(null)
  const isCopied = copiedLink === link

  async function copyLink(): Promise<void> {
    try {
      await clipboard.setText(link)
      setCopiedLink(link)
      haptics.trigger('success')
      AccessibilityInfo.announceForAccessibility(t('share.linkCopied'))
    } catch (error) {
      showError(error, t('share.copyFailed'))
    }
  }

  function shareLink(): void {
    shareDialog
      .shareLink(link, title)
      .catch((error: unknown) => showError(error, t('share.shareFailed')))
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'share.copied' : 'share.copyLink')}
        onPress={() => void copyLink()}
      />
      <Button icon={Share} label={t('share.shareLink')} onPress={shareLink} />
    </ButtonRow>
  )
}

const useStyles = createUseStyles((colors) => ({
  note: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}))
