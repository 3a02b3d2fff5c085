import { useTranslation } from 'react-i18next'
import type { Entitlement } from '@/lib/plan/entitlement'

/** The values for a sentence about the day that a plan renews or ends. */
export function usePlanDate({ expiresAt, estimated }: Entitlement) {
  const { language } = useTranslation().i18n
  const locale = language === 'en' ? 'en-GB' : language
  return {
    date: new Date(expiresAt ?? 0).toLocaleDateString(locale, { dateStyle: 'long' }),
    context: estimated ? ('estimated' as const) : undefined,
  }
}
