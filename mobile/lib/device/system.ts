import { getStringAsync, setStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { getRandomValues, randomUUID } from 'expo-crypto'
import { modelName, osName, osVersion } from 'expo-device'
import { getLocales } from 'expo-localization'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { openDatabaseAsync } from 'expo-sqlite'
import { AppState, Share } from 'react-native'
import { LIVE_DATABASE } from '@/lib/recovery/database-files'
import type { Services } from '@/lib/services'
import { playSound } from './sounds'

export const systemServices = {
  about: {
    version: Constants.expoConfig?.version ?? '',
    device: [modelName, osName, osVersion].filter(Boolean).join(' '),
  },
  openDatabase: () => openDatabaseAsync(LIVE_DATABASE),
  newId: randomUUID,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  playSound,
  clipboard: {
    read: () => getStringAsync(),
    async write(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.')
    },
  },
  shareText: async (message) => void (await Share.share({ message })),
  preferredLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  watchOnline(listener) {
    // Wi-Fi with no internet still reaches a relay in the home, so any connection counts.
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false)
    void getNetworkStateAsync().then(report)
    const subscription = addNetworkStateListener(report)
    return () => subscription.remove()
  },
  watchForeground(listener) {
    const report = () => listener(AppState.currentState !== 'background')
    report()
    const subscription = AppState.addEventListener('change', report)
    return () => subscription.remove()
  },
} satisfies Partial<Services>
