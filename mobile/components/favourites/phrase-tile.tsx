import { View } from 'react-native'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { FitText } from '@/components/ui/fit-text'
import { Tile, type TileProps } from '@/components/ui/tile'
import { symbolStore } from '@/lib/stores/symbols'
import { pictureForText } from '@/lib/symbols/illustrate'
import type { Picture } from '@/lib/symbols/picture'
import { useAppStore, useSetting } from '@/lib/use-app'

type PhraseTileProps = Omit<TileProps, 'picture'> & { text: string; picture?: Picture }

/** `detail` shows under the label. On Symbols it has a picture: its own, or one for its `text`. */
export function PhraseTile({ text, picture, ...tile }: PhraseTileProps) {
  const [keyboard] = useSetting('activeKeyboard')
  return (
    <Tile {...tile} className="flex-1 flex-row items-center gap-2 px-3 py-1">
      {keyboard === 'symbols' && <PhrasePicture text={text} picture={picture} />}
      <View className="flex-1 justify-center self-stretch">
        <FitText variant="heading" fill={!tile.detail}>
          {tile.label}
        </FitText>
        {tile.detail ? (
          <FitText variant="caption" fill className="max-h-8 tablet:max-h-11">
            {tile.detail}
          </FitText>
        ) : null}
      </View>
    </Tile>
  )
}

function PhrasePicture({ text, picture }: Pick<PhraseTileProps, 'text' | 'picture'>) {
  const shown = useAppStore(
    symbolStore,
    ({ vocabulary }) => picture ?? pictureForText(text, vocabulary)
  )
  return shown && <SymbolPicture picture={shown} size={36} />
}
