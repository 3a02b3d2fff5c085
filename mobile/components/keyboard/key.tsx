import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up'
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line'
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import Delete from 'lucide-react-native/icons/delete'
import Scissors from 'lucide-react-native/icons/scissors'
import Space from 'lucide-react-native/icons/space'
import TextCursor from 'lucide-react-native/icons/text-cursor'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import type { IconShape } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { shownCharacter, traitsOf } from '@/lib/keyboard/keyboard'
import type { EditKeyName, KeySpec } from '@/lib/keyboard/layouts'
import { MainActionContext } from './main-action'

const EDIT_ICONS: Record<EditKeyName, IconShape | undefined> = {
  space: undefined,
  backspace: Delete,
  deleteWord: Scissors,
  left: ChevronLeft,
  right: ChevronRight,
  wordLeft: ChevronsLeft,
  wordRight: ChevronsRight,
  start: ArrowLeftToLine,
  end: ArrowRightToLine,
}

const PAGE_SIGNS = { letters: 'abc', numbers: '123', accents: 'éü' }

type KeyProps = { spec: KeySpec; shifted: boolean; onSelect(): void }

export function Key({ spec, shifted, onSelect }: KeyProps) {
  const { t } = useTranslation('speak')
  const { tablet, textScale } = useLook()
  const letterSize = Math.round((tablet ? 32 : 22) * textScale)
  const key = {
    onSelect,
    ...traitsOf(spec),
    style: { flex: spec.width },
    className: 'min-h-0 min-w-0 items-center justify-center',
  }

  switch (spec.kind) {
    case 'character': {
      const text = shownCharacter(spec.text, shifted)
      return (
        <Tile {...key} label={text}>
          <Text variant="label" size={letterSize}>
            {text}
          </Text>
        </Tile>
      )
    }
    case 'group': {
      const shown = [...spec.characters].map((text) => shownCharacter(text, shifted))
      const half = Math.ceil(shown.length / 2)
      return (
        <Tile {...key} label={shown.join(' ')}>
          <FitText fill centred size={half > 2 ? letterSize + 6 : letterSize - 4}>
            {`${shown.slice(0, half).join(' ')}\n${shown.slice(half).join(' ')}`}
          </FitText>
        </Tile>
      )
    }
    case 'finish':
      return <FinishKey {...key} />
    case 'shift':
      return (
        <Button
          {...key}
          role="switch"
          chosen={shifted}
          label={t('keys.shift')}
          icon={ArrowBigUp}
          iconOnly
        />
      )
    case 'edit':
      if (spec.name === 'space' && spec.width === 1) {
        return <Button {...key} label={t('keys.space')} icon={Space} iconOnly />
      }
      return (
        <Button
          {...key}
          label={t(`keys.${spec.name}`)}
          icon={EDIT_ICONS[spec.name]}
          iconOnly={spec.name === 'backspace'}
          stacked
        />
      )
    case 'page':
      if (spec.page === 'editing') {
        return <Button {...key} label={t('keys.editing')} icon={TextCursor} iconOnly />
      }
      return (
        <Tile
          {...key}
          variant="function"
          label={PAGE_SIGNS[spec.page]}
          detail={t(`keys.${spec.page}`)}>
          <Text variant="label" size={tablet ? 20 : 14}>
            {PAGE_SIGNS[spec.page]}
          </Text>
        </Tile>
      )
  }
}

function FinishKey(props: Omit<ButtonProps, 'label'>) {
  const action = useContext(MainActionContext)
  return action && <Button {...props} {...action} variant="primary" stacked />
}
