import { Platform } from 'react-native'
import type { LocalNetwork } from '@/lib/home/local-network'
import { loadLocalNetworkModule } from '@/modules/expo-local-network'

export function createLocalNetwork(): LocalNetwork {
  const native = loadLocalNetworkModule()
  let lastId = 0

  return {
    maySendMulticast: Platform.OS === 'android',
    watchAddresses(listener) {
      const subscription = native.addListener('onAddresses', ({ addresses }) => listener(addresses))
      void native.watchAddresses()
      return () => subscription.remove()
    },
    async openUdp(family, onDatagram) {
      const own = ++lastId
      const port = await native.openSocket(own, family)
      const subscription = native.addListener('onDatagram', ({ id, ...datagram }) => {
        if (id === own) onDatagram(datagram)
      })
      return {
        port,
        send: (datagram) => native.send(own, datagram.address, datagram.port, datagram.data),
        close() {
          subscription.remove()
          void native.closeSocket(own)
        },
      }
    },
    browse(type, { onFound, onLost, onDenied }) {
      const own = ++lastId
      const subscriptions = [
        native.addListener('onServiceFound', ({ id, ...found }) => id === own && onFound(found)),
        native.addListener('onServiceLost', ({ id, name }) => id === own && onLost(name)),
        native.addListener('onBrowseDenied', ({ id }) => id === own && onDenied()),
      ]
      void native.startBrowsing(own, type)
      return () => {
        subscriptions.forEach((subscription) => subscription.remove())
        void native.stopBrowsing(own)
      }
    },
  }
}
