import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { ScanGroup } from '@/components/access/scan-group'
import { ReplyKey } from '@/components/favourites/reply-key'
import { MoreKey } from '@/components/more/more-key'
import { Row } from '@/components/ui/row'
import { useFit } from '@/components/ui/use-box'
import { replyStripShape } from '@/lib/keyboard/reply-strip-shape'
import { quickPhraseStore } from '@/lib/stores/quick-phrases'
import { useAppStore } from '@/lib/use-app'

/** Puts the quick replies and More beside the message, which is its child. */
export function ReplyStrip({ children }: { children: ReactNode }) {
  const { t } = useTranslation('speak')
  const replies = useAppStore(quickPhraseStore, (quick) => quick.replies)
  const window = useWindowDimensions()
  const [{ width, keyWidth, leastHeight }, measured] = useFit((row) =>
    replyStripShape(replies.length + 1, window, row?.width)
  )
  // A point to spare, so that rounding never wraps a row early.
  const style = { flexBasis: keyWidth - 1, flexGrow: 1 }
  return (
    <Row {...measured} className="flex-1 justify-end" style={{ minHeight: leastHeight }}>
      {children}
      <ScanGroup order="replies" oneRow name={t('moreTitle')}>
        <Row className="flex-wrap content-stretch" style={{ width }}>
          {replies.map((reply) => (
            <ReplyKey
              key={reply.id}
              reply={reply}
              variant="function"
              small
              className="py-0"
              style={style}
            />
          ))}
          <MoreKey style={style} />
        </Row>
      </ScanGroup>
    </Row>
  )
}
