import FileCheck from 'lucide-react-native/icons/file-check'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card, Section } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { PagedStack } from '@/components/ui/paged-stack'
import { StatusStrip } from '@/components/ui/status-strip'
import { type Counts, type Found, summarise } from '@/lib/transfer/found'

type FoundDialogProps = {
  found: Found
  onAccept(options: { listAsTiles: boolean }): void
  onClose(): void
}

export function FoundDialog({ found, onAccept, onClose }: FoundDialogProps) {
  const { t } = useTranslation(['backup', 'common'])
  const { subject, counts, leftOut } = useMemo(() => summarise(found), [found])

  return (
    <Dialog
      full
      title={t(`${found.kind}.title`)}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={onClose} className="flex-1" />
          {found.kind === 'list' && (
            <Button
              label={t('list.asTiles')}
              onSelect={() => onAccept({ listAsTiles: true })}
              className="flex-1"
            />
          )}
          <Button
            label={t(`${found.kind}.accept`)}
            variant="primary"
            onSelect={() => onAccept({ listAsTiles: false })}
            className="flex-1"
          />
        </>
      }>
      <PagedStack>
        <StatusStrip
          icon={FileCheck}
          label={t(`${found.kind}.subject`, { subject })}
          description={t(`${found.kind}.effect`)}
        />
        <CountCard label={t('found')} counts={counts} />
        {leftOut && <CountCard label={t('leftOut')} counts={leftOut} />}
      </PagedStack>
    </Dialog>
  )
}

function CountCard({ label, counts }: { label: string; counts: Counts }) {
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
