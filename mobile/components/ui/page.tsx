import { memo, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { bedStore } from '@/lib/stores/bed'
import { callStore } from '@/lib/stores/call'
import { noticeStore } from '@/lib/stores/notices'
import { speechStore } from '@/lib/stores/speech'
import { useAppStore } from '@/lib/use-app'
import { FitText } from './fit-text'
import { useLook } from './use-look'

export type PageProps = {
  title: string
  /** Takes the title's place, where height is scarce. */
  headline?: ReactNode
  children: ReactNode
}

export const PAGE_FRAME = 'flex-1 gap-gutter bg-page px-2 py-gutter tablet:px-3'

/** The frame of a screen or a full dialog: a title beside the header's keys, then the content. */
export function Page({ children, ...header }: PageProps) {
  return (
    <View className={PAGE_FRAME}>
      <PageHeader {...header} />
      {children}
    </View>
  )
}

/** It makes room for a notice or a Call, so that either covers nothing and moves no key. */
export const PageHeader = memo(function PageHeader({
  title,
  headline,
}: Omit<PageProps, 'children'>) {
  const hasGuest = useHeaderGuest() !== null
  const noticeSpan = useNoticeSpan()
  return (
    <View className="h-target flex-row gap-gutter">
      <View
        className="flex-1 flex-row gap-gutter"
        style={{ opacity: hasGuest && !noticeSpan ? 0 : 1 }}>
        {headline ?? (
          <FitText role="heading" variant="title" fill lines={2} className="ml-1">
            {title}
          </FitText>
        )}
      </View>
      {hasGuest && noticeSpan ? <View style={{ width: noticeSpan }} /> : <HeaderKeySpace />}
    </View>
  )
})

/** What stands in the header beside its keys. A notice comes first, since it soon goes. */
export function useHeaderGuest() {
  const notice = useAppStore(noticeStore, (notices) => notices.notice !== null)
  const call = useAppStore(callStore, (calls) =>
    calls.call ? !calls.askedToEnd : calls.answeredBy !== null
  )
  return notice ? 'notice' : call ? 'call' : null
}

/**
 * The width of a notice and the header's keys together. On an upright screen they need the whole
 * header, and there is none.
 */
export function useNoticeSpan() {
  const { width, height } = useWindowDimensions()
  const { tablet } = useLook()
  return width > height ? Math.round(width * (tablet ? 0.72 : 0.6)) : undefined
}

export function HeaderKeySpace() {
  return <View style={{ width: useHeaderKeySpace() }} />
}

export function useHeaderKeySpace() {
  const { width, hasStop } = useHeaderKeys()
  const { gutter } = useLook()
  return (hasStop ? 3 : 2) * (width + gutter) - gutter
}

/** The width of each key in the header, and whether Stop is among them. */
export function useHeaderKeys() {
  const speaking = useAppStore(speechStore, (speech) => speech.speaking)
  const bedAtHand = useAppStore(bedStore, ({ stoppableId }) => stoppableId !== null)
  return { width: useLook().tablet ? 128 : 78, hasStop: speaking || bedAtHand }
}
