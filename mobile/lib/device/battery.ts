import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery'
import type { Battery } from '@/lib/comfort/battery'

export const deviceBattery: Battery = {
  async read() {
    const { batteryLevel, batteryState } = await getPowerStateAsync()
    if (batteryLevel < 0 || batteryState === BatteryState.UNKNOWN) return null
    return {
      percent: Math.round(batteryLevel * 100),
      plugged: batteryState !== BatteryState.UNPLUGGED,
    }
  },
  onChange(listener) {
    const subscription = addBatteryStateListener(listener)
    return () => subscription.remove()
  },
}
