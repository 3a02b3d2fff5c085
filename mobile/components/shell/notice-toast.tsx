import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { Cover } from '@/components/access/cover'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { useHeaderKeys, useHeaderKeySpace, useNoticeSpan } from '@/components/ui/page'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { useTimeout } from '@/components/ui/use-timeout'
import { durationOf, type Notice, noticeStore } from '@/lib/stores/notices'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { partsThatFit } from '@/lib/utils/text-fit'

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeCard {...props} />,
}

// A target that slides in cannot be aimed at.
const AT_ONCE = { type: 'timing', duration: 0 } as const

/** It stands in the header, where each page makes room for it. */
export function NoticeToast() {
  const { gutter } = useLook()
  const notice = useAppStore(noticeStore, (notices) => notices.notice)

  useEffect(() => {
    if (!notice) return Toast.hide()
    Toast.show({ props: notice })
    // A phone's screen reader does not read out an alert by itself.
    AccessibilityInfo.announceForAccessibility(notice.text)
  }, [notice])

  return (
    <Toast
      type="notice"
      config={CONFIG}
      autoHide={false}
      swipeable={false}
      topOffset={gutter}
      animationConfig={AT_ONCE}
    />
  )
}

/** Undo is at the left, where it stays put when Stop joins the header's keys. */
function NoticeCard(notice: Notice) {
  const { text, tone, undo } = notice
  const { t } = useTranslation()
  const { dismiss } = useActions(noticeStore)
  const { gutter, tablet, wide } = useLook()
  const keys = useHeaderKeySpace() + gutter
  const span = useNoticeSpan()
  const margin = tablet ? 12 : 8
  // Four keys fill the header of an upright phone, so the text hangs under them.
  const crowded = useHeaderKeys().hasStop && undo && !tablet && !span
  return (
    <Cover
      role="alert"
      testID="notice"
      className={cn(
        'h-target flex-row rounded-xl',
        !crowded && 'bg-ink',
        span ? 'self-end' : 'self-stretch'
      )}
      style={{ marginLeft: margin, marginRight: margin + keys, width: span && span - keys }}>
      {undo && (
        <ScanGroup order="notice" key={text}>
          <Button
            label={t('undo')}
            icon={Undo2}
            variant="plain"
            stacked={!tablet}
            shortcut="undo"
            urgent
            floating
            className="w-[58px] border-2 border-ink tablet:w-36"
            onSelect={() => {
              dismiss()
              undo()
            }}
          />
        </ScanGroup>
      )}
      <View
        testID={crowded ? 'floating' : undefined}
        className={cn(
          'flex-row items-center gap-2 px-1.5 tablet:px-3 tablet:py-1',
          crowded ? 'pointer-events-none absolute left-0 top-full h-7 rounded-lg bg-ink' : 'flex-1'
        )}
        style={crowded ? { right: -keys, marginTop: gutter } : undefined}>
        {wide && !undo && <Icon shape={tone === 'error' ? TriangleAlert : Info} tone="page" />}
        <NoticeText key={text} {...notice} />
      </View>
    </Cover>
  )
}

const LEAST_READABLE_SIZE = 12
const LEAST_READABLE_WIDTH = 64

/** Text that is too long for its place is shown a part at a time. Screen readers get it whole. */
function NoticeText(notice: Notice) {
  const [box, measured] = useBox()
  const [turns, setTurns] = useState(0)
  const readable = box && box.width >= LEAST_READABLE_WIDTH
  const parts = readable ? partsThatFit(notice.text, box, LEAST_READABLE_SIZE) : []
  const more = turns < parts.length - 1
  useTimeout(() => setTurns(turns + 1), more ? durationOf(notice) / parts.length : null, turns)

  return (
    <View {...measured} className="flex-1 self-stretch">
      {parts.length !== 1 && (
        <Text numberOfLines={1} className="absolute inset-0 opacity-0">
          {notice.text}
        </Text>
      )}
      {parts.length > 0 && (
        <FitText aria-hidden={parts.length > 1} tone="page" fill>
          {more ? `${parts[turns]}…` : parts[parts.length - 1]}
        </FitText>
      )}
    </View>
  )
}
