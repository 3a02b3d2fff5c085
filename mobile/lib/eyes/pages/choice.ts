import type { i18n } from 'i18next'
import type { Scene, SceneTarget, TargetFace } from '@/lib/access/scene'
import type { Edit } from '@/lib/message/message'
import type { Predictor } from '@/lib/prediction/predictor'
import type { Profile } from '@/lib/profile'
import type { Practice } from '../practice'
import type { ZoneCount } from '../zones'

/** A word in the making: the group of each letter, and the words that were passed over for it. */
export type Draft = { before: string; steps: { group: string; passed: string[] }[] }

/** Where the user is among the pages. */
export type Position = {
  /** With no text to write in, `writing` and `spelling` show the screen. */
  surface: 'writing' | 'spelling' | 'screen' | 'yesNo'
  /** The page of the menu that is open. */
  menu: number | null
  /** The keys of the groups that have been opened from there. */
  path: string[]
  draft: Draft | null
  /** Once `locked`, it lasts to the end of the word. */
  capital: boolean | 'locked'
  /** The last thing said on the Yes/No screen. */
  answer: string
  /** The user has chosen to go on while something moves. */
  pastEmergency: boolean
  /** A choice that waits to be confirmed, `left` more times, in this zone. */
  check: { choice: Choice; zone: number; left: number } | null
  offer: ZoneCount | null
  practice: Practice | null
}

export const START: Position = {
  surface: 'writing',
  menu: null,
  path: [],
  draft: null,
  capital: false,
  answer: '',
  pastEmergency: false,
  check: null,
  offer: null,
  practice: null,
}

/** Closes whatever has been opened. */
export const AT_THE_TOP = { menu: null, path: [], check: null } satisfies Partial<Position>

export type Effect =
  | { type: 'select'; target: SceneTarget }
  | { type: 'edit'; edit: Edit }
  | { type: 'say'; text: string }
  | { type: 'settings'; change: Partial<Profile> }

export type Sign =
  | 'menu'
  | 'words'
  | 'more'
  | 'back'
  | 'undo'
  | 'yes'
  | 'no'
  | 'goTo'
  | 'screen'
  | 'write'
  | 'spell'
  | 'drop'
  | 'capital'
  | 'fix'
  | 'pick'
  | 'yesNo'
  | 'star'
  | 'zones'
  | 'blink'

/** What one zone holds. */
export type Choice = TargetFace & {
  /** The same for as long as the choice means the same. */
  key: string
  /** A letter or a word, which is drawn larger than a label. */
  kind?: 'letters' | 'word'
  sign?: Sign
  /** What a group holds, at any depth. With no label of its own, it shows just these. */
  members?: Choice[]
  opens?(): Page
  sets?: Partial<Position>
  effect?: Effect
  /** What a mistake would cost. With none, it costs an Undo or less. `near` is seldom confirmed. */
  weight?: 'near' | 'acts' | 'sends' | 'emergency'
  /** It says that the selection before it was a mistake. */
  takesBack?: boolean
}

/** What a card shows: the choice itself, or the members of a group that has no name. */
export function namedIn(choice: Choice): Choice[] {
  return choice.label ? [choice] : (choice.members ?? []).flatMap(namedIn)
}

export const labelsOf = (choices: Choice[]) => choices.map(({ label }) => label)

export function targetsIn(choice: Choice | undefined): SceneTarget[] {
  const effect = choice?.effect
  return effect?.type === 'select' ? [effect.target] : (choice?.members ?? []).flatMap(targetsIn)
}

/** A choice for each zone. A zone may be empty. */
export type Page = (Choice | undefined)[]

/** What the pages need of the rest of the app. */
export type World = Pick<Predictor, 'suggest' | 'decode'> & {
  t: i18n['t']
  replies: readonly { id: string; text: string }[]
  resting: boolean
  /** Setup is done, and no change of method is on trial. */
  settled: boolean
  /** The keys that prove a change of method are on show. */
  onTrial: boolean
}

/** `room` is how many choices a page holds beside the way to the menu. */
export type Context = World & { scene: Scene; profile: Profile; position: Position; room: number }
