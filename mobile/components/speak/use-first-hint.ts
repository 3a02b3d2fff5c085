import { useTranslation } from 'react-i18next'
import { wayOf } from '@/lib/access/way'
import { shows } from '@/lib/controls'
import { usesEyes } from '@/lib/profile'
import { firstHintStore } from '@/lib/stores/first-hint'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'

/** The eyes have hints of their own, between their zones. */
export function useFirstHint() {
  const { t } = useTranslation('setup')
  const showing = useAppStore(firstHintStore, (hint) => hint.showing)
  return useAppStore(profileStore, ({ profile }) => {
    if (!showing || usesEyes(profile)) return undefined
    const how = t(`hint.${wayOf(profile)}`)
    return shows(profile, 'speak') ? `${how} ${t('hint.then')}` : how
  })
}
