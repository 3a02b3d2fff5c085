import { useTranslation } from 'react-i18next'
import { Section, type Wording } from '@/components/ui/card'
import { type Chip, Chips } from '@/components/ui/chips'
import { ToggleRow } from '@/components/ui/choice-row'
import { Stepper } from '@/components/ui/stepper'
import { type Profile, type Range, type RangedSetting, RANGES } from '@/lib/profile'
import { useSetting } from '@/lib/use-app'

type Unit = 'seconds' | 'percent' | 'times' | 'points'

type OnOffSetting = {
  [Name in keyof Profile]: Profile[Name] extends boolean ? Name : never
}[keyof Profile]

type SettingStepperProps = Wording & {
  setting: RangedSetting
  unit: Unit
  range?: Range
  /** Gets the new value as it is shown. */
  onChanged?(shown: string): void
}

export function SettingStepper(props: SettingStepperProps) {
  const { setting, unit, range = RANGES[setting], onChanged, ...wording } = props
  const inUnits = useInUnits()
  const [current, set] = useSetting(setting)

  function onChange(value: number) {
    set(value)
    onChanged?.(inUnits(value, unit))
  }

  return (
    <Stepper {...wording} {...{ range, onChange }} value={current} shown={inUnits(current, unit)} />
  )
}

export function useInUnits() {
  const { t } = useTranslation()
  return (value: number, unit: Unit) => {
    const amount = {
      seconds: value / 1000,
      percent: Math.round(value * 100),
      times: value,
      points: value,
    }[unit]
    return unit === 'seconds' && value === 0 ? t('off') : t(`units.${unit}`, { amount })
  }
}

export function SettingToggle({ setting, ...wording }: Wording & { setting: OnOffSetting }) {
  const [value, onChange] = useSetting(setting)
  return <ToggleRow {...wording} value={value} onChange={onChange} />
}

type SettingChipsProps<Name extends keyof Profile> = {
  setting: Name
  label: string
  options: readonly Chip<Profile[Name]>[]
}

export function SettingChips<Name extends keyof Profile>({
  setting,
  label,
  options,
}: SettingChipsProps<Name>) {
  const [value, onChange] = useSetting(setting)
  return (
    <Section label={label}>
      <Chips {...{ label, options, value, onChange }} />
    </Section>
  )
}
