import { profileStore } from '@/lib/stores/profile'
import { speechStore } from '@/lib/stores/speech'
import type { App } from '../app'

/** Says it in its turn, unless replies are set to text only. */
export function sayReply(app: App, text: string) {
  if (profileStore(app).getState().profile.replyRoute === 'speaker') {
    speechStore(app).getState().reply(text)
  }
}
