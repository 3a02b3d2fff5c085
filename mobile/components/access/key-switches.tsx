import { useEffect } from 'react'
import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useApp, useAppStore } from '@/lib/use-app'

export function KeySwitches() {
  const { services } = useApp()
  const { send } = useActions(accessStore)
  const foreground = useAppStore(deviceStateStore, (device) => device.foreground)
  const switches = useKeysAreSwitches()
  const keys = useAppStore(accessStore, (access) => access.keys)
  const wanted = keys === 'captured' || (keys === 'switches' && switches)

  useEffect(() => {
    if (!wanted || !foreground) return
    return services.keys.listen(({ key, down }) => send({ type: 'key', key, down }), {
      exclusive: true,
    })
  }, [services, wanted, foreground, send])
  return null
}

export function useKeysAreSwitches() {
  return useAppStore(
    profileStore,
    ({ profile }) => profile.accessMethod === 'switch' && profile.switchSource === 'keys'
  )
}
