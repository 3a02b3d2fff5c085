import { deviceStateStore } from '@/lib/stores/device-state'
import { useAppStore } from '@/lib/use-app'

export function useOnline() {
  return useAppStore(deviceStateStore, (device) => device.online)
}
