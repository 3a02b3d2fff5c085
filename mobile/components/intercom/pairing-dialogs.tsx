import { INTERCOM_LIMITS, type Names, namesSchema } from '@glancewell/core/contract/intercom'
import QrCode from 'lucide-react-native/icons/qr-code'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CodeCard } from '@/components/assistant/code-card'
import { TextField } from '@/components/keyboard/text-field'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Column } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { intercomPairingStore } from '@/lib/stores/intercom-pairing'
import { useAppStore } from '@/lib/use-app'

type NamesDialogProps = {
  names: Names
  /** With nothing, the dialog was cancelled. */
  onChange(names?: Names): void
  onSubmit(names: Names): void
}

export function NamesDialog({ names, onChange, onSubmit }: NamesDialogProps) {
  const { t } = useTranslation(['intercom', 'common'])
  const { short } = useLook()
  const [tried, setTried] = useState(false)
  const { data, error } = namesSchema.safeParse(names)
  const isWrong = (field: string) => tried && error?.issues.some(({ path }) => path[0] === field)

  return (
    <Dialog
      full={short}
      title={t('pair.title')}
      onClose={() => onChange()}
      actions={
        <>
          <Button label={t('common:cancel')} onSelect={() => onChange()} className="flex-1" />
          <Button
            label={t('pair.show')}
            icon={QrCode}
            variant="primary"
            sends
            onSelect={() => (data ? onSubmit(data) : setTried(true))}
            className="flex-1"
          />
        </>
      }>
      <Column className={short ? 'flex-1' : undefined}>
        {namesSchema.keyof().options.map((field) => (
          <TextField
            key={field}
            label={t(`pair.${field}`)}
            value={names[field]}
            error={isWrong(field) ? t('pair.nameRule', { limit: INTERCOM_LIMITS.name }) : undefined}
            deviceKeysFirst
            onChange={(text) => onChange({ ...names, [field]: text })}
          />
        ))}
      </Column>
    </Dialog>
  )
}

export function InviteDialog() {
  const { t } = useTranslation(['intercom', 'common'])
  const { pairing, cancel } = useAppStore(intercomPairingStore, (store) => store)
  if (!pairing) return null
  return (
    <Dialog
      full
      title={t('pair.title')}
      onClose={cancel}
      actions={<Button label={t('common:cancel')} onSelect={cancel} className="flex-1" />}>
      <CodeCard offer={pairing.invite} label={t('pair.qr')} waiting={t('pair.waiting')} />
    </Dialog>
  )
}
