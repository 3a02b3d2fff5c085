import { useState } from 'react'
import { createStore, type StoreApi } from 'zustand'
import type { KeyboardState } from '@/lib/keyboard/keyboard'
import type { PageName } from '@/lib/keyboard/layouts'
import type { Edit } from '@/lib/message/message'
import { createEmitter } from '@/lib/utils/emitter'
import { NO_TRACE, type Trace } from '@/lib/keyboard/trace'

/** `pickingWord`: the list of the message's words is open. */
export type Keyboard = StoreApi<KeyboardState & { pickingWord?: boolean }> & {
  /** Apart, so that a turn of the pointer renders no key. */
  tracing: StoreApi<{ isOn: boolean; trace: Trace }>
  /** What the key under a finger will do as the finger lifts. */
  coming: ReturnType<typeof createEmitter<Edit>>
}

/** One keyboard's state. As a store, it renders only the parts of the screen that follow it. */
export function useKeyboard(firstPage: PageName = 'letters') {
  return useState<Keyboard>(() => ({
    ...createStore<KeyboardState>(() => ({ page: firstPage, shifted: false })),
    tracing: createStore(() => ({ isOn: false, trace: NO_TRACE })),
    coming: createEmitter(),
  }))[0]
}
