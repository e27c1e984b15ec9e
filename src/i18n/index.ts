import { createInstance } from 'i18next'
import { resources } from './resources'

export const i18n = createInstance()

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text components never interpret markup.
  interpolation: { escapeValue: false },
})
