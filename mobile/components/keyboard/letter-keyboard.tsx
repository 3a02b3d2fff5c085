import { memo, useState } from 'react'
import { Zone } from '@/components/access/zone'
import { Column, Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import {
  EDIT_KEYS,
  groupPage,
  keyPage,
  type KeySpec,
  type LetterLayout,
  type PageName,
} from '@/lib/keyboard/layouts'
import type { Edit } from '@/lib/message/message'
import { useSetting } from '@/lib/use-app'
import { Key, shownCharacter } from './key'

type LetterKeyboardProps = { layout: LetterLayout; firstPage?: PageName; onEdit(edit: Edit): void }

/** Memoised, and given no message, so that typing renders no key again. */
export const LetterKeyboard = memo(function LetterKeyboard(props: LetterKeyboardProps) {
  const { layout, firstPage = 'letters', onEdit } = props
  const [language] = useSetting('language')
  const { wide } = useLook()
  const [open, setOpen] = useState<{ page: PageName; group?: string }>({ page: firstPage })
  const [shifted, setShifted] = useState(false)
  const { rows, oneShot } = open.group
    ? groupPage(open.group)
    : keyPage(open.page, { layout, language, wide })

  function press(spec: KeySpec) {
    switch (spec.kind) {
      case 'edit':
        return onEdit(EDIT_KEYS[spec.name])
      case 'shift':
        return setShifted(!shifted)
      case 'page':
        return setOpen({ page: spec.page })
      case 'group':
        return setOpen({ ...open, group: spec.characters })
      case 'character':
        onEdit({ type: 'type', text: shownCharacter(spec.text, shifted) })
        if (shifted) setShifted(false)
        if (oneShot) setOpen({ page: open.group ? open.page : 'letters' })
    }
  }

  return (
    <Zone>
      <Column
        key={`${layout}/${open.page}/${open.group}`}
        testID={`keyboard-${layout}`}
        className="flex-1">
        {rows.map((row, rowIndex) => (
          <Row key={rowIndex} className="flex-1 gap-1 tablet:gap-2">
            {row.map((spec, index) => (
              <Key key={index} spec={spec} shifted={shifted} onSelect={() => press(spec)} />
            ))}
          </Row>
        ))}
      </Column>
    </Zone>
  )
})
