import type { Device, DeviceCommand } from '@glancewell/core/contract/home'

/** `away`: on mobile data, where devices on the home's network are out of reach. */
export type Standing = 'loading' | 'unused' | 'offline' | 'away' | 'ready'

/** One attempt to deliver a request. */
export type Sending = {
  /** The same for every attempt. */
  id: string
  /** Aborted once the app has stopped waiting. Nothing may leave after that. */
  signal: AbortSignal
  /** Timers halt in the background, so ask this just before anything leaves. */
  isTooLate(): boolean
  /** When it was asked for, if it has had to wait. */
  queuedAt?: number
}

/** The state of a store that reaches devices in one way. What fails rejects with a RelayError. */
export type HomeProvider = {
  standing: Standing
  /** As last confirmed. A command that is on its way changes nothing here. */
  devices: Device[]
  refresh(): Promise<void>
  /** Resolves once `devices` holds the state that confirmed the command. */
  send(command: DeviceCommand, sending: Sending): Promise<void>
  /** The user has turned from writing to their devices, so slow preparations may begin. */
  wake?(): void
  /** For devices that were added in the app. */
  remove?(endpointId: string): Promise<void>
}

/** These reach devices with no hub. Each begins its devices' ids with its name and a colon. */
export const LOCAL_PROVIDERS = ['matter', 'upnp'] as const

export type LocalProviderName = (typeof LOCAL_PROVIDERS)[number]
export type ProviderName = LocalProviderName | 'relay'

export function providerNameOf(endpointId: string): ProviderName {
  return LOCAL_PROVIDERS.find((name) => endpointId.startsWith(`${name}:`)) ?? 'relay'
}

export function isLocal({ endpointId }: Pick<Device, 'endpointId'>) {
  return providerNameOf(endpointId) !== 'relay'
}
