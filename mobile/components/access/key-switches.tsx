import { useEffect } from 'react'
import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { useActions, useApp, useAppStore } from '@/lib/use-app'

export function KeySwitches() {
  const { services } = useApp()
  const { send } = useActions(accessStore)
  const foreground = useAppStore(deviceStateStore, (device) => device.foreground)
  const wanted = useAppStore(
    accessStore,
    ({ mode, keys }) => keys === 'captured' || (keys === 'switches' && mode === 'switch')
  )

  useEffect(() => {
    if (!wanted || !foreground) return
    return services.keys.listen(({ key, down }) => send({ type: 'key', key, down }), {
      exclusive: true,
    })
  }, [services, wanted, foreground, send])
  return null
}
