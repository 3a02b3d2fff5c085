import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/row'
import type { Choice } from '@/lib/runtime/requests/responder'
import { assistantStore } from '@/lib/stores/assistant'
import { useActions } from '@/lib/use-app'

type ChoicesProps = { choices: Choice[]; className?: string; rowClassName: string }

/** The likely meanings of a request, the likeliest first. */
export function Choices({ choices, className, rowClassName }: ChoicesProps) {
  const { t } = useTranslation('requests')
  const { pick } = useActions(assistantStore)
  const firstRow = Math.max(1, Math.floor(choices.length / 2))
  const rows = [choices.slice(0, firstRow), choices.slice(firstRow)].filter((row) => row.length > 0)

  return (
    <Column role="group" aria-label={t('choices')} className={className}>
      {rows.map((row, line) => (
        <Row key={line} className={rowClassName}>
          {row.map((choice, place) => (
            <Button
              key={`${place} ${choice.label}`}
              label={choice.label}
              variant="tinted"
              sends
              risky={choice.movesBed}
              onSelect={() => pick(choice)}
              className="flex-1"
            />
          ))}
        </Row>
      ))}
    </Column>
  )
}
