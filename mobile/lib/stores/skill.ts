import { deviceValue } from '@/db/device-values'
import { newSkill, type Skill, skillSchema } from '@/lib/access/skill/skill'
import { defineStore } from '@/lib/runtime/app'

type SkillState = {
  /** The drivers change it in place, so that learning renders nothing. */
  skill: Skill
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
    stored.write(app.db, skill).catch(app.log.catching('save skill'))
  }

  return {
    skill,
    saveSoon() {
      if (!waiting) pause.start(save, SAVE_AFTER_MS)
      waiting = true
    },
  }
})
