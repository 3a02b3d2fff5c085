import { shallow } from 'zustand/vanilla/shallow'
import { deviceValue } from '@/db/device-values'
import { keepAsFirstGuess, newSkill, type Skill, skillSchema } from '@/lib/access/skill/skill'
import { accessChoice } from '@/lib/access/trial'
import { defineStore } from '@/lib/runtime/app'
import { profileStore } from './profile'

type SkillState = {
  /** The drivers change it in place, so that learning renders nothing. */
  skill: Skill
  save(): void
  saveSoon(): void
}

const stored = deviceValue('skill', skillSchema)
const SAVE_AFTER_MS = 30_000

export const skillStore = defineStore<SkillState>((app) => () => {
  const skill = newSkill()
  const pause = app.createTimer()
  let waiting = false

  // Losing these numbers costs a few slower selections, so a failure is not worth a notice.
  stored
    .read(app.db)
    .then((known) => Object.assign(skill, known))
    .catch(app.log.catching('read skill'))

  function save() {
    waiting = false
    pause.clear()
    stored.write(app.db, skill).catch(app.log.catching('save skill'))
  }

  profileStore(app).subscribe(({ profile }, before) => {
    if (before.stored === 'loading') return
    if (shallow(accessChoice(profile), accessChoice(before.profile))) return
    keepAsFirstGuess(skill)
    save()
  })

  return {
    skill,
    save,
    saveSoon() {
      if (!waiting) pause.start(save, SAVE_AFTER_MS)
      waiting = true
    },
  }
})
