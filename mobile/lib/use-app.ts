import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { type Control, shows, usesSymbols } from './controls'
import type { Profile } from './profile'
import type { App, StoreOf } from './runtime/app'
import { deviceStateStore } from './stores/device-state'
import { profileStore } from './stores/profile'

export const AppContext = createContext<App | null>(null)

export function useApp() {
  const app = useContext(AppContext)
  if (!app) throw new Error('This component must be rendered inside Root.')
  return app
}

/** Renders again when the picked value changes. Objects and arrays compare by their members. */
export function useAppStore<State, Picked>(store: StoreOf<State>, pick: (state: State) => Picked) {
  return useStore(store(useApp()), useShallow(pick))
}

type Actions<State> = {
  [
    Name in keyof State as State[Name] extends (...values: never) => unknown ? Name : never
  ]: State[Name]
}

/** A store's functions. They never change, so this subscribes to nothing. */
export function useActions<State>(store: StoreOf<State>) {
  return store(useApp()).getState() as Actions<State>
}

export function useSetting<Name extends keyof Profile>(name: Name) {
  const { update } = useActions(profileStore)
  const value = useAppStore(profileStore, ({ profile }) => profile[name])
  return [value, (next: Profile[Name]) => update({ [name]: next })] as const
}

/** Whether the supporter has left any of these on show. */
export function useShows(...controls: Control[]) {
  return useAppStore(profileStore, ({ profile }) => controls.some((one) => shows(profile, one)))
}

/** Whether the user talks with pictures, and so may not read. */
export function usePictured() {
  return useAppStore(profileStore, ({ profile }) => usesSymbols(profile))
}

export function useOnline() {
  return useAppStore(deviceStateStore, (device) => device.online)
}
