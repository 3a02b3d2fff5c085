import { memo, useState } from 'react'
import { ScanGroup } from '@/components/access/scan-group'
import { Column, Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { type KeyboardState, openPage, pressKey } from '@/lib/keyboard/keyboard'
import type { KeySpec, LetterLayout, PageName } from '@/lib/keyboard/layouts'
import type { Edit } from '@/lib/message/message'
import { useSetting } from '@/lib/use-app'
import { Key } from './key'

type LetterKeyboardProps = { layout: LetterLayout; firstPage?: PageName; onEdit(edit: Edit): void }

/** Memoised, and given no message, so that typing renders no key again. */
export const LetterKeyboard = memo(function LetterKeyboard(props: LetterKeyboardProps) {
  const { layout, firstPage = 'letters', onEdit } = props
  const [language] = useSetting('language')
  const { wide } = useLook()
  const [open, setOpen] = useState<KeyboardState>({ page: firstPage, shifted: false })
  const choice = { layout, language, wide }
  const { rows } = openPage(open, choice)

  function press(spec: KeySpec) {
    const { state, edit } = pressKey(open, spec, choice)
    if (edit) onEdit(edit)
    if (state !== open) setOpen(state)
  }

  return (
    <ScanGroup>
      <Column
        key={`${layout}/${open.page}/${open.group}`}
        testID={`keyboard-${layout}`}
        className="flex-1">
        {rows.map((row, rowIndex) => (
          <Row key={rowIndex} className="flex-1 gap-1 tablet:gap-2">
            {row.map((spec, index) => (
              <Key key={index} spec={spec} shifted={open.shifted} onSelect={() => press(spec)} />
            ))}
          </Row>
        ))}
      </Column>
    </ScanGroup>
  )
})
