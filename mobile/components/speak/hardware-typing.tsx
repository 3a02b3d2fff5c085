import { useContext, useEffect, useRef, useState } from 'react'
import { useKeysAreSwitches } from '@/components/access/key-switches'
import { LayerContext } from '@/components/access/scan-group'
import { editFor } from '@/lib/keyboard/hardware-keys'
import { accessStore } from '@/lib/stores/access'
import { deviceStateStore } from '@/lib/stores/device-state'
import { messageStore } from '@/lib/stores/message'
import { useActions, useApp, useAppStore } from '@/lib/use-app'

/** A hardware keyboard writes the message while Speak is in front and the keys have no other job. */
export function HardwareTyping() {
  const inSight = useContext(LayerContext) !== null
  const switches = useKeysAreSwitches()
  const foreground = useAppStore(deviceStateStore, (device) => device.foreground)
  const free = useAppStore(
    accessStore,
    ({ keys, dialogs }) => keys === 'switches' && dialogs.length === 0
  )
  return inSight && foreground && free && !switches && <Typist />
}

/** Enter and Tab keep their usual jobs until typing begins, and Tab or Escape gives them back. */
function Typist() {
  const { services } = useApp()
  const { edit, speak } = useActions(messageStore)
  const [typing, setTyping] = useState(false)
  const heldKey = useRef<string>(null)

  useEffect(() => {
    return services.keys.listen(
      (edge) => {
        // The system repeats a held key, but a slow press is meant as one.
        const repeated = heldKey.current === edge.key
        if (edge.down || repeated) heldKey.current = edge.down ? edge.key : null
        if (!edge.down || repeated) return
        const change = editFor(edge)
        if (change) edit(change)
        if (change || edge.key === 'Tab' || edge.key === 'Escape') setTyping(Boolean(change))
        if (typing && edge.key.endsWith('Enter')) speak()
      },
      { exclusive: typing }
    )
  }, [services, edit, speak, typing])
  return null
}
