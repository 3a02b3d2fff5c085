import BellRing from 'lucide-react-native/icons/bell-ring'
import Lock from 'lucide-react-native/icons/lock'
import Moon from 'lucide-react-native/icons/moon'
import Star from 'lucide-react-native/icons/star'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { METHOD_ICONS, useChosenMethod } from '@/components/setup/method-choice'
import { SAFETY_STEPS, SafetyCard, TryCall } from '@/components/setup/safety-step'
import { Section } from '@/components/ui/card'
import { InfoCard } from '@/components/ui/info-card'
import { SettingsPage } from './settings-page'

const EVERY_DAY = [
  { name: 'answer', icon: BellRing },
  { name: 'undo', icon: Undo2 },
  { name: 'rest', icon: Moon },
  { name: 'change', icon: Star },
  { name: 'lock', icon: Lock },
] as const

export function GuidePage() {
  const { t } = useTranslation(['settings', 'setup', 'access'])
  const method = useChosenMethod()
  const [call, ...otherSteps] = SAFETY_STEPS

  return (
    <SettingsPage title={t('topics.guide.title')}>
      <Section label={t('setup:safety.title')}>
        <SafetyCard {...call} />
        <TryCall />
      </Section>
      {otherSteps.map((step) => (
        <SafetyCard key={step.name} {...step} />
      ))}
      <Section label={t('guide.everyDay')}>
        <InfoCard
          icon={METHOD_ICONS[method]}
          label={t(`access:methods.${method}.label`)}
          description={t(`guide.methods.${method}`)}
        />
      </Section>
      {EVERY_DAY.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          label={t(`guide.${name}.label`)}
          description={t(`guide.${name}.description`)}
        />
      ))}
    </SettingsPage>
  )
}
