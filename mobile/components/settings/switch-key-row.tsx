import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { LinkRow } from '@/components/ui/choice-row'
import { Dialog } from '@/components/ui/dialog'
import { useTimeout } from '@/components/ui/use-timeout'
import { assignKey, type KeySetting } from '@/lib/access/switch-keys'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useAppStore } from '@/lib/use-app'

/** No switch selects while a key is awaited, so the wait ends by itself. */
const PRESS_WITHIN_MS = 15_000

export function SwitchKeyRow({ setting, label }: { setting: KeySetting; label: string }) {
  const { t } = useTranslation(['settings', 'common'])
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)
  const { captureKeys } = useActions(accessStore)
  const [waiting, setWaiting] = useState(false)
  const close = () => setWaiting(false)

  const assign = useEffectEvent((key: string) => {
    close()
    update(assignKey(profile, setting, key))
  })
  useEffect(() => (waiting ? captureKeys((key) => assign(key)) : undefined), [waiting, captureKeys])
  useTimeout(close, waiting ? PRESS_WITHIN_MS : null)

  return (
    <>
      <LinkRow
        label={label}
        description={t('switch.keyIs', { key: profile[setting].replace(/^(Key|Digit)/, '') })}
        onSelect={() => setWaiting(true)}
      />
      {waiting && (
        <Dialog
          title={t('switch.press.title')}
          text={t('switch.press.text')}
          onClose={close}
          actions={<Button label={t('common:cancel')} onSelect={close} className="flex-1" />}
        />
      )}
    </>
  )
}
