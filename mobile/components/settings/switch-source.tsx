import { useTranslation } from 'react-i18next'
import { useCameraChoice } from '@/components/setup/use-camera-choice'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { SWITCH_SOURCES } from '@/lib/profile'
import { useSetting } from '@/lib/use-app'
import { SettingChips } from './profile-controls'

export function SwitchSource() {
  const { t } = useTranslation('settings')
  const [current, choose] = useSetting('switchSource')
  const { description: whyNoCamera, ...blink } = useCameraChoice(() => choose('blink'))
  const { description: _, ...smile } = useCameraChoice(() => choose('smile'))

  return (
    <Section label={t('switch.source')}>
      <Row role="radiogroup" aria-label={t('switch.source')}>
        {SWITCH_SOURCES.map((source) => (
          <Button
            key={source}
            role="radio"
            variant="plain"
            label={t(`switch.sources.${source}.label`)}
            chosen={source === current}
            risky
            onSelect={() => choose(source)}
            className="flex-1"
            {...{ blink, smile, keys: {}, screen: {} }[source]}
          />
        ))}
      </Row>
      <Text variant="caption" className="px-1">
        {t(`switch.sources.${current}.description`)} {whyNoCamera && t('switch.needsCamera')}
      </Text>
    </Section>
  )
}

/** A face gives only one switch, so it then has nothing to ask. */
export function SwitchCount() {
  const { t } = useTranslation('settings')
  const [source] = useSetting('switchSource')
  if (source === 'blink' || source === 'smile') return null
  return (
    <SettingChips
      setting="switchCount"
      label={t('switch.count')}
      options={([1, 2] as const).map((value) => ({
        value,
        label: t(`switch.counts.${value}`),
        risky: true,
      }))}
    />
  )
}
