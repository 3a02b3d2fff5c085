import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { FitText } from '@/components/ui/fit-text'
import { Pager } from '@/components/ui/pager'
import type { EntryUse } from '@/lib/transfer/word-list/entries'
import type { FoundProps } from './found-dialog'
import { ColumnDialog, ListChoiceRow } from './list-choices'
import { ListEntryTile } from './list-entry-tile'
import { useListReview } from './use-list-review'

export function ListFound({ found, onAccept, onClose }: FoundProps<'list'>) {
  const { t } = useTranslation(['backup', 'common'])
  const { list, entries, refusal, busy, choose, changeUse } = useListReview(found)
  const count = (wanted: EntryUse) => entries.filter(({ use }) => use === wanted).length
  const counts = { words: count('word'), phrases: count('phrase'), leftOut: count('leftOut') }
  const adding = { disabled: busy || counts.leftOut === entries.length, className: 'flex-1' }

  if (entries.length === 0) {
    return <ColumnDialog list={list} text={refusal} onChoose={choose} onClose={onClose} />
  }
  return (
    <Dialog
      full
      title={t('list.title')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={onClose} className="flex-1" />
          <Button
            {...adding}
            label={t('list.asTiles')}
            onSelect={() => onAccept({ entries, listAsTiles: true })}
          />
          <Button
            {...adding}
            label={t('list.accept')}
            variant="primary"
            onSelect={() => onAccept({ entries })}
          />
        </>
      }>
      <FitText role="status" variant="caption" tone={refusal ? 'alert' : 'muted'} lines={3}>
        {refusal ?? t('list.review', counts)}
      </FitText>
      <ListChoiceRow list={list} onChoose={choose} />
      <Pager
        items={entries}
        keyOf={({ text }) => text}
        cell={{ width: 150, height: 64 }}
        renderItem={(entry) => <ListEntryTile entry={entry} onSelect={() => changeUse(entry)} />}
      />
    </Dialog>
  )
}
