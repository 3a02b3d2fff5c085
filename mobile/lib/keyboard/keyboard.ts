import type { Touch } from '@/lib/access/finger'
import { ERASING, type TargetTraits } from '@/lib/access/scene'
import type { Edit } from '@/lib/message/message'
import { FINISHING, SPELLING } from '@/lib/prediction/forecast'
import {
  EDIT_KEYS,
  type EditKeyName,
  groupPage,
  keyPage,
  type KeySpec,
  type LayoutChoice,
  type PageName,
} from './layouts'

const REPEATING: EditKeyName[] = ['backspace', 'left', 'right', 'wordLeft', 'wordRight']
const EDIT_MEANINGS: Partial<Record<EditKeyName, string>> = { space: ' ', backspace: ERASING }

/** With `capsLock` it stays `shifted`. */
export type KeyboardState = { page: PageName; group?: string; shifted: boolean; capsLock?: boolean }

export function openPage({ page, group }: KeyboardState, choice: LayoutChoice) {
  return group ? groupPage(group) : keyPage(page, choice)
}

/** Gives the same state back when no key changes, so that nothing renders again. */
export function pressKey(
  state: KeyboardState,
  spec: KeySpec,
  choice: LayoutChoice,
  touch?: Touch
): { state: KeyboardState; edit?: Edit } {
  const { page, group, shifted, capsLock = false } = state
  switch (spec.kind) {
    case 'finish':
    case 'spell':
      return { state }
    case 'edit':
      if (spec.name !== 'backspace' || !touch) return { state, edit: EDIT_KEYS[spec.name] }
      return {
        state,
        edit: { type: touch.wasResting ? 'undo' : 'backspace', press: touch.landedAt },
      }
    case 'shift':
      return { state: { ...state, shifted: !capsLock, capsLock: shifted && !capsLock } }
    case 'page':
      return { state: { page: spec.page, shifted, capsLock } }
    case 'group':
      return { state: { ...state, group: spec.characters } }
    case 'character': {
      const edit: Edit = { type: 'type', text: shownCharacter(spec.text, shifted) }
      if (openPage(state, choice).oneShot) {
        return { state: { page: group ? page : 'letters', shifted: capsLock, capsLock }, edit }
      }
      return { state: shifted && !capsLock ? { ...state, shifted: false } : state, edit }
    }
  }
}

export function shownCharacter(text: string, shifted: boolean) {
  return shifted && text !== 'ß' ? text.toUpperCase() : text
}

export function traitsOf(spec: KeySpec): Omit<TargetTraits, 'label'> {
  return {
    isKey: spec.kind !== 'shift' && spec.kind !== 'finish',
    repeats: spec.kind === 'edit' && REPEATING.includes(spec.name),
    repeatsWhenHeld: spec.kind === 'edit' && spec.name === 'backspace',
    meaning: meaningOf(spec),
  }
}

function meaningOf(spec: KeySpec) {
  if (spec.kind === 'character') return spec.text
  if (spec.kind === 'group') return spec.characters
  if (spec.kind === 'finish') return FINISHING
  if (spec.kind === 'spell') return SPELLING
  return spec.kind === 'edit' ? EDIT_MEANINGS[spec.name] : undefined
}
