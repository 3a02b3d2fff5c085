import { View } from 'react-native'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import type { Wording } from '@/components/ui/card'
import { Tile, type TileProps } from '@/components/ui/tile'
import { TileText } from '@/components/ui/tile-text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { layOutPictures } from '@/lib/look/pictured-words'
import { symbolStore } from '@/lib/stores/symbols'
import { pictureForText, picturesForPhrase } from '@/lib/symbols/illustrate'
import type { Picture } from '@/lib/symbols/picture'
import { useAppStore, usePictured } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

type Pictured = { text: string; picture?: Picture }
type PhraseTileProps = Omit<TileProps, 'picture'> & Pictured

const MOST_SHOWN_WHOLE = 80
const LEAST_IN_A_ROW = 22

/** `detail` shows under the label. On Symbols it has its own `picture`, or those of its `text`. */
export function PhraseTile({ text, picture, ...tile }: PhraseTileProps) {
  const pictured = usePictured()
  const hasRoom = useLook().tablet && !tile.detail && text.length <= MOST_SHOWN_WHOLE
  const label = hasRoom && tile.label.endsWith('…') ? text.replace(/\s+/g, ' ') : tile.label
  const wording = { label, description: tile.detail }
  return (
    <Tile
      {...tile}
      label={label}
      className="flex-1 flex-row px-3 py-0.5 tablet:px-3.5 tablet:py-1.5">
      {pictured ? <PicturedText {...wording} {...{ text, picture }} /> : <TileText {...wording} />}
    </Tile>
  )
}

/** A short phrase shows all of its pictures, since one alone cannot tell "I want juice" from "I like juice". */
function PicturedText({ text, picture, ...wording }: Pictured & Wording) {
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const { tablet } = useLook()
  const [box, measured] = useBox()
  const row = picture ? [] : picturesForPhrase(text, vocabulary)
  const words = wording.description ? [wording.label, wording.description] : [wording.label]
  const inRow = box && row.length > 1 ? layOutPictures(row.length, words, box) : null
  const { pictures, size, beside } =
    inRow && inRow.size >= LEAST_IN_A_ROW
      ? { ...inRow, pictures: row }
      : {
          pictures: [picture ?? pictureForText(text, vocabulary)],
          size: tablet ? 52 : 36,
          beside: true,
        }

  return (
    <View {...measured} className="flex-1">
      {box && (
        <View className={cn('absolute inset-0', beside && 'flex-row items-center gap-2')}>
          {pictures[0] && (
            <View className="flex-row">
              {pictures.map(
                (each, at) => each && <SymbolPicture key={at} picture={each} size={size} />
              )}
            </View>
          )}
          {/* A refilled cell leaves the words another room, which they must measure before they are drawn. */}
          <TileText key={`${pictures[0] && pictures.length} ${size}`} {...wording} />
        </View>
      )}
    </View>
  )
}
