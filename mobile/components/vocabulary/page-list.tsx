import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { BackButton } from '@/components/ui/back-button'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { Pager } from '@/components/ui/pager'
import { Tile } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import { useLook } from '@/components/ui/use-look'
import { symbolStore } from '@/lib/stores/symbols'
import type { Page } from '@/lib/symbols/tile'
import { allTiles, type PageGrid } from '@/lib/symbols/vocabulary'
import { useAppStore } from '@/lib/use-app'

type PageListProps = {
  footer?: ReactNode
  /** The ids of the pages that are ticked, where several may be. */
  chosen?: string[]
  onSelect(page: Page): void
}

export function PageList({ footer, chosen, onSelect }: PageListProps) {
  const { t } = useTranslation('symbols')
  const { tablet } = useLook()
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const links = new Map(allTiles(vocabulary).map((tile) => [tile.opensPageId, tile]))

  function renderPage({ page, cells }: PageGrid) {
    const link = links.get(page.id)
    const opensFirst = page.id === vocabulary.startId
    const detail =
      link?.hidden && !opensFirst ? t('hidden') : t('pages.tiles', { count: cells.size })
    return (
      <Tile
        label={page.name}
        detail={detail}
        role={chosen && 'switch'}
        chosen={chosen?.includes(page.id)}
        onSelect={() => onSelect(page)}
        className="flex-1 flex-row items-center gap-2 px-2 py-1 tablet:gap-3">
        <SymbolPicture
          picture={opensFirst ? 'drawing:start' : (link?.picture ?? 'drawing:topics')}
          size={tablet ? 56 : 40}
        />
        <TileText label={page.name} description={detail} />
        {chosen?.includes(page.id) && <Icon shape={CircleCheck} />}
      </Tile>
    )
  }

  return (
    <Pager
      items={[...vocabulary.grids.values()]}
      keyOf={({ page }) => page.id}
      cell={{ width: 165, height: 62 }}
      renderItem={renderPage}
      footer={footer}
    />
  )
}

export function PageChooser({ footer, onSelect, onClose }: PageListProps & { onClose(): void }) {
  const { t } = useTranslation('symbols')
  return (
    <Dialog full title={t('pages.choose')} onClose={onClose}>
      <PageList
        onSelect={(page) => {
          onClose()
          onSelect(page)
        }}
        footer={
          <>
            <BackButton onSelect={onClose} />
            {footer}
          </>
        }
      />
    </Dialog>
  )
}
