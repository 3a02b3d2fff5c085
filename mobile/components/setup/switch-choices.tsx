import { useTranslation } from 'react-i18next'
import { Chips } from '@/components/ui/chips'
import { Column } from '@/components/ui/row'
import { useSetting } from '@/lib/use-app'

/** What Setup must know before a switch can work at all. */
export function SwitchChoices() {
  const { t } = useTranslation('setup')
  const [source, setSource] = useSetting('switchSource')
  const [count, setCount] = useSetting('switchCount')
  return (
    <Column className="pl-6">
      <Chips
        label={t('switches.source')}
        options={(['keys', 'screen'] as const).map((value) => ({
          value,
          label: t(`switches.${value}`),
          risky: true,
        }))}
        value={source}
        onChange={setSource}
      />
      <Chips
        label={t('switches.count')}
        options={([1, 2] as const).map((value) => ({
          value,
          label: t(`switches.${value}`),
          risky: true,
        }))}
        value={count}
        onChange={setCount}
      />
    </Column>
  )
}
