import Ear from 'lucide-react-native/icons/ear'
import EarOff from 'lucide-react-native/icons/ear-off'
import { useTranslation } from 'react-i18next'
import { isHeard, standingOf, wordStanding } from '@/lib/intercom/standing'
import { callStore } from '@/lib/stores/call'
import { intercomStore } from '@/lib/stores/intercom'
import { useAppStore } from '@/lib/use-app'

/** Who is listening in another room, ready to show. */
export function useStanding() {
  const { i18n } = useTranslation()
  const callId = useAppStore(callStore, ({ call }) => call?.id)
  const standing = useAppStore(intercomStore, (intercom) => standingOf(intercom, callId))
  const heard = isHeard(standing)
  return {
    kind: standing.kind,
    heard,
    icon: heard ? Ear : EarOff,
    text: wordStanding(i18n, standing),
  }
}
