import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { DialogInPlace } from '@/components/ui/dialog'
import { Text } from '@/components/ui/text'
import { useSecondsLeft } from '@/components/ui/use-seconds-left'
import { MODES } from '@/lib/access/mode'
import { accessStore } from '@/lib/stores/access'
import { accessTrialStore } from '@/lib/stores/access-trial'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore } from '@/lib/use-app'

export function TrialDialog() {
  const { t } = useTranslation('access')
  const endsAt = useAppStore(accessTrialStore, (trial) => trial.endsAt)
  const needsHold = useAppStore(accessStore, ({ mode }) => MODES[mode].surface)
  const { confirmAccess, revertAccess } = useActions(profileStore)
  const { setSupporterTouching } = useActions(accessStore)
  if (endsAt === null) return null

  return (
    <DialogInPlace
      title={t('trial.title')}
      text={t(needsHold ? 'trial.textWithHold' : 'trial.text')}
      onClose={revertAccess}
      actions={
        <>
          <Button
            label={t('trial.revert')}
            supporterHold
            onSelect={revertAccess}
            className="flex-1"
          />
          <Button
            label={t('trial.keep')}
            variant="primary"
            supporterHold
            className="flex-1"
            onSelect={(via) => {
              confirmAccess()
              setSupporterTouching(via === 'touch')
            }}
          />
        </>
      }>
      <Countdown endsAt={endsAt} />
    </DialogInPlace>
  )
}

function Countdown({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation('access')
  return <Text variant="heading">{t('trial.countdown', { seconds: useSecondsLeft(endsAt) })}</Text>
}
