import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '@/components/ui/card'
import { Chips } from '@/components/ui/chips'

/** Three keys that do nothing but show that they were selected. */
export function TryOut() {
  const { t } = useTranslation('tracking')
  const [hit, setHit] = useState('')
  const options = ['1', '2', '3'].map((label) => ({
    label,
    value: label,
    icon: label === hit ? Check : undefined,
  }))
  return (
    <Section label={t('tryIt')}>
      <Chips
        label={t('tryIt')}
        options={options}
        value={hit}
        onChange={setHit}
        className="h-[72px] tablet:h-24"
      />
    </Section>
  )
}
