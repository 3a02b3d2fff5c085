const run = (first: number, names: string, prefix = '') =>
  names.split(' ').map((name, index) => [first + index, prefix + name] as const)

const LETTERS = 'A B C D E F G H I J K L M N O P Q R S T U V W X Y Z'
const FUNCTION_KEYS = '1 2 3 4 5 6 7 8 9 10 11 12'

const NAMES = {
  ios: new Map([
    ...run(4, LETTERS, 'Key'),
    ...run(30, '1 2 3 4 5 6 7 8 9 0', 'Digit'),
    ...run(40, 'Enter Escape Backspace Tab Space Minus Equal BracketLeft BracketRight Backslash'),
    ...run(51, 'Semicolon Quote Backquote Comma Period Slash CapsLock'),
    ...run(58, FUNCTION_KEYS, 'F'),
    ...run(71, 'ScrollLock'),
    ...run(73, 'Insert Home PageUp Delete End PageDown ArrowRight ArrowLeft ArrowDown ArrowUp'),
    ...run(
      224,
      'ControlLeft ShiftLeft AltLeft MetaLeft ControlRight ShiftRight AltRight MetaRight'
    ),
  ]),
  android: new Map([
    ...run(7, '0 1 2 3 4 5 6 7 8 9', 'Digit'),
    ...run(19, 'Up Down Left Right', 'Arrow'),
    ...run(29, LETTERS, 'Key'),
    ...run(55, 'Comma Period AltLeft AltRight ShiftLeft ShiftRight Tab Space'),
    ...run(66, 'Enter Backspace Backquote Minus Equal BracketLeft BracketRight Backslash'),
    ...run(74, 'Semicolon Quote Slash'),
    ...run(92, 'PageUp PageDown'),
    ...run(96, 'A B C X Y Z L1 R1 L2 R2 ThumbL ThumbR Start Select Mode', 'Button'),
    ...run(111, 'Escape Delete ControlLeft ControlRight CapsLock ScrollLock MetaLeft MetaRight'),
    ...run(122, 'Home End Insert'),
    ...run(131, FUNCTION_KEYS, 'F'),
  ]),
}

/**
 * A key's name as a browser gives it, so that a switch setting means the same on every device. Any
 * other key goes by its number. Profiles store both kinds, so a number must never gain a name.
 */
export function keyName(system: keyof typeof NAMES, code: number) {
  return NAMES[system].get(code) ?? String(code)
}
