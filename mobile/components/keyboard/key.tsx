import type { TFunction } from 'i18next'
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up'
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash'
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import Delete from 'lucide-react-native/icons/delete'
import Pencil from 'lucide-react-native/icons/pencil'
import Scissors from 'lucide-react-native/icons/scissors'
import Space from 'lucide-react-native/icons/space'
import { useContext } from 'react'
import type { IconShape } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { type KeyboardState, shownCharacter, traitsOf } from '@/lib/keyboard/keyboard'
import type { EditKeyName, KeySpec } from '@/lib/keyboard/layouts'
import { fittingSize } from '@/lib/utils/text-fit'
import { KeyCap, type KeyCapProps } from './key-cap'
import { MainActionContext } from './main-action'

const EDIT_ICONS: Record<EditKeyName, IconShape> = {
  space: Space,
  backspace: Delete,
  deleteWord: Scissors,
  left: ChevronLeft,
  right: ChevronRight,
  wordLeft: ChevronsLeft,
  wordRight: ChevronsRight,
  start: ArrowLeftToLine,
  end: ArrowRightToLine,
}

const PAGE_SIGNS = { letters: 'abc', numbers: '123' }

type KeyProps = Pick<KeyCapProps, 'cap' | 'onSelect' | 'prepare'> & {
  spec: KeySpec
  state: KeyboardState
  /** Shared, since `useTranslation` is slow to mount. */
  t: TFunction<'speak'>
}

export function Key({ spec, state: { shifted, capsLock }, cap, t, ...handlers }: KeyProps) {
  const key = { ...traitsOf(spec), ...handlers, cap, style: { flex: spec.width } }

  switch (spec.kind) {
    case 'character': {
      const text = shownCharacter(spec.text, shifted)
      return (
        <KeyCap {...key} variant="plain" label={text}>
          <Text variant="label" size={cap.letterSize}>
            {text}
          </Text>
        </KeyCap>
      )
    }
    case 'group': {
      const shown = [...spec.characters].map((text) => shownCharacter(text, shifted))
      const half = Math.ceil(shown.length / 2)
      const lines = `${shown.slice(0, half).join(' ')}\n${shown.slice(half).join(' ')}`
      const room = { width: cap.width * 0.9, height: cap.height - 6, lines: 2 }
      return (
        <KeyCap {...key} variant="plain" label={shown.join(' ')}>
          <Text
            variant="label"
            size={fittingSize(lines, room, Math.min(cap.letterSize, cap.width / 3))}
            className="text-center">
            {lines}
          </Text>
        </KeyCap>
      )
    }
    case 'finish':
      return <FinishKey {...key} />
    case 'spell':
      return <KeyCap {...key} {...named(t('keys.spell'))} />
    case 'shift': {
      const name = capsLock ? 'capsLock' : 'shift'
      return (
        <KeyCap
          {...key}
          {...named(t(`keys.${name}`), t(`shortKeys.${name}`))}
          role="switch"
          chosen={shifted}
          icon={capsLock ? ArrowBigUpDash : ArrowBigUp}
        />
      )
    }
    case 'edit': {
      const isSpaceBar = spec.name === 'space' && spec.width > 1
      const icon = isSpaceBar ? undefined : EDIT_ICONS[spec.name]
      return <KeyCap {...key} {...named(t(`keys.${spec.name}`))} icon={icon} />
    }
    case 'page': {
      const { page } = spec
      const name = t(`keys.${page}`)
      if (page === 'letters' || page === 'numbers') {
        return <KeyCap {...key} label={PAGE_SIGNS[page]} detail={name} sign={PAGE_SIGNS[page]} />
      }
      const art = page === 'editing' ? { icon: Pencil } : { sign: t('someAccents') }
      return <KeyCap {...key} {...named(name, t(`shortKeys.${page}`))} {...art} />
    }
  }
}

const named = (name: string, shortName?: string) => ({ label: name, name, shortName })

function FinishKey(props: Omit<KeyCapProps, 'label'>) {
  const action = useContext(MainActionContext)
  return (
    action && (
      <KeyCap {...props} {...action} {...named(action.label, action.label)} variant="primary" />
    )
  )
}
