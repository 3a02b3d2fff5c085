import { systemServices } from '@/lib/device/system'
import type { LocalNetwork } from '@/lib/home/local-network'
import { createEmitter } from '@/lib/utils/emitter'
import { connectToVirtualHome } from '../matter/connect'

const ON_WIFI = [{ address: '127.0.0.1', prefixLength: 32 }]

/** A browser has no UDP, so its datagrams go over a WebSocket into the virtual home's network. */
export function createBrowserNetwork(homeAddress: string) {
  const changed = createEmitter()
  let away = false
  const isOnWifi = () => navigator.onLine && !away

  const network: LocalNetwork = {
    ...connectToVirtualHome(homeAddress, isOnWifi),
    maySendMulticast: false,
    watchAddresses(listener) {
      const report = () => listener(isOnWifi() ? ON_WIFI : [])
      const stops = [systemServices.watchOnline(report), changed.on(report)]
      return () => stops.forEach((stop) => stop())
    },
  }

  return {
    network,
    homeAddress,
    isAway: () => away,
    setAway(isAway: boolean) {
      away = isAway
      changed.emit()
    },
  }
}
