import { Portal } from '@rn-primitives/portal'
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react'
import { BackHandler, Platform, View } from 'react-native'
import { Layer, LayerContext } from '@/components/access/scan-group'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { PAGE_FRAME, PageHeader } from './page'
import { Row } from './row'
import { Text } from './text'

export type DialogProps = {
  title: string
  text?: string
  /** What Android's back button does. Every dialog also needs a target that closes it. */
  onClose(): void
  /** Takes the whole screen, for a form, a list or a keyboard. */
  full?: boolean
  /** On a full dialog, takes the title's place. */
  headline?: ReactNode
  /** The buttons of the last row, each with `flex-1`. */
  actions?: ReactNode
  children?: ReactNode
}

const BACKDROP = 'items-center justify-center bg-black/50 px-3 pt-target'
const CARD =
  'w-full max-w-lg gap-3 rounded-2xl border border-edge bg-page p-4 tablet:max-w-2xl tablet:p-6'

/** True for what is on another page of a screen in reach. A dialog that it opened stays open. */
export const OnAnotherPageContext = createContext(false)

/** Open while mounted. Only the top dialog, the notice and the header's keys are then in reach. */
export function Dialog(props: DialogProps) {
  const id = useId()
  const onAnotherPage = useContext(OnAnotherPageContext)
  if (useContext(LayerContext) === null && !onAnotherPage) return null
  return (
    <Portal name={id}>
      <DialogInPlace {...props} />
    </Portal>
  )
}

/** For the app's frame alone, whose dialogs must outlive a crash of the portal's host. */
export function DialogInPlace({
  title,
  text,
  onClose,
  full,
  headline,
  actions,
  children,
}: DialogProps) {
  const id = useId()
  const { openDialog } = useActions(accessStore)
  const dialogs = useAppStore(accessStore, (access) => access.dialogs)
  const buried = dialogs.slice(0, -1).includes(id)
  useLayoutEffect(() => openDialog(id), [openDialog, id])
  useBackButton(onClose)

  return (
    <View
      role="dialog"
      aria-label={title}
      {...outOfReach(buried)}
      className="absolute inset-0"
      // The edges and buttons of one card would show around another.
      style={{ zIndex: dialogs.indexOf(id) + 1, opacity: buried && !full ? 0 : 1 }}>
      {/* One tree for both forms: a turn of the phone changes `full`, and must not reset a field. */}
      <View className={cn('flex-1', !full && BACKDROP)}>
        <View className={full ? PAGE_FRAME : CARD}>
          <Layer name={id}>
            {full ? (
              <PageHeader title={title} headline={headline} />
            ) : (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {text ? (
              <Text tone="muted" className={full ? 'px-1' : ''}>
                {text}
              </Text>
            ) : null}
            {children}
            {actions && <Row className={full ? '' : 'mt-1 h-14 tablet:h-20'}>{actions}</Row>}
          </Layer>
        </View>
      </View>
    </View>
  )
}

/** Hides what lies under a dialog from screen readers, and from the Tab key of a browser. */
export function outOfReach(hidden: boolean) {
  // React Native flattens a view without such props, and moves all its children when it gains one.
  return { 'aria-hidden': hidden, inert: hidden, collapsable: false }
}

function useBackButton(onBack: () => void) {
  const goBack = useEffectEvent(() => {
    onBack()
    return true
  })
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', goBack)
    return () => subscription.remove()
  }, [])
}
