import { type ReactNode, useMemo, useState } from 'react'
import { View } from 'react-native'
import { PageControls } from '@/components/ui/page-controls'
import { useTextSize } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { OUTLINE_WIDTH } from '@/lib/theme'
import { type ChatMetrics, pageChat } from '@/lib/utils/chat-pages'
import { BUBBLE_PADDING, ChatBubble, type ChatMessage } from './chat-bubble'

const WIDEST_BUBBLE = 680

type ChatThreadProps = {
  /** The name of the conversation, for screen readers. */
  label: string
  /** Oldest first. */
  messages: ChatMessage[]
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
  /** The first page has been opened, so earlier messages are wanted. */
  onReachStart?(): void
}

/** A conversation in pages. A new message opens the page on which it begins. */
export function ChatThread({ label, messages, footer, onReachStart }: ChatThreadProps) {
  const { gutter, target, tablet, theme } = useLook()
  const [box, measured] = useBox()
  const [textSize, noteSize] = [useTextSize('heading'), useTextSize('caption')]
  const [turned, setTurned] = useState<{ newest?: string; fromEnd: number }>()
  const actionWidth = tablet ? 132 : 76
  const maxWidth = Math.min((box?.width ?? 0) - actionWidth - gutter, WIDEST_BUBBLE)
  const hasFooter = Boolean(footer)

  const pages = useMemo(() => {
    if (!box) return []
    const metrics: ChatMetrics = {
      height: box.height,
      gap: gutter,
      frame: 2 * (BUBBLE_PADDING.paddingVertical + OUTLINE_WIDTH[theme]),
      textWidth: maxWidth - 2 * (BUBBLE_PADDING.paddingHorizontal + OUTLINE_WIDTH[theme]),
      textSize,
      noteSize,
      actionHeight: target,
    }
    const aboveControls = pageChat(messages, { ...metrics, height: box.height - target - gutter })
    const whole = !hasFooter && aboveControls.length === 2 && pageChat(messages, metrics)
    return whole && whole.length === 1 ? whole : aboveControls
  }, [box, gutter, hasFooter, maxWidth, messages, noteSize, target, textSize, theme])

  const newest = messages.at(-1)?.id
  const page = Math.max(
    0,
    turned && turned.newest === newest
      ? pages.length - turned.fromEnd
      : pages.findIndex((bubbles) => bubbles.at(-1)?.message.id === newest)
  )

  function turnTo(next: number) {
    setTurned({ newest, fromEnd: pages.length - next })
    if (next === 0) onReachStart?.()
  }

  return (
    <View {...measured} className="flex-1 gap-gutter">
      <View role="log" aria-label={label} className="flex-1 justify-end gap-gutter">
        {pages[page]?.map((bubble) => (
          <ChatBubble
            key={`${bubble.message.id} ${bubble.last}`}
            {...{ bubble, textSize, maxWidth, actionWidth }}
          />
        ))}
      </View>
      <PageControls page={page} pages={pages.length} onChange={turnTo}>
        {footer}
      </PageControls>
    </View>
  )
}
