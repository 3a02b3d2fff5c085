import { symbolStore } from '@/lib/stores/symbols'
import { pictureForText } from '@/lib/symbols/illustrate'
import { useAppStore } from '@/lib/use-app'
import { SymbolPicture } from './symbol-picture'

/** Nothing, when no tile has a picture for any of the words. */
export function PictureForText({ text, size }: { text: string; size: number }) {
  const picture = useAppStore(symbolStore, ({ vocabulary }) => pictureForText(text, vocabulary))
  return picture && <SymbolPicture picture={picture} size={size} />
}
