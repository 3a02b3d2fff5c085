import type { Device } from '@glancewell/core/contract/home'

/** What a request may name, with the devices of the user's room first. */
export function namesIn(devices: Device[], room: string) {
  const ranked = [...devices].sort((a, b) => Number(b.room === room) - Number(a.room === room))
  const names = [
    ...ranked.flatMap(({ name, aliases = [] }) => [name, ...aliases]),
    ...ranked.flatMap((device) => [device.room, ...(device.state.sources ?? [])]),
  ]
  return [...new Set(names)].filter(Boolean)
}
