import BellRing from 'lucide-react-native/icons/bell-ring'
import Eye from 'lucide-react-native/icons/eye'
import EyeClosed from 'lucide-react-native/icons/eye-closed'
import Layers from 'lucide-react-native/icons/layers'
import MoveDownLeft from 'lucide-react-native/icons/move-down-left'
import ScanFace from 'lucide-react-native/icons/scan-face'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '@/components/ui/card'
import { EvenGrid } from '@/components/ui/even-grid'
import { InfoCard } from '@/components/ui/info-card'
import { useLook } from '@/components/ui/use-look'
import { watchForEyes } from '@/lib/runtime/setup-by-eye'
import { watchForSwitch } from '@/lib/runtime/setup-by-switch'
import { accessStore } from '@/lib/stores/access'
import { trackingStore } from '@/lib/stores/tracking'
import { useApp, useAppStore, useSetting } from '@/lib/use-app'
import { LanguageChoices } from './language-choices'
import { useSideways } from './use-sideways'

const POINTS = [
  { name: 'speak', icon: Volume2 },
  { name: 'select', icon: ScanFace },
  { name: 'call', icon: BellRing },
] as const
const BY_EYE = { name: 'byEye', icon: EyeClosed } as const
const EYE_LESSONS = [
  { name: 'lookPast', icon: MoveDownLeft },
  { name: 'lookBack', icon: Eye },
  { name: 'lookAgain', icon: Layers },
] as const

export function WelcomeStep() {
  const { t } = useTranslation(['setup', 'settings'])
  const { tablet, wide } = useLook()
  const sideways = useSideways()
  const watching = useWatchForEyes()
  useWatchForSwitch()
  const byEye = useAppStore(accessStore, ({ mode }) => mode === 'eyes')
  const points = byEye ? EYE_LESSONS : watching ? [...POINTS, BY_EYE] : POINTS
  return (
    <>
      <EvenGrid
        columns={sideways && watching ? 2 : 1}
        mostRowHeight={tablet ? 200 : 96}
        className="justify-center">
        {points.map(({ name, icon }) => (
          <InfoCard
            key={name}
            icon={icon}
            label={t(`welcome.${name}.label`)}
            description={t(`welcome.${name}.description`)}
            fill
            className={tablet ? '' : 'border-transparent bg-transparent px-1'}
          />
        ))}
      </EvenGrid>
      <Section label={t('settings:language')}>
        <LanguageChoices columns={wide ? 4 : 2} />
      </Section>
    </>
  )
}

function useWatchForSwitch() {
  const app = useApp()
  const [method] = useSetting('accessMethod')
  useEffect(() => (method === 'touch' ? watchForSwitch(app) : undefined), [app, method])
}

/** The camera is never asked for here. It is used only if it was allowed before. */
function useWatchForEyes() {
  const app = useApp()
  const [method] = useSetting('accessMethod')
  const allowed = useAppStore(
    trackingStore,
    ({ support, permission }) => support === 'supported' && permission === 'granted'
  )
  const watching = allowed && method === 'touch'
  useEffect(() => (watching ? watchForEyes(app) : undefined), [app, watching])
  return watching
}
