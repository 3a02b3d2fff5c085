import type { Profile } from '@/lib/profile'

export type KeySetting = 'advanceKey' | 'selectKey'

/** Giving one switch the other's key swaps them, since two switches on one key could never select. */
export function assignKey(keys: Pick<Profile, KeySetting>, setting: KeySetting, key: string) {
  const other = setting === 'advanceKey' ? 'selectKey' : 'advanceKey'
  return { [setting]: key, [other]: keys[other] === key ? keys[setting] : keys[other] }
}
