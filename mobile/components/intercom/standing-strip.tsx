import { useTranslation } from 'react-i18next'
import { StatusStrip } from '@/components/ui/status-strip'
import { useStanding } from './use-standing'

export function StandingStrip() {
  const { t } = useTranslation('intercom')
  const { kind, heard, icon, text } = useStanding()
  const unheardMood = kind === 'unpaired' ? 'plain' : 'warning'
  return (
    <StatusStrip
      fixedHeight
      icon={icon}
      mood={heard ? 'good' : unheardMood}
      label={text}
      description={t(heard ? 'heard' : 'unheard')}
    />
  )
}
