import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { showError } from '@/components/toast'
import { useBackButton } from '@/components/useBackButton'
import { spacing } from '@/theme/tokens'
import {
  ConsentQuestion,
  useIsConsentUnanswered,
} from '../lyrics/ConsentQuestion'
import { DiscardDialog } from './DiscardDialog'
import { LevelMeter } from './LevelMeter'
import { ListenLayout } from './ListenLayout'
import { useListenController } from './ListenProvider'
import { LiveCircle } from './LiveCircle'
import { LiveLyrics } from './LiveLyrics'
import { RecentChords } from './RecentChords'
import { RecordButton } from './RecordButton'
import { RecordingHeader } from './RecordingHeader'

export function RecordingView({
  isStopping,
}: {
  isStopping: boolean
}): ReactElement {
  const { t } = useTranslation('listen')
  const controller = useListenController()
  const isConsentUnanswered = useIsConsentUnanswered()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const askToDiscard = (): void => setIsConfirmingDiscard(true)
  useBackButton(askToDiscard)

  return (
    <>
      <RecordingHeader onDiscard={askToDiscard} />
      <ListenLayout
        circle={<LiveCircle />}
        controls={
          <View style={styles.controls}>
            <LevelMeter side="left" />
            <RecordButton
              label={t('recording.stop')}
              action="stop"
              isBusy={isStopping}
              onPress={() => void controller.stopListening('user')}
            />
            <LevelMeter side="right" />
          </View>
        }
      >
        {isConsentUnanswered ? (
          <ConsentQuestion />
        ) : (
          <>
            <RecentChords />
            <LiveLyrics />
          </>
        )}
      </ListenLayout>
      {isConfirmingDiscard && !isStopping && (
        <DiscardDialog
          keepLabel={t('discard.keepListening')}
          onDiscard={() => void controller.discardRecording().catch(showError)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
})
