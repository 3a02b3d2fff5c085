import { OPTIONAL_CONTROLS, type Profile } from './profile'

/** A key or tab that a supporter may hide. Call, Stop, Back, and the Speak and Settings tabs are none. */
export type Control = (typeof OPTIONAL_CONTROLS)[number]

type Choice = Pick<Profile, 'simpleTiles' | 'simpleControls' | 'hiddenControls'>

/** Letters say nothing without these. */
const ALWAYS_ON_FULL_SCREEN: Control[] = ['message', 'speak']

export function isSimple({ simpleTiles }: Pick<Profile, 'simpleTiles'>) {
  return simpleTiles > 0
}

export function usesSymbols(profile: Profile) {
  return isSimple(profile) || profile.activeKeyboard === 'symbols'
}

/** Those that can be chosen for the screen in use. */
export function controlsOnOffer(choice: Choice) {
  return OPTIONAL_CONTROLS.filter((control) =>
    isSimple(choice) ? control !== 'keyboards' : !ALWAYS_ON_FULL_SCREEN.includes(control)
  )
}

export function shows(choice: Choice, control: Control): boolean {
  if (!controlsOnOffer(choice).includes(control)) return !isSimple(choice)
  // Send opens the Assistant tab.
  if (control === 'send' && !shows(choice, 'assistant')) return false
  return isSimple(choice)
    ? choice.simpleControls.includes(control)
    : !choice.hiddenControls.includes(control)
}

/** The simple screen and the full one each keep their own choice. */
export function withControl(choice: Choice, control: Control, shown: boolean): Partial<Choice> {
  const list = isSimple(choice) ? 'simpleControls' : 'hiddenControls'
  const others = choice[list].filter((other) => other !== control)
  return { [list]: shown === isSimple(choice) ? [...others, control] : others }
}
