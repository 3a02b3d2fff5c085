import { useId, useRef, useState } from 'react'
import { View, type ViewProps } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useTimeout } from '@/components/ui/use-timeout'
import type { Touch } from '@/lib/access/finger'
import type { SelectedVia } from '@/lib/access/registry'
import type { TargetTraits } from '@/lib/access/scene'
import { accessStore } from '@/lib/stores/access'
import { noticeStore } from '@/lib/stores/notices'
import { useApp } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import { Registration } from './registration'
import { useFinger } from './use-finger'

export type TargetProps = TargetTraits &
  Pick<ViewProps, 'children' | 'className' | 'style' | 'testID'> & {
    onSelect(via: SelectedVia, touch?: Touch): void
    role?: 'button' | 'tab' | 'radio' | 'switch'
    disabled?: boolean
    busy?: boolean
    /** It opens a sheet of the system's, which only a finger can work. */
    touchOnly?: boolean
    /** A shortcut for a finger. The same thing needs a target of its own. */
    onLongSelect?(): void
    /** A finger has landed on it, or has left. */
    onHold?(held: boolean): void
    /** Gets the result ready while a finger is still on it. No selection need follow. */
    prepare?(): void
  }

/** The only thing that can be selected. Whatever is built on it works by every access method. */
export function Target(props: TargetProps) {
  const { label, meaning, repeats, isKey, urgent, floating, catchesStrayPointer } = props
  const { risky, deliberate, plainTap, repeatsWhenHeld } = props
  const {
    role = 'button',
    chosen = false,
    disabled = false,
    supporterHold = props.touchOnly,
  } = props
  const { detail, icon, picture, emphasis, shortcut, emergency, sends } = props
  const traits = useShallow((newest: TargetTraits) => newest)({
    ...{ detail, chosen, icon, picture, emphasis, shortcut, emergency, sends },
    label,
    meaning,
    repeats,
    repeatsWhenHeld,
    isKey,
    urgent,
    floating,
    catchesStrayPointer,
    supporterHold,
    risky,
    deliberate,
    plainTap,
  })
  const app = useApp()
  const access = accessStore(app)
  const id = useId()
  const view = useRef<View>(null)
  const [held, setHeld] = useState(false)

  function select(via: SelectedVia, touch?: Touch) {
    if (!props.touchOnly || via === 'touch' || via === 'assistive')
      return props.onSelect(via, touch)
    noticeStore(app)
      .getState()
      .show({ text: app.i18n.t('access:needsSupporter') })
  }

  function hold(isHeld: boolean) {
    setHeld(isHeld)
    props.onHold?.(isHeld)
  }

  const finger = useFinger(view, {
    onTap: (touch) => access.getState().select(id, 'touch', touch),
    onLongPress: props.onLongSelect,
    onHold: hold,
    onPress(touch) {
      const { heldKey, measure } = access.getState()
      if (!touch) return heldKey.lift()
      heldKey.press(id, touch)
      // Done now, so that the selection need not wait for it.
      measure()
    },
  })
  const selectByAssistive = () => access.getState().select(id, 'assistive')
  const assistive = {
    onAccessibilityTap: selectByAssistive,
    // TalkBack and keyboards click with no pointer. A pointer's click was already taken as a tap.
    onClick({ nativeEvent }: { nativeEvent: { pointerType?: string; detail?: number } }) {
      if (nativeEvent.pointerType || nativeEvent.detail) view.current?.blur()
      else selectByAssistive()
    },
  }

  return (
    <View
      ref={view}
      accessible
      focusable={!disabled}
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-selected={role === 'tab' ? chosen : undefined}
      aria-checked={role === 'radio' || role === 'switch' ? chosen : undefined}
      aria-disabled={disabled}
      aria-busy={props.busy}
      testID={props.testID}
      className={cn('web:cursor-pointer web:touch-manipulation web:select-none', props.className)}
      style={[props.style, (held || disabled) && { opacity: disabled ? 0.5 : 0.65 }]}
      {...(!disabled && { ...finger, ...assistive })}>
      {props.children}
      {held && props.prepare && <OncePressed run={props.prepare} />}
      {!disabled && (
        <Registration id={id} view={view} traits={traits} onSelect={select} onHold={hold} />
      )}
    </View>
  )
}

/** A timer, so that the pressed look is drawn first. */
function OncePressed({ run }: { run(): void }) {
  useTimeout(run, 0)
  return null
}
