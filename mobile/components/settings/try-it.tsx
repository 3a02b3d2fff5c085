import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chips } from '@/components/ui/chips'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'

/** Three keys that do nothing but show that they were selected. */
export function TryIt() {
  const { t } = useTranslation('tracking')
  const [hit, setHit] = useState('')
  const options = ['1', '2', '3'].map((label) => ({
    label,
    value: label,
    icon: label === hit ? Check : undefined,
  }))
  return (
    <Row className="flex-[2.5]">
      <FitText variant="heading" tone="muted" centred className="flex-1">
        {t('tryIt')}
      </FitText>
      <Chips
        label={t('tryIt')}
        options={options}
        value={hit}
        onChange={setHit}
        className="flex-[3]"
      />
    </Row>
  )
}
