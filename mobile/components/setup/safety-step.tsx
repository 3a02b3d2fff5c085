import Archive from 'lucide-react-native/icons/archive'
import BatteryCharging from 'lucide-react-native/icons/battery-charging'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Pin from 'lucide-react-native/icons/pin'
import Printer from 'lucide-react-native/icons/printer'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from '@/components/ui/button'
import { EvenGrid } from '@/components/ui/even-grid'
import { InfoCard } from '@/components/ui/info-card'
import { useLook } from '@/components/ui/use-look'
import { speechStore } from '@/lib/stores/speech'
import { useActions } from '@/lib/use-app'

export const SAFETY_STEPS = [
  { name: 'call', icon: BellRing },
  { name: 'power', icon: BatteryCharging },
  { name: Platform.OS === 'android' ? 'pinning' : 'guidedAccess', icon: Pin },
  { name: 'backup', icon: Archive },
  { name: 'paper', icon: Printer },
] as const

export function SafetyStep() {
  const { short, tablet } = useLook()
  return (
    <EvenGrid columns={short ? 2 : 1} mostRowHeight={tablet ? 150 : 112}>
      {SAFETY_STEPS.map((step) => (
        <SafetyCard key={step.name} {...step} fill />
      ))}
    </EvenGrid>
  )
}

export function SafetyCard({ name, ...card }: (typeof SAFETY_STEPS)[number] & { fill?: boolean }) {
  const { t } = useTranslation('setup')
  return (
    <InfoCard
      {...card}
      label={t(`safety.${name}.label`)}
      description={t(`safety.${name}.description`)}
    />
  )
}

/** The sound of a Call, once. It rings no other room, and there is nothing to answer. */
export function TryCall({ className }: { className?: string }) {
  const { t } = useTranslation('setup')
  const { call } = useActions(speechStore)
  return (
    <Button
      label={t('safety.tryCall')}
      icon={Volume2}
      variant="tinted"
      onSelect={() => call()}
      className={className}
    />
  )
}
