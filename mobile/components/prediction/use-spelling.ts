import { useMemo } from 'react'
import { wordInHand } from '@/lib/message/correcting'
import { findDoubts } from '@/lib/message/doubts'
import type { Message } from '@/lib/message/message'
import { predictionStore } from '@/lib/stores/prediction'
import { useApp, useAppStore } from '@/lib/use-app'

export function useDoubts(message: Message, names?: string[], checked = true) {
  const isDoubtful = useAppStore(predictionStore, (prediction) => prediction.isDoubtful)
  return useMemo(
    () => (checked ? findDoubts(message, isDoubtful, names) : []),
    [checked, message, isDoubtful, names]
  )
}

/** Those of the word in hand, best first. What is learned meanwhile does not reorder them. */
export function useCorrections(message: Message) {
  const app = useApp()
  const ready = useAppStore(predictionStore, ({ status }) => status === 'ready')
  return useMemo(() => {
    const word = wordInHand(message)
    if (!word || !ready) return []
    const { corrections } = predictionStore(app).getState()
    return corrections(message.text.slice(0, word.start), word.text).map(({ label }) => label)
  }, [app, message, ready])
}
