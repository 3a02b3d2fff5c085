import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { type Chip, Chips } from '@/components/ui/chips'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'

type CategoryChipsProps<Value> = {
  options: Chip<Value>[]
  value: Value
  onChange(value: Value): void
  className?: string
}

/** One row however many there are: a key at its end brings on the next few. */
export function CategoryChips<Value>({ options, className, ...chips }: CategoryChipsProps<Value>) {
  const { t } = useTranslation('favourites')
  const { target, tablet } = useLook()
  const [box, measured] = useBox()
  const [anchor, setAnchor] = useState(options.findIndex(({ value }) => value === chips.value))
  const fitting = (width: number) => Math.max(1, Math.floor(width / (tablet ? 140 : 84)))
  const width = box?.width ?? 0
  const allFit = options.length <= fitting(width)
  const shown = allFit ? options.length : fitting(width - target)
  const first = anchor in options ? anchor - (anchor % shown) : 0

  return (
    <View {...measured} className={cn('flex-row gap-gutter', className)}>
      <Chips
        {...chips}
        label={t('fields.category')}
        options={options.slice(first, first + shown)}
        className="flex-1"
      />
      {!allFit && (
        <Button
          label={t('moreCategories')}
          icon={ChevronRight}
          iconOnly
          repeats
          onSelect={() => setAnchor(first + shown)}
        />
      )}
    </View>
  )
}
