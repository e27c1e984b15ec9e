import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/SwitchRow'
import { useSetting } from '@/runtime/hooks'
import { useConsentAnswer } from './useConsentAnswer'

export function OnlineLyricsRow(): ReactElement {
  const { t } = useTranslation('lyrics')
  return (
    <SwitchRow
      title={t('setting.title')}
      subtitle={t('setting.subtitle')}
      isOn={useSetting('onlineLyricsConsent') === true}
      onChange={useConsentAnswer()}
    />
  )
}
