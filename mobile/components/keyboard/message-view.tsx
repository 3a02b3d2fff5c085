import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchArea } from '@/components/access/touch-area'
import { IllustratedMessage } from '@/components/symbols/illustrated-message'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import type { Edit, Message } from '@/lib/message/message'
import type { PlacedWord } from '@/lib/message/words'
import { cn } from '@/lib/utils/cn'
import type { Point } from '@/lib/utils/point'
import { type FindCaret, MessageLines } from './message-lines'

type MessageViewProps = {
  label: string
  message: Message
  pictured?: boolean
  doubts?: PlacedWord[]
  /** Shown while it is empty. */
  hint?: string
  /** With it, a tap places the caret. */
  onEdit?(edit: Edit): void
  className?: string
  /** A key at its right end. */
  children?: ReactNode
}

/** Its size never follows its text, so no key moves as a message grows. */
export function MessageView(props: MessageViewProps) {
  const { label, message, pictured, doubts, hint, onEdit, className, children } = props
  const findCaret = useRef<FindCaret>(null)

  function placeCaret(point: Point) {
    const caret = findCaret.current?.(point)
    if (caret !== undefined) onEdit?.({ type: 'correct', step: 'goTo', caret, byTap: true })
  }

  return (
    <View
      className={cn(
        'min-h-target flex-row rounded-xl border border-divider bg-card',
        message.privacy && 'border-dashed border-accent bg-accent-tint',
        className
      )}>
      <TouchArea
        role="status"
        aria-label={label}
        onTap={onEdit && message.text ? placeCaret : undefined}
        className="flex-1 web:touch-manipulation web:select-none">
        <View
          className={cn(
            'pointer-events-none absolute inset-x-3 inset-y-0.5 overflow-hidden tablet:inset-x-5',
            message.privacy && 'mr-6'
          )}>
          {pictured ? (
            <IllustratedMessage ref={findCaret} message={message} />
          ) : (
            <MessageLines ref={findCaret} message={message} doubts={doubts} />
          )}
        </View>
        {message.privacy && <PrivateMark />}
      </TouchArea>
      {hint && !message.text && !message.privacy ? (
        <View className="pointer-events-none absolute inset-y-0.5 left-5 right-2 tablet:left-8">
          <FitText variant="body" tone="muted" fill>
            {hint}
          </FitText>
        </View>
      ) : null}
      {children}
    </View>
  )
}

function PrivateMark() {
  const { t } = useTranslation('comfort')
  return (
    <View
      accessible
      role="img"
      aria-label={t('private.badge')}
      className="absolute inset-y-0 right-2 justify-center tablet:right-3">
      <Icon shape={EyeOff} tone="accent" />
    </View>
  )
}
