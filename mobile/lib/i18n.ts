// Hermes has no plural rules of its own, and i18next would then count as English does.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { de } from '@/locales/de'
import { en } from '@/locales/en'
import { es } from '@/locales/es'
import { fr } from '@/locales/fr'
import type { Language } from './profile'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export const resources: Record<Language, typeof en> = { en, es, fr, de }

export function createI18n() {
  const instance = createInstance()
  void instance.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native draws text as text, so HTML escaping would only garble it.
    interpolation: { escapeValue: false },
  })
  return instance
}
