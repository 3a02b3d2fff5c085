import { isHeard, standingOf, wordReply, wordStanding } from '@/lib/intercom/standing'
import { isFresh } from '@/lib/intercom/thread'
import { callStore } from '@/lib/stores/call'
import { intercomStore } from '@/lib/stores/intercom'
import { noticeStore } from '@/lib/stores/notices'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import type { App } from './app'

/** Tells the user of each reply from another room, and when it changes who would hear a Call. */
export function startIntercomNotices(app: App) {
  const [intercom, notices] = [intercomStore(app), noticeStore(app)]
  const { show } = notices.getState()
  const isCalling = () => callStore(app).getState().call !== null

  intercom.getState().onReply((reply) => {
    const text = app.i18n.t(`intercom:reply.${isFresh(reply, Date.now()) ? 'fresh' : 'late'}`, {
      name: reply.from,
      words: wordReply(app.i18n, reply),
      time: new Date(reply.at),
    })
    show({ text })
    if (isFresh(reply, Date.now()) && isCalling()) speechStore(app).getState().reply(text)
  })

  intercom.subscribe((state, before) => {
    const [now, was] = [standingOf(state), standingOf(before)]
    if (now.kind === was.kind && now.names === was.names) return
    if (now.kind === 'connecting' || (was.kind === 'connecting' && now.kind !== 'unpaired')) return
    // The mark on the Call key says it too, and neither lights a dark room nor takes an Undo away.
    if (isCalling() || restStore(app).getState().resting || notices.getState().notice?.undo) return
    show({ text: wordStanding(app.i18n, now), tone: isHeard(now) ? 'info' : 'error' })
  })
}
