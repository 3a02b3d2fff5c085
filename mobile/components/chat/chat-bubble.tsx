import { cva } from 'class-variance-authority'
import { View } from 'react-native'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import type { Bubble } from '@/lib/utils/chat-pages'

export type ChatMessage = {
  id: string
  mine: boolean
  text: string
  /** A small line under the text: a time, a status or the reason for a failure. */
  note?: string
  /** For a message that has not arrived. Its note says why. */
  tone?: 'waiting' | 'failed'
  action?: Pick<ButtonProps, 'label' | 'icon' | 'risky' | 'sends' | 'onSelect'>
}

export const BUBBLE_PADDING = { paddingHorizontal: 14, paddingVertical: 10 }

const surface = cva('shrink rounded-2xl border', {
  variants: {
    look: {
      mine: 'border-accent bg-accent',
      theirs: 'border-divider bg-card',
      waiting: 'border-dashed border-edge bg-function',
      failed: 'border-alert bg-alert-tint',
    },
    mine: { true: 'rounded-br-md', false: 'rounded-bl-md' },
  },
})

type ChatBubbleProps = {
  bubble: Bubble<ChatMessage>
  textSize: number
  maxWidth: number
  actionWidth: number
}

export function ChatBubble({ bubble, textSize, maxWidth, actionWidth }: ChatBubbleProps) {
  const { mine, note, tone, action } = bubble.message
  const look = tone ?? (mine ? 'mine' : 'theirs')
  return (
    <Row className={mine ? 'flex-row-reverse items-end' : 'items-end'}>
      <View className={surface({ look, mine })} style={[BUBBLE_PADDING, { maxWidth }]}>
        <Text size={textSize} tone={look === 'mine' ? 'on-accent' : 'ink'}>
          {bubble.text}
        </Text>
        {bubble.last && note ? (
          <Text variant="caption" tone={look === 'mine' ? 'on-accent' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </View>
      {bubble.last && action && <Button {...action} stacked style={{ width: actionWidth }} />}
    </Row>
  )
}
