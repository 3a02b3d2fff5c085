import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import type { Message } from '@/lib/message/message'
import { visiblePart } from '@/lib/message/visible-part'
import { cn } from '@/lib/utils/cn'

type MessageViewProps = {
  label: string
  message: Pick<Message, 'text' | 'caret' | 'privacy'>
  className?: string
  /** Another way of showing the message, in place of its text. */
  children?: ReactNode
}

/** Its size never follows its text, so no key moves as a message grows. */
export function MessageView({ label, message, className, children }: MessageViewProps) {
  const { tablet, textScale } = useLook()
  const [box, measured] = useBox()
  const part = box && visiblePart(message, box, Math.round((tablet ? 38 : 24) * textScale))

  return (
    <View
      role="status"
      aria-label={label}
      className={cn(
        'min-h-target rounded-xl border border-divider bg-card',
        message.privacy && 'border-dashed border-accent bg-accent-tint',
        className
      )}>
      <View
        {...measured}
        className={cn(
          'absolute inset-x-3 inset-y-0.5 justify-center overflow-hidden tablet:inset-x-5',
          message.privacy && 'mr-6'
        )}>
        {children ??
          (part && (
            <Text variant="label" size={part.size}>
              {part.before}
              <View
                className="w-0.5 translate-y-1 bg-accent"
                style={{ height: part.size * 0.95 }}
              />
              {part.after}
            </Text>
          ))}
      </View>
      {message.privacy && <PrivateMark />}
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
