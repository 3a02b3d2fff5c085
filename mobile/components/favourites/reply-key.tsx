import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { FitText } from '@/components/ui/fit-text'
import { useTextSize } from '@/components/ui/text'
import { Tile, type TileProps } from '@/components/ui/tile'
import { useBox } from '@/components/ui/use-box'
import { shortCaptionOf } from '@/lib/favourites/caption'
import { draftOf } from '@/lib/favourites/phrase'
import type { QuickPhrase } from '@/lib/favourites/quick-phrase'
import { pictureOfQuick } from '@/lib/favourites/quick-pictures'
import { layOutPictures } from '@/lib/look/pictured-words'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { speechStore } from '@/lib/stores/speech'
import type { Picture } from '@/lib/symbols/picture'
import { useActions, useAppStore, usePictured } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

type ReplyKeyProps = Pick<TileProps, 'variant' | 'className' | 'style'> & {
  reply: QuickPhrase
  small?: boolean
  onSaid?(): void
}

const LEAST_PICTURE = 26

/** Says a quick reply at once, and leaves the message alone. */
export function ReplyKey({ reply, onSaid, small, className, ...look }: ReplyKeyProps) {
  const { say } = useActions(speechStore)
  const symbols = usePictured()
  const label = useAppStore(quickPhraseStore, ({ replies }) =>
    shortCaptionOf(
      draftOf(reply.text),
      replies.map(({ text }) => draftOf(text))
    )
  )
  const picture = symbols ? pictureOfQuick(reply) : undefined
  const size = useTextSize(small ? 'heading' : 'title')
  const words = (
    <FitText variant="heading" size={size} fill grows centred>
      {label}
    </FitText>
  )
  return (
    <Tile
      label={label}
      picture={picture}
      variant="tinted"
      {...look}
      onSelect={() => {
        say(reply.text)
        onSaid?.()
      }}
      className={cn('min-w-target items-center p-1', className)}>
      {picture ? <WithPicture {...{ picture, label }}>{words}</WithPicture> : words}
    </Tile>
  )
}

/** The picture grows with the key, since it is all that some users go by. */
function WithPicture({
  picture,
  label,
  children,
}: {
  picture: Picture
  label: string
  children: ReactNode
}) {
  const [box, measured] = useBox()
  const layout = box && layOutPictures(1, [label], box)
  return (
    <View {...measured} className="flex-1 self-stretch">
      {layout && (
        <View className={cn('absolute inset-0 items-center', layout.beside && 'flex-row')}>
          <SymbolPicture picture={picture} size={Math.max(LEAST_PICTURE, layout.size)} />
          {children}
        </View>
      )}
    </View>
  )
}
