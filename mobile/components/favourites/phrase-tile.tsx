import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { Tile, type TileProps } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import { useLook } from '@/components/ui/use-look'
import { symbolStore } from '@/lib/stores/symbols'
import { pictureForText } from '@/lib/symbols/illustrate'
import type { Picture } from '@/lib/symbols/picture'
import { useAppStore, useSetting } from '@/lib/use-app'

type PhraseTileProps = Omit<TileProps, 'picture'> & { text: string; picture?: Picture }

const MOST_SHOWN_WHOLE = 80

/** `detail` shows under the label. On Symbols it has a picture: its own, or one for its `text`. */
export function PhraseTile({ text, picture, ...tile }: PhraseTileProps) {
  const [keyboard] = useSetting('activeKeyboard')
  const hasRoom = useLook().tablet && !tile.detail && text.length <= MOST_SHOWN_WHOLE
  const label = hasRoom && tile.label.endsWith('…') ? text.replace(/\s+/g, ' ') : tile.label
  return (
    <Tile
      {...tile}
      label={label}
      className="flex-1 flex-row items-center gap-2 px-3 py-0.5 tablet:px-3.5 tablet:py-1.5">
      {keyboard === 'symbols' && <PhrasePicture text={text} picture={picture} />}
      <TileText label={label} description={tile.detail} />
    </Tile>
  )
}

function PhrasePicture({ text, picture }: Pick<PhraseTileProps, 'text' | 'picture'>) {
  const shown = useAppStore(
    symbolStore,
    ({ vocabulary }) => picture ?? pictureForText(text, vocabulary)
  )
  const { tablet } = useLook()
  return shown && <SymbolPicture picture={shown} size={tablet ? 52 : 36} />
}
