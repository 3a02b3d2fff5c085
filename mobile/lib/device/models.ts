import { Asset } from 'expo-asset'
import { fetch } from 'expo/fetch'
import de from '@/assets/models/de.bin'
import en from '@/assets/models/en.bin'
import es from '@/assets/models/es.bin'
import fr from '@/assets/models/fr.bin'
import type { Models } from '@/lib/services'

const FILES = { en, es, fr, de }

export const models: Models = {
  async read(language) {
    const [asset] = await Asset.loadAsync(FILES[language])
    // On a phone this is a file: address, which Expo's fetch reads with no network.
    const response = await fetch(asset.localUri ?? asset.uri)
    return response.arrayBuffer()
  },
}
