import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/keyboard/text-field'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { readRelayAddress } from '@/lib/relay/address'
import { relayStore } from '@/lib/stores/relay'
import { useActions, useApp, useAppStore } from '@/lib/use-app'

export function RelayAddressField() {
  const { t } = useTranslation('assistant', { keyPrefix: 'settings.address' })
  const builtIn = useApp().services.relayAddress
  const address = useAppStore(relayStore, (relay) => relay.address)
  const { changeAddress } = useActions(relayStore)
  const [typed, setTyped] = useState<string>()

  const read = (text: string) => (text.trim() ? readRelayAddress(text) : { address: builtIn })
  const wanted = typed === undefined || typed === address ? { address } : read(typed)

  return (
    <>
      <TextField
        label={t('label')}
        kind="address"
        value={'problem' in wanted ? (typed ?? '') : wanted.address}
        error={'problem' in wanted ? t(wanted.problem) : undefined}
        onChange={setTyped}
      />
      <Text variant="caption" className="px-1">
        {t('hint')}
      </Text>
      {'address' in wanted && wanted.address !== address && (
        <ConfirmDialog
          title={t('question')}
          text={t('text')}
          confirmLabel={t('confirm')}
          destructive
          onConfirm={() => void changeAddress(wanted.address)}
          onClose={() => setTyped(undefined)}
        />
      )}
    </>
  )
}
