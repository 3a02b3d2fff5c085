import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import SpellCheck2 from 'lucide-react-native/icons/spell-check-2'
import WholeWord from 'lucide-react-native/icons/whole-word'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ScanGroup } from '@/components/access/scan-group'
import { useDoubts } from '@/components/prediction/use-spelling'
import { Button } from '@/components/ui/button'
import { fixStep } from '@/lib/message/doubts'
import type { Edit, Message } from '@/lib/message/message'
import { MessageView } from './message-view'
import type { Keyboard } from './use-keyboard'

const ICONS = { fix: SpellCheck2, next: SpellCheck2, resume: CornerDownRight, pick: WholeWord }

type MessageFieldProps = {
  label: string
  message: Message
  onEdit(edit: Edit): void
  keyboard: Keyboard
  /** Doubtful words are marked. It needs a row in which to offer their corrections. */
  checked: boolean
  names?: string[]
  pictured?: boolean
  hint?: string
}

/** A message that can be corrected. Its key is there only while it has something to do. */
export function MessageField({ keyboard, checked, names, ...view }: MessageFieldProps) {
  const { message, onEdit } = view
  const { t } = useTranslation('speak')
  const doubts = useDoubts(message, names, checked)
  const editing = useStore(keyboard, ({ page }) => page === 'editing') && message.text !== ''
  const step = editing ? ({ name: 'pick', edit: undefined } as const) : fixStep(message, doubts)

  return (
    <MessageView {...view} doubts={doubts} className="flex-1">
      {step && (
        <ScanGroup order="last">
          <Button
            label={t(`correct.${step.name}`)}
            icon={ICONS[step.name]}
            variant="tinted"
            stacked
            onSelect={() =>
              step.edit ? onEdit(step.edit) : keyboard.setState({ pickingWord: true })
            }
            className="-m-px w-[72px] tablet:w-24"
          />
        </ScanGroup>
      )}
    </MessageView>
  )
}
