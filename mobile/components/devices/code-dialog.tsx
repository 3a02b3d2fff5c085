import { useTranslation } from 'react-i18next'
import { BackButton } from '@/components/ui/back-button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { DigitPad } from '@/components/ui/digit-pad'
import { FitText } from '@/components/ui/fit-text'
import { Column } from '@/components/ui/row'

/** Some makers' codes also name the product. */
const [USUAL_DIGITS, MOST_DIGITS] = [11, 21]

type CodeDialogProps = {
  digits: string
  onChange(digits: string): void
  onEnter(digits: string): void
  onClose(): void
}

export function CodeDialog({ digits, onChange, onEnter, onClose }: CodeDialogProps) {
  const { t } = useTranslation('devices')
  return (
    <Dialog
      full
      title={t('matter.type.label')}
      onClose={onClose}
      actions={<BackButton onSelect={onClose} />}>
      <Column className="w-full max-w-xl flex-1 justify-center self-center">
        <Card role="status" className="h-14 justify-center tablet:h-20">
          <FitText variant="title" tone={digits ? 'ink' : 'muted'}>
            {inGroups(digits) || t('matter.type.description')}
          </FitText>
        </Card>
        <DigitPad
          digits={digits}
          plainTap
          maxLength={MOST_DIGITS}
          onChange={onChange}
          enter={{
            label: t('matter.type.enter'),
            disabled: digits.length < USUAL_DIGITS,
            onSelect: () => onEnter(digits),
          }}
        />
      </Column>
    </Dialog>
  )
}

/** As a code is printed. */
export function inGroups(digits: string) {
  const [, ...groups] = /(.{0,4})(.{0,3})(.{0,4})(.{0,5})(.*)/.exec(digits) ?? []
  return groups.filter(Boolean).join('-')
}
