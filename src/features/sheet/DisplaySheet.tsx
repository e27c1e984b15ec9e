import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { showError } from '@/components/toast'
import { DIAGRAM_MODES, type DiagramMode } from '@/domain/music/instrument'
import type { Song } from '@/domain/sheet/model'
import type { SongSession } from '@/features/editing/songSession'
import { useRuntime, useSetting } from '@/runtime/hooks'
import { DEFAULT_TEXT_SIZE } from './lineStyles'
import { Stepper } from './Stepper'

interface DisplaySheetProps {
  song: Song
  diagramMode: DiagramMode
  updateSettings: SongSession['updateSettings']
  onClose: () => void
}

const MIN_TEXT_SIZE = 14
const MAX_TEXT_SIZE = 32
const TEXT_SIZE_STEP = 2

export function DisplaySheet({
  song,
  diagramMode,
  updateSettings,
  onClose,
}: DisplaySheetProps): ReactElement {
  const { t } = useTranslation(['sheet', 'common'])
  const { settings } = useRuntime()
  const isLeftHanded = useSetting('isLeftHanded')
  const textSize = song.textSize ?? DEFAULT_TEXT_SIZE

  function stepTextSize(direction: number): void {
    updateSettings((current) => {
      const size =
        (current.textSize ?? DEFAULT_TEXT_SIZE) + direction * TEXT_SIZE_STEP
      return {
        textSize: Math.min(Math.max(size, MIN_TEXT_SIZE), MAX_TEXT_SIZE),
      }
    })
  }

  return (
    <BottomSheet title={t('display.title')} onClose={onClose}>
      <Section title={t('display.diagrams')}>
        <SegmentedControl
          label={t('display.diagrams')}
          values={DIAGRAM_MODES}
          selectedValue={diagramMode}
          getLabel={(mode) => t(`common:instruments.${mode}`)}
          onChange={(mode) => updateSettings(() => ({ diagramMode: mode }))}
        />
        <View>
          <SwitchRow
            title={t('display.simplify')}
            subtitle={t('display.simplifyExample')}
            isOn={song.simplify}
            onChange={(simplify) => updateSettings(() => ({ simplify }))}
          />
          <SwitchRow
            title={t('display.numbers')}
            subtitle={
              song.key
                ? t('display.numbersExample')
                : t('display.numbersNeedKey')
            }
            disabled={!song.key}
            isOn={song.showNumbers}
            onChange={(showNumbers) => updateSettings(() => ({ showNumbers }))}
          />
          <SwitchRow
            title={t('display.leftHanded')}
            isOn={isLeftHanded}
            onChange={(isOn) =>
              void settings.update({ isLeftHanded: isOn }).catch(showError)
            }
          />
          <ListRow
            title={t('display.textSize')}
            trailing={
              <Stepper
                value={String(textSize)}
                decreaseLabel={t('display.smaller')}
                increaseLabel={t('display.larger')}
                canDecrease={textSize > MIN_TEXT_SIZE}
                canIncrease={textSize < MAX_TEXT_SIZE}
                onStep={stepTextSize}
                style={styles.stepper}
              />
            }
          />
        </View>
      </Section>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({ stepper: { width: 120 } })
