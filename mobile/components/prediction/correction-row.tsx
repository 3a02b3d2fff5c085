import Check from 'lucide-react-native/icons/check'
import Eraser from 'lucide-react-native/icons/eraser'
import { useTranslation } from 'react-i18next'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { replaceWith, RETYPE, wordInHand } from '@/lib/message/correcting'
import type { Edit, Message } from '@/lib/message/message'
import { SLOTS } from '@/lib/prediction/slots'
import { SlotGrid, useRowShape } from './slot-grid'
import { SuggestionTile } from './suggestion-tile'
import { useCorrections } from './use-spelling'

/** Takes the suggestions' place while a word is in hand. Keep always has the last slot. */
export function CorrectionRow({ message, onEdit }: { message: Message; onEdit(edit: Edit): void }) {
  const { t } = useTranslation('speak')
  const corrections = useCorrections(message)
  const word = wordInHand(message)?.text ?? ''
  const { slots } = useRowShape()
  const retype = { label: t('correct.retype'), icon: Eraser, onSelect: () => onEdit(RETYPE) }
  const keep = { label: t('correct.keep'), icon: Check, onSelect: () => onEdit(replaceWith(word)) }
  const keys = slots === SLOTS || corrections.length < slots - 1 ? [retype, keep] : [keep]

  function renderSlot(place: number) {
    const key = keys[place - slots + keys.length]
    if (key) return <Button key={place} {...key} detail={word} stacked className="flex-1" />
    const text = corrections.at(place)
    return (
      text && (
        <SuggestionTile
          key={place}
          suggestion={{ label: text }}
          onSelect={() => onEdit(replaceWith(text))}
        />
      )
    )
  }

  return (
    <ScanGroup order="suggestions" oneRow name={t('correct.row', { word })}>
      <SlotGrid label={t('correct.row', { word })} renderSlot={renderSlot} />
    </ScanGroup>
  )
}
