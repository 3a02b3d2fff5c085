import { INTERCOM_LIMITS, type Listener, type Names } from '@glancewell/core/contract/intercom'
import Ear from 'lucide-react-native/icons/ear'
import EarOff from 'lucide-react-native/icons/ear-off'
import QrCode from 'lucide-react-native/icons/qr-code'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RelayAddressField } from '@/components/assistant/relay-address-field'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { intercomStore } from '@/lib/stores/intercom'
import { intercomPairingStore } from '@/lib/stores/intercom-pairing'
import { useActions, useApp, useAppStore } from '@/lib/use-app'
import { InviteDialog, NamesDialog } from './pairing-dialogs'
import { StandingStrip } from './standing-strip'

export function OtherRoomSettings() {
  const { t } = useTranslation('intercom')
  const { line, listeners, close } = useAppStore(intercomStore, (intercom) => intercom)
  const { begin, revoke } = useActions(intercomPairingStore)
  const hasOwnRelay = useApp().services.relayAddress !== ''
  const [names, setNames] = useState<Names>()
  const [unpairing, setUnpairing] = useState<Listener | 'all'>()
  const isFull = listeners.length >= INTERCOM_LIMITS.listeners

  async function showCode(chosen: Names) {
    setNames(undefined)
    if (!(await begin(chosen))) setNames(chosen)
  }

  return (
    <SettingsPage
      title={t('title')}
      dialogs={
        <>
          {names && <NamesDialog names={names} onChange={setNames} onSubmit={showCode} />}
          <InviteDialog />
          {unpairing && (
            <ConfirmDialog
              title={
                unpairing === 'all'
                  ? t('unpair.all')
                  : t('unpair.question', { name: unpairing.name })
              }
              text={t('unpair.text')}
              confirmLabel={t('unpair.confirm')}
              destructive
              onConfirm={() => void (unpairing === 'all' ? close() : revoke(unpairing.id))}
              onClose={() => setUnpairing(undefined)}
            />
          )}
        </>
      }>
      <StandingStrip />
      <LinkRow
        icon={QrCode}
        label={t('pair.title')}
        description={isFull ? t('pair.full', { limit: INTERCOM_LIMITS.listeners }) : t('pair.how')}
        disabled={isFull}
        onSelect={() => setNames({ name: '', callerName: listeners.at(-1)?.callerName ?? '' })}
      />
      {listeners.map((listener) => {
        const state = line !== 'open' ? 'unknown' : listener.listening ? 'listening' : 'away'
        return (
          <LinkRow
            key={listener.id}
            icon={state === 'listening' ? Ear : EarOff}
            label={listener.name}
            description={t(`listener.${state}`)}
            onSelect={() => setUnpairing(listener)}>
            <Text variant="caption" tone="alert">
              {t('unpair.confirm')}
            </Text>
          </LinkRow>
        )
      })}
      {line === 'lost' && (
        <LinkRow
          icon={Unlink}
          variant="alert"
          label={t('unpair.all')}
          onSelect={() => setUnpairing('all')}
        />
      )}
      <Text variant="caption" className="px-1">
        {t('noAlarm')}
      </Text>
      {!hasOwnRelay && <RelayAddressField />}
    </SettingsPage>
  )
}
