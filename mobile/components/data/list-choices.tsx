import Columns3 from 'lucide-react-native/icons/columns-3'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { ChoiceRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { PagedStack } from '@/components/ui/paged-stack'
import { Row } from '@/components/ui/row'
import { shorten } from '@/lib/symbols/tile'
import type { ListChoices, WordList } from '@/lib/transfer/word-list'

const SWITCHES = ['splitLines', 'smallLetters'] as const

type ChoiceProps = { list: WordList; onChoose(choice: ListChoices): void }

/** Only the choices that this list raises. Most lists raise none. */
export function ListChoiceRow({ list, onChoose }: ChoiceProps) {
  const { t } = useTranslation('backup')
  const [choosingColumn, setChoosingColumn] = useState(false)
  const { choices, columns } = list
  const switches = SWITCHES.filter((name) => choices[name] !== undefined)
  if (switches.length === 0 && columns.length < 2) return null

  return (
    <Row>
      {columns.length > 1 && (
        <Button
          label={t('list.otherColumn')}
          icon={Columns3}
          onSelect={() => setChoosingColumn(true)}
          className="flex-1"
        />
      )}
      {switches.map((name) => (
        <Button
          key={name}
          role="switch"
          label={t(`list.${name}`)}
          icon={choices[name] ? SquareCheck : Square}
          chosen={choices[name]}
          onSelect={() => onChoose({ [name]: !choices[name] })}
          className="flex-1"
        />
      ))}
      {choosingColumn && (
        <ColumnDialog
          list={list}
          onChoose={(choice) => {
            setChoosingColumn(false)
            onChoose(choice)
          }}
          onClose={() => setChoosingColumn(false)}
        />
      )}
    </Row>
  )
}

type ColumnDialogProps = ChoiceProps & { text?: string; onClose(): void }

export function ColumnDialog({ list, text, onChoose, onClose }: ColumnDialogProps) {
  const { t } = useTranslation('backup')
  const choice = (column: ListChoices['column']) => ({
    chosen: list.choices.column === column,
    onSelect: () => onChoose({ column }),
  })
  return (
    <Dialog full title={t('list.whichColumn')} text={text} onClose={onClose}>
      <PagedStack footer={<BackButton onSelect={onClose} />}>
        {list.columns.map(({ index, sample }) => (
          <ChoiceRow
            key={index}
            label={t('list.column', { number: index + 1 })}
            description={shorten(sample.join(', '))}
            {...choice(index)}
          />
        ))}
        <ChoiceRow label={t('list.allColumns')} {...choice('all')} />
      </PagedStack>
    </Dialog>
  )
}
