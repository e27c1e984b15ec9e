import CloudOff from 'lucide-react-native/icons/cloud-off'
import FileX from 'lucide-react-native/icons/file-x'
import Globe from 'lucide-react-native/icons/globe'
import Link from 'lucide-react-native/icons/link'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { showError, showToast } from '@/components/toast'
import { useAppNavigation } from '@/navigation/routes'
import { useServices } from '@/runtime/hooks'
import { spacing } from '@/theme/tokens'
import type { Failure } from './importSession'
import { getInputName, getPageAddress } from './readInput'
import { shortenName } from './shortenName'
import { useFailureText } from './useFailureText'
import { useImportSession } from './useImportSession'

export function FailureState({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation(['import', 'common'])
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
        <View style={styles.name}>
          <Notice
            tone="neutral"
            icon={address ? Link : Paperclip}
            message={name}
            action={
              address
                ? { label: t('failure.copy'), onPress: copyAddress }
                : undefined
            }
          />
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

const styles = StyleSheet.create({ name: { marginBottom: spacing.md } })
