import { useEffect, useState } from 'react'
import { listUtterances } from '@/db/utterances'
import { historyStore } from '@/lib/stores/history'
import { noticeStore } from '@/lib/stores/notices'
import { useApp } from '@/lib/use-app'

const LOOK_BACK = 100

/** Newest first, each once. One that is said again keeps its place while the list is open. */
export function useRecentMessages() {
  const app = useApp()
  const [texts, setTexts] = useState<string[]>([])

  useEffect(() => {
    const { onSpoken, onCleared } = historyStore(app).getState()
    listUtterances(app.db, LOOK_BACK).then(
      (said) => setTexts([...new Set(said.map(({ text }) => text))]),
      noticeStore(app).getState().storageFailed
    )
    const subscriptions = [
      onSpoken(({ text }) => setTexts((old) => (old.includes(text) ? old : [text, ...old]))),
      onCleared(() => setTexts([])),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [app])

  return texts
}
