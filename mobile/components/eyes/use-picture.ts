import type { Choice } from '@/lib/eyes/pages/choice'
import { symbolStore } from '@/lib/stores/symbols'
import { pictureForText } from '@/lib/symbols/illustrate'
import { useAppStore, useSetting } from '@/lib/use-app'

/** Someone who writes with symbols may not read, so suggestions and favourites get pictures too. */
export function usePicture({ picture, icon, effect, kind, label }: Choice) {
  const [keyboard] = useSetting('activeKeyboard')
  const wantsOne = keyboard === 'symbols' && effect?.type === 'select' && !icon && !kind
  return useAppStore(
    symbolStore,
    ({ vocabulary }) => picture ?? (wantsOne ? pictureForText(label, vocabulary) : null)
  )
}
