import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useBackButton } from '@/components/useBackButton'
import { fonts, spacing } from '@/theme/tokens'
import {
  ConsentQuestion,
  useIsConsentUnanswered,
} from '../lyrics/ConsentQuestion'
import { CircleOfFifths, CircleText } from './CircleOfFifths'
import { ListenLayout } from './ListenLayout'
import { useListenController } from './ListenProvider'

interface FileAnalysisViewProps {
  fileName: string
  /** 0 while the file is being decoded. */
  fraction: number
}

export function FileAnalysisView({
  fileName,
  fraction,
}: FileAnalysisViewProps): ReactElement {
  const { t } = useTranslation(['listen', 'common'])
  const { cancelFile } = useListenController()
  const isConsentUnanswered = useIsConsentUnanswered()
  const heading = t(fraction > 0 ? 'file.analyzing' : 'file.reading')
  useBackButton(cancelFile)
  return (
    <>
      <ScreenHeader title={t('title')} />
      <ListenLayout
        circle={
          <CircleOfFifths label={t('circle.idle')}>
            <CircleText
              y={0}
              color="text"
              fontFamily={fonts.bold}
              fontSize={36}
            >
              {`${Math.floor(100 * fraction)}%`}
            </CircleText>
          </CircleOfFifths>
        }
        controls={
          <Button
            label={t('common:cancel')}
            variant="secondary"
            onPress={cancelFile}
            style={styles.cancel}
          />
        }
      >
        <View style={styles.status}>
          <AppText variant="rowTitle" isCentered>
            {heading}
          </AppText>
          <AppText color="textMuted" isCentered numberOfLines={2}>
            {fileName}
          </AppText>
        </View>
        <ProgressBar label={heading} fraction={fraction} />
        {isConsentUnanswered && <ConsentQuestion />}
      </ListenLayout>
    </>
  )
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  cancel: { width: '100%', marginTop: spacing.sm },
})
