import { router } from 'expo-router'
import { isEntitled } from '@/lib/plan/entitlement'
import { assistantStore } from '@/lib/stores/assistant'
import { entitlementStore } from '@/lib/stores/entitlement'
import { useApp } from '@/lib/use-app'

/**
 * Takes text to the Assistant tab, and tells whether it was sent or queued. Without a plan it
 * waits there as a draft, so that nothing goes out by itself later.
 */
export function useSendToAssistant() {
  const app = useApp()
  return (text: string) => {
    const { ask, draft, keepDraft } = assistantStore(app).getState()
    const { entitlement } = entitlementStore(app).getState()
    const canSend = entitlement !== null && isEntitled(entitlement)
    if (!canSend) keepDraft(text || draft)
    else if (!ask(text)) return false
    router.navigate('/assistant')
    return canSend
  }
}
