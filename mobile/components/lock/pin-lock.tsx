import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useSecondsLeft } from '@/components/ui/use-seconds-left'
import { lockStore } from '@/lib/stores/lock'
import { useActions, useAppStore, usePictured } from '@/lib/use-app'
import { BackToPictures } from './back-to-pictures'
import { ForgottenPin } from './forgotten-pin'
import { PinPad } from './pin-pad'

export function PinLock() {
  const { t } = useTranslation(['lock', 'common'])
  const { openByPin } = useActions(lockStore)
  const pictured = usePictured()
  const [forgotten, setForgotten] = useState(false)

  return (
    <>
      {forgotten ? <ForgottenPin /> : <PinQuestion onSubmit={openByPin} />}
      <Row className="w-full max-w-xl self-center">
        {pictured && <BackToPictures />}
        <Button
          label={t(forgotten ? 'common:cancel' : 'forgotten.start')}
          onSelect={() => setForgotten(!forgotten)}
          className="flex-1"
        />
      </Row>
    </>
  )
}

/** `onSubmit` tells whether the PIN was right. */
export function PinQuestion({ onSubmit }: { onSubmit(pin: string): Promise<boolean> }) {
  const { t } = useTranslation('lock')
  const seconds = useSecondsLeft(useAppStore(lockStore, (lock) => lock.blockedUntil))
  const [wrong, setWrong] = useState(false)
  return (
    <PinPad
      prompt={t('enterPin')}
      note={seconds > 0 ? t('blocked', { seconds }) : wrong ? t('wrongPin') : undefined}
      disabled={seconds > 0}
      onSubmit={async (pin) => setWrong(!(await onSubmit(pin)))}
    />
  )
}
