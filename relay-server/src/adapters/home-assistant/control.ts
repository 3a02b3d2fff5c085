import type { DeviceState, Setting } from '@glancewell/core/contract/home'
import type { Entity } from './entity'
import type { HomeView } from './mirror'

/** How one setting of a device is read, made and confirmed. */
export interface Control<Value = Setting['value']> {
  offered?(entity: Entity, home: HomeView): boolean
  read(entity: Entity): Value | undefined
  /** The values that it takes, where they differ from one device to the next. */
  choices?(entity: Entity, home: HomeView): Partial<DeviceState>
  call(value: Value, entity: Entity, home: HomeView): [service: string, data?: object]
  /** Whether the device has taken the value. By default, it must read the same. */
  shows?(value: Value, now: Entity, before: Entity): boolean
  /** Some devices flip whatever value is sent, so none is sent that already holds. */
  mayToggle?: boolean
}

export type Controls = {
  [Name in Setting['action']]?: Control<NonNullable<DeviceState[Name]>>
}

const OFF_STATES = ['off', 'standby', 'unknown', 'unavailable']

export function isOn({ state }: Entity) {
  return !OFF_STATES.includes(state)
}

export const power: Control<boolean> = { read: isOn, call: (on) => [on ? 'turn_on' : 'turn_off'] }

/** A device snaps to its own levels, so a move to the nearest of them counts. */
export function level(control: Control<number>, { offAtZero = false } = {}): Control<number> {
  return {
    ...control,
    shows(value, now, before) {
      if (offAtZero && (value === 0 || !isOn(now))) return value === 0 && !isOn(now)
      const reading = Number(control.read(now))
      const notch = now.attributes.percentage_step ?? 1
      const gap = Math.abs(reading - value)
      const sameNotch = Math.ceil((reading - 1) / notch) === Math.ceil((value - 1) / notch)
      return gap <= 1 || sameNotch || (reading !== control.read(before) && gap < Math.max(7, notch))
    },
  }
}
