import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { editHistoryStore } from '@/lib/stores/edit-history'
import type { Edit } from '@/lib/symbols/undo'
import { useActions, useAppStore } from '@/lib/use-app'

/** Outlasts the notice, and goes back one by one through the edits to this tile or page. */
export function UndoButton({ id }: { id: string }) {
  const { t } = useTranslation()
  const { undo } = useActions(editHistoryStore)
  const latest = useAppStore(editHistoryStore, ({ past }) =>
    past.filter((edit) => concerns(edit, id)).pop()
  )
  return (
    <Button
      label={t('undo')}
      detail={latest?.text}
      icon={Undo2}
      disabled={!latest}
      onSelect={() => latest && undo(latest)}
      className="flex-1"
    />
  )
}

function concerns({ before, after }: Edit, id: string) {
  const tiles = [...before.tiles, ...after.tiles]
  return (
    after.pages.some((page) => page.id === id) ||
    tiles.some((tile) => [tile.id, tile.pageId, tile.opensPageId].includes(id))
  )
}
