import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import type { Profile } from '@/lib/profile'
import { type Move, MOVES } from '@/lib/symbols/keyboard'
import { openSymbolApp } from './symbol-app'

export const PHONE = { width: 374, height: 430 }

export async function openKeyboard(settings: Partial<Profile> = {}, area = PHONE) {
  const phone = await openSymbolApp()
  const { update } = profileStore(phone.app).getState()
  const keyboard = symbolKeyboardStore(phone.app).getState
  update(settings)
  keyboard().resize(area)
  const view = () => keyboard().view!
  const inView = (label: string) =>
    view()
      .rows.flat()
      .find((tile) => tile?.label === label)!

  return {
    ...phone,
    update,
    keyboard,
    view,
    inView,
    labels: () => view().rows.map((row) => row.map((tile) => tile?.label ?? '')),
    written: () => messageStore(phone.app).getState().message.text.trim(),
    heard: () => phone.device.spoken.splice(0).map(({ text }) => text),
    /** Each is a move, or the label of a tile in view. It is heard to its end. */
    choose(...steps: string[]) {
      for (const step of steps) {
        if (MOVES.includes(step as Move)) keyboard().move(step as Move)
        else keyboard().select(inView(step))
        phone.device.spoken.at(-1)?.onDone()
      }
    },
  }
}
