import { useEffect } from 'react'
import { withoutEmoji } from '@/lib/speech/emoji'
import { accessStore } from '@/lib/stores/access'
import { restStore } from '@/lib/stores/rest'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useAppStore, useSetting } from '@/lib/use-app'

/** Says what the highlight has reached: a target's label, or a row's first and last. */
export function SpokenCues() {
  const [spokenCues] = useSetting('spokenCues')
  const asleep = useAppStore(restStore, ({ resting, asked }) => resting && !asked)
  const { onFeedback } = useActions(accessStore)
  const { cue } = useActions(speechStore)

  useEffect(() => {
    if (!spokenCues || asleep) return
    let said = ''
    return onFeedback(({ lit, look }) => {
      const ends = lit.filter((_, index) => index === 0 || index === lit.length - 1)
      const text = look === 'scan' ? ends.map(({ label }) => withoutEmoji(label)).join(', ') : ''
      if (text && text !== said) cue(text)
      said = text
    })
  }, [spokenCues, asleep, onFeedback, cue])

  return null
}
