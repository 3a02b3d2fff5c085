import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { visiblePart } from '@/lib/message/visible-part'
import { cn } from '@/lib/utils/cn'

type MessageViewProps = {
  label: string
  message: { text: string; caret: number }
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
      className={cn('min-h-target rounded-xl border border-divider bg-card', className)}>
      <View
        {...measured}
        className="absolute inset-x-3 inset-y-0.5 justify-center overflow-hidden tablet:inset-x-5">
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
    </View>
  )
}
