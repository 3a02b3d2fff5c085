import { useStore } from 'zustand'
import type { Keyboard } from '@/components/keyboard/use-keyboard'
import { useTimeout } from '@/components/ui/use-timeout'
import { editMessage, messageOf, textBeforeCaret } from '@/lib/message/message'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp } from '@/lib/use-app'

type LookAheadProps = { keyboard: Keyboard; before: string; slots: number }

/** Works out the next suggestions while the finger is still on its key, once that looks pressed. */
export function LookAhead({ keyboard, before, slots }: LookAheadProps) {
  const prediction = predictionStore(useApp())
  const { edit } = useStore(keyboard.coming)

  function lookAhead() {
    const next = edit && editMessage(messageOf(before), edit)
    if (next) prediction.getState().lookAhead(textBeforeCaret(next), slots)
  }

  useTimeout(lookAhead, edit ? 0 : null, edit)
  return null
}
