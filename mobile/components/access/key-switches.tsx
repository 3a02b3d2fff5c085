import { useKeyEventListener } from 'expo-key-event'
import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { useActions, useAppStore } from '@/lib/use-app'

/** There must be only one: the library stops all listening when any of its hooks unmounts. */
export function KeySwitches() {
  const { send } = useActions(accessStore)
  const foreground = useAppStore(deviceStateStore, (device) => device.foreground)
  const wanted = useAppStore(
    accessStore,
    ({ mode, keys }) => keys === 'captured' || (keys === 'switches' && mode === 'switch')
  )

  // The library's hidden view takes focus only as it starts, so it starts afresh after each loss.
  useKeyEventListener(
    ({ key, eventType }) => send({ type: 'key', key, down: eventType === 'press' }),
    { listenOnMount: wanted && foreground, listenToRelease: true, preventReload: true }
  )
  return null
}
