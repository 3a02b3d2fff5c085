import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Section } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { Text } from '@/components/ui/text'
import { suggestLabel } from '@/lib/favourites/phrase'
import type { Change } from '@/lib/transfer/backup/changes'
import type { en } from '@/locales/en'

export type ChangeLine = Omit<Change, 'kind'> & { kind: Change['kind'] | 'settings'; count: number }
export type Count = { kind: keyof typeof en.backup.counts; count: number; names: string[] }

const NAMES_SHOWN = 3

export function ChangeCard({ label, lines }: { label: string; lines: Count[] }) {
  const { t } = useTranslation('backup')
  if (lines.length === 0) return null
  return (
    <Section label={label}>
      <Card className="flex-row flex-wrap gap-y-1.5">
        {lines.map(({ kind, count, names }) => (
          <View key={kind} accessible className="w-1/2 max-w-52 pr-2 tablet:max-w-80">
            <FitText variant="heading" lines={4}>
              {t('effects.line', { kind: t(`counts.${kind}`), amount: count })}
            </FitText>
            {names.some(Boolean) && <Text variant="caption">{firstNames(names)}</Text>}
          </View>
        ))}
      </Card>
    </Section>
  )
}

function firstNames(names: string[]) {
  const shown = suggestLabel(names.filter(Boolean).slice(0, NAMES_SHOWN).join(', '))
  return names.length > NAMES_SHOWN && !shown.endsWith('…') ? `${shown}…` : shown
}
