import CloudOff from 'lucide-react-native/icons/cloud-off'
import Copy from 'lucide-react-native/icons/copy'
import FileX from 'lucide-react-native/icons/file-x'
import Globe from 'lucide-react-native/icons/globe'
import Link from 'lucide-react-native/icons/link'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { showError, showToast } from '@/components/toast'
import { useAppNavigation } from '@/navigation/routes'
import { useServices } from '@/runtime/hooks'
import { layout, radii, spacing } from '@/theme/tokens'
import { createUseStyles } from '@/theme/useTheme'
import type { Failure } from './importSession'
import { getInputName, getPageAddress } from './readInput'
import { shortenName } from './shortenName'
import { useFailureText } from './useFailureText'
import { useImportSession } from './useImportSession'

export function FailureState({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const styles = useStyles()
  const { clipboard } = useServices()
  const session = useImportSession()
  const navigation = useAppNavigation()
  const text = useFailureText(failure)
  const name = shortenName(getInputName(failure.item))
  const address = getPageAddress(failure.item)
  const pageIcon = failure.code === 'offline' ? CloudOff : Globe

  function copyAddress(): void {
    clipboard.setText(address ?? '').then(
      () => showToast(t('failure.copied')),
      (error) => showError(error, t('failure.copyFailed')),
    )
  }

  return (
    <EmptyState icon={address ? pageIcon : FileX} tone="warning" {...text}>
      {name !== '' && (
        <View style={styles.input}>
          <Icon icon={address ? Link : Paperclip} color="textMuted" size={18} />
          <AppText
            variant="control"
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {name}
          </AppText>
          {address && (
            <IconButton
              icon={Copy}
              variant="link"
              label={t('failure.copy')}
              onPress={copyAddress}
            />
          )}
        </View>
      )}
      {address ? (
        <>
          <Button
            label={t('common:tryAgain')}
            onPress={() => void session.retryFailure(failure)}
          />
          <Button
            variant="secondary"
            label={t('failure.paste')}
            onPress={() => navigation.popTo('ImportPaste')}
          />
        </>
      ) : (
        <Button label={t('tryAnother')} onPress={() => navigation.goBack()} />
      )}
    </EmptyState>
  )
}

const useStyles = createUseStyles((colors) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minTouchTarget,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}))
