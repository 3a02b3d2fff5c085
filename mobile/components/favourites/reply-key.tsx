import { SymbolPicture } from '@/components/symbols/symbol-picture'
import { FitText } from '@/components/ui/fit-text'
import { useTextSize } from '@/components/ui/text'
import { Tile, type TileProps } from '@/components/ui/tile'
import { usesSymbols } from '@/lib/controls'
import { shortCaptionOf } from '@/lib/favourites/caption'
import { draftOf } from '@/lib/favourites/phrase'
import type { QuickPhrase } from '@/lib/favourites/quick-phrase'
import { pictureOfQuick } from '@/lib/favourites/quick-pictures'
import { profileStore } from '@/lib/stores/profile'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

type ReplyKeyProps = Pick<TileProps, 'variant' | 'className' | 'style'> & {
  reply: QuickPhrase
  small?: boolean
  onSaid?(): void
}

/** Says a quick reply at once, and leaves the message alone. */
export function ReplyKey({ reply, onSaid, small, className, ...look }: ReplyKeyProps) {
  const { say } = useActions(speechStore)
  const symbols = useAppStore(profileStore, ({ profile }) => usesSymbols(profile))
  const label = useAppStore(quickPhraseStore, ({ replies }) =>
    shortCaptionOf(
      draftOf(reply.text),
      replies.map(({ text }) => draftOf(text))
    )
  )
  const picture = symbols ? pictureOfQuick(reply) : undefined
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
      {picture && <SymbolPicture picture={picture} size={small ? 26 : 32} />}
      <FitText variant="heading" size={useTextSize(small ? 'heading' : 'title')} fill grows centred>
        {label}
      </FitText>
    </Tile>
  )
}
