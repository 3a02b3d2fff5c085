import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { deviceStateStore } from '@/lib/stores/device-state'
import { homeDeviceStore } from '@/lib/stores/home-devices'
import { useActions, useAppStore } from '@/lib/use-app'

const AT_REST_MS = 15_000
const WHILE_MOVING_MS = 2000

/** Others in the home use the same switches, so the list is read again while it is in view. */
export function useFreshDevices() {
  const { refresh } = useActions(homeDeviceStore)
  const devices = useAppStore(homeDeviceStore, (home) => home.devices)
  const reachable = useAppStore(deviceStateStore, ({ online, foreground }) => online && foreground)
  const watched = useIsFocused() && reachable
  const everyMs = devices.some(({ state }) => state.moving) ? WHILE_MOVING_MS : AT_REST_MS

  useEffect(() => {
    if (!watched) return
    void refresh()
    const timer = setInterval(refresh, everyMs)
    return () => clearInterval(timer)
  }, [watched, everyMs, refresh])

  return devices
}
