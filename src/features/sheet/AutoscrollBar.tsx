import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomBar } from '@/components/BottomBar'
import { IconButton } from '@/components/IconButton'
import { showError } from '@/components/toast'
import { BarSlider } from '@/features/playback/BarSlider'
import { PlayButton } from '@/features/playback/PlayButton'
import { useRuntime, useSetting } from '@/runtime/hooks'
import { MAX_AUTOSCROLL_SPEED, MIN_AUTOSCROLL_SPEED } from '@/runtime/settings'
import { ControlValue } from './ControlValue'
import type { Autoscroll } from './useAutoscroll'

export function AutoscrollBar({
  autoscroll,
}: {
  autoscroll: Autoscroll
}): ReactElement {
  const { t } = useTranslation('sheet')
  const { settings } = useRuntime()
  const speed = useSetting('autoscrollSpeed')
  // The slider keeps its own position, which a late value would pull back.
  const [initialSpeed] = useState(speed)
  const isRunning = autoscroll.status === 'running'

  function changeSpeed(value: number): void {
    settings
      .update({ autoscrollSpeed: Math.round(value * 10) / 10 })
      .catch(showError)
  }

  return (
    <BottomBar contentStyle={styles.bar}>
      <View style={styles.speed}>
        <ControlValue
          value={t('autoscroll.speedValue', { speed: speed.toFixed(1) })}
          caption={t('autoscroll.speedCaption')}
        />
      </View>
      <BarSlider
        accessibilityLabel={t('autoscroll.speed')}
        minimumValue={MIN_AUTOSCROLL_SPEED}
        maximumValue={MAX_AUTOSCROLL_SPEED}
        step={0.1}
        value={initialSpeed}
        onValueChange={changeSpeed}
      />
      <IconButton
        variant="neutral"
        icon={X}
        label={t('autoscroll.close')}
        onPress={autoscroll.close}
      />
      <PlayButton
        label={isRunning ? t('autoscroll.pause') : t('autoscroll.resume')}
        isPlaying={isRunning}
        onPress={isRunning ? autoscroll.pause : autoscroll.start}
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  speed: { minWidth: 40 },
})
