import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { symbolStore } from '@/lib/stores/symbols'
import { tileEditorStore } from '@/lib/stores/tile-editor'
import { pageOnlyBehind } from '@/lib/symbols/edits'
import type { Tile } from '@/lib/symbols/tile'
import { pagesBehind } from '@/lib/symbols/vocabulary'
import { useActions, useAppStore } from '@/lib/use-app'
import { DeleteButton } from './delete-button'

/** Deleting the only link to some pages deletes them too, unless the supporter keeps them. */
export function DeleteTileButton({ tile }: { tile: Tile }) {
  const { t } = useTranslation('symbols')
  const { removeTile, removePage } = useActions(tileEditorStore)
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const page = tile.spokenText === '' ? pageOnlyBehind(vocabulary, tile) : null
  const name = tile.label || t('unnamed')
  const leaveAnd = (remove: () => Promise<boolean>) => () => {
    router.back()
    void remove()
  }
  const deleteTile = leaveAnd(() => removeTile(tile))

  if (!page) return <DeleteButton name={name} onDelete={deleteTile} />
  return (
    <DeleteButton
      name={name}
      warning={t('deleting.onlyWay', { count: 1 + pagesBehind(vocabulary, page.id).length })}
      alternative={{ label: t('deleting.tileOnly'), onSelect: deleteTile }}
      onDelete={leaveAnd(() => removePage(page))}
    />
  )
}
