import { useEffect, useEffectEvent } from 'react'
import type { Keyboard } from '@/components/keyboard/use-keyboard'
import { type Edit, editMessage, messageOf, textBeforeCaret } from '@/lib/message/message'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp } from '@/lib/use-app'

/** Works out the next suggestions while the finger is still on its key. */
export function useLookAhead({ coming }: Keyboard, before: string, slots: number) {
  const prediction = predictionStore(useApp())
  const lookAhead = useEffectEvent((edit: Edit) =>
    prediction.getState().lookAhead(textBeforeCaret(editMessage(messageOf(before), edit)), slots)
  )
  useEffect(() => coming.on((edit) => lookAhead(edit)), [coming])
}
