import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { suggestLabel } from '@/lib/favourites/phrase'
import { sortEntries } from '@/lib/transfer/found'
import { CountCard } from './count-card'
import { FoundDialog, type FoundProps } from './found-dialog'

export function ListFound(props: FoundProps<'list'>) {
  const { t } = useTranslation('backup')
  const { entries } = props.found
  const { words, phrases } = sortEntries(entries)
  return (
    <FoundDialog
      {...props}
      subject={suggestLabel(entries.slice(0, 20).join(', '))}
      actions={
        <Button
          label={t('list.asTiles')}
          onSelect={() => props.onAccept({ listAsTiles: true })}
          className="flex-1"
        />
      }>
      <CountCard label={t('found')} counts={{ words: words.length, phrases: phrases.length }} />
    </FoundDialog>
  )
}
