import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTextSize } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { fittingSize, linesIn, type TextBox } from '@/lib/utils/text-fit'

const NAME_SHARE = 0.6

/** The page on view, which of its screens this is, and any word that is being found. */
export function PageName({ className }: { className: string }) {
  const { t } = useTranslation(['symbols', 'common'])
  const { view, route } = useAppStore(symbolKeyboardStore, ({ view, route }) => ({ view, route }))
  const [box, measured] = useBox()
  const [titleSize, captionSize] = [useTextSize('title'), useTextSize('caption')]

  const sought = route.at(-1)
  const notes = [
    view && view.count > 1 && t('common:pageOf', { page: view.index + 1, pages: view.count }),
    typeof sought === 'object' && `→ ${sought.label}`,
  ]
  const note = notes.filter(Boolean).join('  ')
  const share = (part: number) => ({ width: box!.width / 1.08, height: box!.height * part })

  return (
    <View {...measured} className={cn('ml-1 justify-center', className)}>
      {box && view && (
        <View aria-live="polite" className="absolute inset-x-0">
          <Text
            role="heading"
            variant="title"
            {...fitted(view.page.name, share(note ? NAME_SHARE : 1), titleSize)}
          />
          {note ? (
            <Text variant="caption" {...fitted(note, share(1 - NAME_SHARE), captionSize)} />
          ) : null}
        </View>
      )}
    </View>
  )
}

function fitted(children: string, room: TextBox, largest: number) {
  const size = fittingSize(children, room, largest)
  return { children, size, numberOfLines: Math.max(1, linesIn(room, size)) }
}
