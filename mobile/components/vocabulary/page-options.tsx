import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { LinkRow, ToggleRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { PagedStack } from '@/components/ui/paged-stack'
import { Row } from '@/components/ui/row'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { isShown, waysInto } from '@/lib/symbols/edits'
import { isBeginnerPage } from '@/lib/symbols/first-words'
import { START_PAGE_ID, TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { type Page, SYMBOL_LIMITS } from '@/lib/symbols/tile'
import { isPermanent, pagesBehind } from '@/lib/symbols/vocabulary'
import { useActions, useAppStore } from '@/lib/use-app'
import { SavedField } from './checked-text'
import { DeleteButton } from './delete-button'
import { MoveDialog } from './move-dialog'
import { ResetButton } from './reset-button'
import { UndoButton } from './undo-button'

export function PageOptions({ page, onClose }: { page: Page; onClose(): void }) {
  const { t } = useTranslation('symbols')
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const { renamePage, openFirst, showPage, resetPage, removePage } = useActions(tileEditorStore)
  const opensFirst = page.id === vocabulary.startId
  const behind = pagesBehind(vocabulary, page.id).length
  const [link] = waysInto(vocabulary, page)
  const [moving, setMoving] = useState(false)

  const footer = (
    <>
      <BackButton onSelect={onClose} />
      {!isPermanent(page.id) && (
        <DeleteButton
          name={page.name}
          warning={behind ? t('deleting.withPages', { count: behind }) : t('deleting.withTiles')}
          onDelete={() => {
            router.back()
            void removePage(page)
          }}
        />
      )}
    </>
  )

  return (
    <Dialog full title={page.name} onClose={onClose}>
      <PagedStack footer={footer}>
        <SavedField
          label={t('pages.name')}
          value={page.name}
          limit={SYMBOL_LIMITS.label}
          onSave={(name) => renamePage(page, name)}
        />
        {link && (
          <LinkRow
            label={t('pages.move')}
            description={t('pages.moveHelp')}
            onSelect={() => setMoving(true)}
          />
        )}
        <ToggleRow
          label={t('pages.first')}
          description={t('pages.firstHelp')}
          value={opensFirst}
          disabled={opensFirst && page.id === START_PAGE_ID}
          onChange={(first) => openFirst(page, first)}
        />
        {!opensFirst && page.id !== TOPICS_PAGE_ID && !isBeginnerPage(page.id) && (
          <ToggleRow
            label={t('pages.hide')}
            description={t('pages.hideHelp')}
            value={!isShown(vocabulary, page)}
            onChange={(hidden) => showPage(page, !hidden)}
          />
        )}
        <Row>
          <UndoButton id={page.id} />
          <ResetButton kind="page" id={page.id} name={page.name} onReset={() => resetPage(page)} />
        </Row>
      </PagedStack>
      {moving && link && <MoveDialog tile={link} onClose={() => setMoving(false)} />}
    </Dialog>
  )
}
