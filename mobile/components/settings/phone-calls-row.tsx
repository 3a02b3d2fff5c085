import PhoneCall from 'lucide-react-native/icons/phone-call'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ToggleRow } from '@/components/ui/choice-row'
import { HelpDialog } from '@/components/ui/help-dialog'
import { phoneCallStore } from '@/lib/stores/phone-calls'
import { useAppStore } from '@/lib/use-app'

export function PhoneCallsRow() {
  const { t } = useTranslation('voice')
  const { permission, sending, turnOn, turnOff } = useAppStore(phoneCallStore, (calls) => calls)
  const [helping, setHelping] = useState(false)
  return (
    <>
      <ToggleRow
        icon={PhoneCall}
        label={t('calls.label')}
        description={t('calls.description')}
        touchOnly={permission === 'undetermined'}
        value={sending}
        onChange={async (on) => (on ? setHelping(!(await turnOn())) : turnOff())}
      />
      {helping && (
        <HelpDialog
          title={t('calls.denied.title')}
          text={t('calls.denied.text')}
          onClose={() => setHelping(false)}
        />
      )}
    </>
  )
}
