import { useState } from 'react'
import { createStore, type StoreApi } from 'zustand'
import type { KeyboardState } from '@/lib/keyboard/keyboard'
import type { PageName } from '@/lib/keyboard/layouts'

/** `pickingWord`: the list of the message's words is open. */
export type Keyboard = StoreApi<KeyboardState & { pickingWord?: boolean }>

/** One keyboard's state. As a store, it renders only the parts of the screen that follow it. */
export function useKeyboard(firstPage: PageName = 'letters') {
  return useState<Keyboard>(() =>
    createStore<KeyboardState>(() => ({ page: firstPage, shifted: false }))
  )[0]
}
