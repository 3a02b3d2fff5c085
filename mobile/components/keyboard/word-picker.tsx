import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Pager } from '@/components/ui/pager'
import { useTextSize } from '@/components/ui/text'
import { goTo } from '@/lib/message/correcting'
import type { Edit, Message } from '@/lib/message/message'
import { wordsNear } from '@/lib/message/words'
import type { Keyboard } from './use-keyboard'

type WordPickerProps = { message: Message; keyboard: Keyboard; onEdit(edit: Edit): void }

/** Each word of the message as a key, to reach a wrong one that is spelled right. */
export function WordPicker({ message, keyboard, onEdit }: WordPickerProps) {
  const { t } = useTranslation('speak')
  const textSize = useTextSize('title')
  if (!useStore(keyboard, ({ pickingWord }) => pickingWord)) return null
  const words = wordsNear(message.text, message.caret)
  const atCaret = words.findLastIndex(({ start }) => start <= message.caret)
  const close = () => keyboard.setState({ pickingWord: false })

  return (
    <Dialog full title={t('correct.which')} onClose={close}>
      <Pager
        items={words}
        keyOf={({ start }) => String(start)}
        cell={{ width: 104, height: 52 }}
        sizing="filling"
        startAt={Math.max(0, atCaret)}
        footer={<BackButton onSelect={close} />}
        renderItem={(word) => (
          <Button
            label={word.text}
            variant="plain"
            textSize={textSize}
            className="flex-1"
            onSelect={() => {
              keyboard.setState({ pickingWord: false, page: 'letters' })
              onEdit(goTo(word))
            }}
          />
        )}
      />
    </Dialog>
  )
}
