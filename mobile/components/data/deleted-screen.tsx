import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmButton } from '@/components/ui/confirm-button'
import { EmptyState } from '@/components/ui/empty-state'
import { Pager } from '@/components/ui/pager'
import { Row } from '@/components/ui/row'
import { TileText } from '@/components/ui/tile-text'
import { shortCaptionOf } from '@/lib/favourites/caption'
import { noteStore } from '@/lib/stores/notes'
import { noticeStore } from '@/lib/stores/notices'
import { phraseStore } from '@/lib/stores/phrases'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { type DeletedItem, KEPT_DAYS, recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { recordingStore } from '@/lib/stores/recordings'
import { symbolStore } from '@/lib/stores/symbols'
import { wordStore } from '@/lib/stores/words'
import { useActions, useApp, useAppStore } from '@/lib/use-app'

export function DeletedScreen() {
  const { t } = useTranslation('favourites')
  const items = useDeletedItems()
  const wordings = items?.map(wordingOf) ?? []
  return (
    <Screen title={t('deleted.title')}>
      {items?.length === 0 ? (
        <>
          <EmptyState
            icon={Trash}
            title={t('deleted.emptyTitle')}
            text={t('deleted.emptyText', { days: KEPT_DAYS })}
          />
          <Row>
            <BackButton />
          </Row>
        </>
      ) : (
        <Pager
          items={items ?? []}
          keyOf={({ deletable, id }) => `${deletable.kind}:${id}`}
          cell={{ width: 300, height: 62 }}
          renderItem={(item) => (
            <DeletedCard {...item} label={shortCaptionOf(wordingOf(item), wordings)} />
          )}
          footer={
            <>
              <BackButton />
              <EmptyButton />
            </>
          }
        />
      )}
    </Screen>
  )
}

function wordingOf({ label, text = label }: DeletedItem) {
  return { label, text }
}

function EmptyButton() {
  const { t } = useTranslation('favourites')
  const { empty } = useActions(recentlyDeletedStore)
  return (
    <ConfirmButton
      label={t('deleted.emptyAll')}
      icon={Trash}
      destructive
      title={t('deleted.emptyAllTitle')}
      text={t('deleted.emptyAllText')}
      onConfirm={empty}
    />
  )
}

function DeletedCard({ deletable, id, label, daysLeft }: DeletedItem) {
  const { t } = useTranslation('favourites')
  const { restore } = useActions(recentlyDeletedStore)
  return (
    <Card className="flex-1 flex-row items-center gap-2 py-1 pr-2 tablet:py-1 tablet:pr-3">
      <TileText
        label={label}
        description={`${t(`deleted.kinds.${deletable.kind}`)} · ${t('deleted.daysLeft', { count: daysLeft })}`}
      />
      <Button
        label={t('deleted.restore')}
        detail={label}
        icon={Undo2}
        stacked
        onSelect={() => restore(deletable, id)}
        className="w-20 tablet:w-28"
      />
    </Card>
  )
}

/** Null until they have been read. */
function useDeletedItems() {
  const app = useApp()
  const revision = useAppStore(recentlyDeletedStore, (state) => state.revision)
  const [items, setItems] = useState<DeletedItem[] | null>(null)

  useEffect(() => {
    const { deletedTiles, deletedPages } = symbolStore(app).getState()
    const deletables = [
      phraseStore(app).getState().deletable,
      quickPhraseStore(app).getState().deletable,
      noteStore(app).getState().deletable,
      wordStore(app).getState().deletable,
      recordingStore(app).getState().deletable,
      deletedTiles,
      deletedPages,
    ]
    const { list } = recentlyDeletedStore(app).getState()
    list(deletables).then(setItems, noticeStore(app).getState().catchStorage('read deleted'))
  }, [app, revision])

  return items
}
