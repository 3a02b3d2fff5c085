import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Section } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import type { en } from '@/locales/en'

type Counts = Partial<Record<keyof typeof en.backup.counts, number>>

export function CountCard({ label, counts }: { label: string; counts: Counts }) {
  const { t, i18n } = useTranslation('backup')
  const names = (Object.keys(counts) as (keyof Counts)[]).filter((name) => counts[name])
  if (names.length === 0) return null
  return (
    <Section label={label}>
      <Card className="flex-row flex-wrap gap-y-2">
        {names.map((name) => (
          <View key={name} accessible className="w-1/3 max-w-44 pr-2">
            <FitText variant="title">{counts[name]!.toLocaleString(i18n.language)}</FitText>
            <FitText variant="caption" lines={3}>
              {t(`counts.${name}`)}
            </FitText>
          </View>
        ))}
      </Card>
    </Section>
  )
}
