import { View } from 'react-native'
import { PictureForText } from '@/components/symbols/picture-for-text'
import { FitText } from '@/components/ui/fit-text'
import { Tile, type TileProps } from '@/components/ui/tile'
import { suggestLabel } from '@/lib/favourites/phrase'
import { useSetting } from '@/lib/use-app'

/** `text` shows under the label where it says something that the label does not. */
export function PhraseTile({ text = '', ...tile }: TileProps & { text?: string }) {
  const [keyboard] = useSetting('activeKeyboard')
  const opening = suggestLabel(text)
  const detail = opening === tile.label ? '' : opening
  return (
    <Tile {...tile} detail={detail} className="flex-1 flex-row items-center gap-2 px-3 py-1">
      {keyboard === 'symbols' && <PictureForText text={tile.label} size={36} />}
      <View className="flex-1 justify-center self-stretch">
        <FitText variant="heading" fill={!detail}>
          {tile.label}
        </FitText>
        {detail ? <FitText variant="caption">{detail}</FitText> : null}
      </View>
    </Tile>
  )
}
