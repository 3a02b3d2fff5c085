import Star from 'lucide-react-native/icons/star'
import WholeWord from 'lucide-react-native/icons/whole-word'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Tile } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import type { ListEntry } from '@/lib/transfer/word-list/entries'
import { cn } from '@/lib/utils/cn'

const ICONS = { word: WholeWord, phrase: Star, leftOut: X }

export function ListEntryTile({ entry, onSelect }: { entry: ListEntry; onSelect(): void }) {
  const { t } = useTranslation('backup')
  const { text, sayAs, use } = entry
  const detail = sayAs && use === 'word' ? t('list.saidAs', { sayAs }) : t(`list.uses.${use}`)
  const leftOut = use === 'leftOut'
  return (
    <Tile
      label={text}
      detail={detail}
      onSelect={onSelect}
      className={cn(
        'flex-1 flex-row items-center gap-2 px-2 py-1',
        leftOut && 'border-dashed bg-page'
      )}>
      <Icon shape={ICONS[use]} tone={leftOut ? 'muted' : 'accent'} />
      <TileText label={text} description={detail} tone={leftOut ? 'muted' : 'ink'} />
    </Tile>
  )
}
