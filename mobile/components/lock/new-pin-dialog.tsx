import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { PIN_LENGTH } from '@/lib/pin'
import { lockStore } from '@/lib/stores/lock'
import { useActions } from '@/lib/use-app'
import { PinPad } from './pin-pad'

export function NewPinDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['lock', 'common'])
  const { setPin } = useActions(lockStore)
  const [first, setFirst] = useState<string | null>(null)
  const [mismatch, setMismatch] = useState(false)

  async function submit(pin: string) {
    if (pin === first && (await setPin(pin))) return onClose()
    setMismatch(first !== null && pin !== first)
    setFirst(first === null ? pin : null)
  }

  return (
    <Dialog
      full
      title={t('newPin.title')}
      onClose={onClose}
      actions={<Button label={t('common:cancel')} onSelect={() => onClose()} className="flex-1" />}>
      <PinPad
        prompt={first === null ? t('newPin.choose', PIN_LENGTH) : t('newPin.repeat')}
        note={mismatch ? t('newPin.mismatch') : undefined}
        onSubmit={submit}
      />
    </Dialog>
  )
}
