import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { type Chip, Chips } from '@/components/ui/chips'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'
import { paginate } from '@/lib/utils/paginate'
import { widthInEms } from '@/lib/utils/text-fit'

type CategoryChipsProps<Value> = {
  options: Chip<Value>[]
  value: Value
  onChange(value: Value): void
  className?: string
}

/** In ems of a chip's text. */
const CHIP = { least: 6, padding: 1 }

/** One row however many there are: a key at its end brings on the next few. */
export function CategoryChips<Value>({ options, className, ...chips }: CategoryChipsProps<Value>) {
  const { t } = useTranslation('favourites')
  const { gutter, tablet } = useLook()
  const [box, measured] = useBox()
  const [anchor, setAnchor] = useState(options.findIndex(({ value }) => value === chips.value))
  const em = tablet ? 20 : 13
  const widths = options.map(({ label }) => emsFor(label) * em)
  const room = box?.width ?? 0
  const allFit = paginate(widths, room, gutter).at(-1) === 0
  const keyWidth = tablet ? 84 : 56
  const pageOf = paginate(widths, allFit ? room : room - keyWidth - gutter, gutter)
  const page = pageOf[anchor] ?? 0
  const shown = options.flatMap((option, at) =>
    pageOf[at] === page ? { ...option, style: { flex: widths[at] } } : []
  )

  return (
    <View {...measured} className={cn('flex-row gap-gutter', className)}>
      <Chips {...chips} label={t('fields.category')} options={shown} className="flex-1" />
      {!allFit && (
        <Button
          label={t('moreCategories')}
          shortLabel={t('moreCategoriesShort')}
          icon={ChevronRight}
          repeats
          onSelect={() => setAnchor(pageOf.indexOf(page + 1))}
          style={{ width: keyWidth }}
        />
      )}
    </View>
  )
}

/** Wide enough for the name in two lines, with no word broken. */
function emsFor(name: string) {
  const longestWord = Math.max(...name.split(' ').map(widthInEms))
  return Math.max(CHIP.least, Math.max(longestWord, widthInEms(name) * 0.65) + CHIP.padding)
}
