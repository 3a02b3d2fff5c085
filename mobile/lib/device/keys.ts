import { Platform } from 'react-native'
import type { HardwareKeys } from '@/lib/services'
import { hardwareKeysModule } from '@/modules/expo-hardware-keys'
import { keyName } from './key-names'

/** iOS also gives control codes, and names such as "UIKeyInputUpArrow", as a key's characters. */
const PRINTABLE = /^\P{C}$/u

export const deviceKeys: HardwareKeys = {
  listen(listener, { exclusive }) {
    const subscription = hardwareKeysModule?.addListener('onKey', ({ code, down, character }) =>
      listener({
        key: keyName(Platform.OS === 'ios' ? 'ios' : 'android', code),
        down,
        character: PRINTABLE.test(character) ? character : '',
      })
    )
    void hardwareKeysModule?.start(exclusive)
    return () => {
      subscription?.remove()
      void hardwareKeysModule?.stop()
    }
  },
}
