import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { Cover } from '@/components/access/cover'
import { ScanGroup } from '@/components/access/scan-group'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import { type Notice, noticeStore } from '@/lib/stores/notices'
import { useActions, useAppStore } from '@/lib/use-app'

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeCard {...props} />,
}

// A target that slides in cannot be aimed at.
const AT_ONCE = { type: 'timing', duration: 0 } as const

export function NoticeToast() {
  const { target, gutter } = useLook()
  const notice = useAppStore(noticeStore, (notices) => notices.notice)

  useEffect(() => {
    if (notice) Toast.show({ props: notice })
    else Toast.hide()
  }, [notice])

  return (
    <Toast
      type="notice"
      config={CONFIG}
      autoHide={false}
      swipeable={false}
      topOffset={target + 2 * gutter}
      animationConfig={AT_ONCE}
    />
  )
}

function NoticeCard({ text, tone, undo }: Notice) {
  const { t } = useTranslation()
  const { dismiss } = useActions(noticeStore)
  return (
    <Cover
      role="alert"
      testID="notice"
      className="min-h-target w-[96%] max-w-2xl flex-row items-center gap-3 rounded-xl bg-ink py-1 pl-3 pr-1">
      <Icon shape={tone === 'error' ? TriangleAlert : Info} tone="page" />
      <Text variant="label" tone="page" className="flex-1 py-1">
        {text}
      </Text>
      {undo && (
        <ScanGroup order="notice" key={text}>
          <Button
            label={t('undo')}
            icon={Undo2}
            variant="plain"
            urgent
            floating
            className="w-28 tablet:w-44"
            onSelect={() => {
              dismiss()
              undo()
            }}
          />
        </ScanGroup>
      )}
    </Cover>
  )
}
