import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ScanGroup } from '@/components/access/scan-group'
import { Column, Row } from '@/components/ui/row'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import type { Touch } from '@/lib/access/finger'
import { capsFor, keyGap } from '@/lib/keyboard/key-caps'
import { openPage, pressKey } from '@/lib/keyboard/keyboard'
import type { KeySpec, LetterLayout } from '@/lib/keyboard/layouts'
import { afterKey } from '@/lib/keyboard/trace'
import type { Edit } from '@/lib/message/message'
import { useSetting } from '@/lib/use-app'
import { Key } from './key'
import { TraceLine } from './trace-line'
import type { Keyboard } from './use-keyboard'

type LetterKeyboardProps = { layout: LetterLayout; keyboard: Keyboard; onEdit(edit: Edit): void }

/** Memoised, and given no message, so that typing renders no key again. */
export const LetterKeyboard = memo(function LetterKeyboard(props: LetterKeyboardProps) {
  const { layout, keyboard, onEdit } = props
  const { t } = useTranslation('speak')
  const [language] = useSetting('language')
  const look = useLook()
  const [box, measured] = useBox()
  const open = useStore(keyboard)
  const tracing = useStore(keyboard.tracing, ({ isOn }) => isOn)
  const choice = { layout, language, wide: look.wide, tracing }
  const { rows } = openPage(open, choice)

  function press(spec: KeySpec, touch?: Touch) {
    const trace = afterKey(keyboard.tracing.getState().trace, spec)
    if (trace) return keyboard.tracing.setState({ trace })
    const { state, edit } = pressKey(open, spec, choice, touch)
    if (edit) onEdit(edit)
    keyboard.setState(state, true)
  }

  function prepare(spec: KeySpec) {
    const { edit } = pressKey(open, spec, choice)
    if (edit) keyboard.coming.emit(edit)
  }

  return (
    <ScanGroup>
      <View {...measured} className="flex-1">
        <Column
          key={`${layout}/${open.page}/${open.group}`}
          testID={`keyboard-${layout}`}
          className="flex-1">
          {box &&
            capsFor(rows, box, look).map((caps, row) => (
              <Row key={row} className="flex-1" style={{ columnGap: keyGap(look.tablet) }}>
                {rows[row].map((spec, index) => (
                  <Key
                    key={index}
                    spec={spec}
                    cap={caps[index]}
                    state={open}
                    t={t}
                    prepare={() => prepare(spec)}
                    onSelect={(_, touch) => press(spec, touch)}
                  />
                ))}
              </Row>
            ))}
        </Column>
        {box && tracing && <TraceLine keyboard={keyboard} box={box} />}
      </View>
    </ScanGroup>
  )
})
