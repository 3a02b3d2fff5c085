import type { ReactNode } from 'react'
import { BackButton } from './back-button'
import { Button } from './button'
import { Dialog } from './dialog'
import { Pager } from './pager'

export type PickOption = { id: string; label: string; sends?: boolean; onSelect(): void }

type PickDialogProps = { title: string; options: PickOption[]; empty?: ReactNode; onClose(): void }

export function PickDialog({ title, options, empty, onClose }: PickDialogProps) {
  const back = <BackButton onSelect={onClose} />
  const isEmpty = options.length === 0
  return (
    <Dialog full title={title} onClose={onClose} actions={isEmpty && back}>
      {isEmpty ? (
        empty
      ) : (
        <Pager
          items={options}
          keyOf={({ id }) => id}
          cell={{ width: 160, height: 68 }}
          sizing="filling"
          footer={back}
          renderItem={({ label, sends, onSelect }) => (
            <Button
              label={label}
              sends={sends}
              variant="plain"
              className="flex-1"
              onSelect={() => {
                onClose()
                onSelect()
              }}
            />
          )}
        />
      )}
    </Dialog>
  )
}
