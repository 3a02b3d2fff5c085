import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/ui/choice-row'
import { HelpDialog } from '@/components/ui/help-dialog'
import { speechStore } from '@/lib/stores/speech'
import { voiceStore } from '@/lib/stores/voices'
import { useActions, useAppStore } from '@/lib/use-app'

export function PersonalVoiceRow() {
  const { t } = useTranslation(['voice', 'setup'])
  const { choosePersonal } = useActions(voiceStore)
  const { announce } = useActions(speechStore)
  const permission = useAppStore(voiceStore, (state) => state.personalVoice)
  const [helping, setHelping] = useState(false)
  const problem = permission === 'granted' ? 'none' : 'denied'

  async function choose() {
    if (await choosePersonal()) announce(t('setup:voices.sample'))
    else setHelping(true)
  }

  return (
    <>
      <LinkRow
        icon={UserRound}
        label={t('personal.use')}
        touchOnly={permission === 'undetermined'}
        onSelect={choose}
        className="flex-1"
      />
      {helping && (
        <HelpDialog
          title={t(`personal.${problem}.title`)}
          text={t(`personal.${problem}.text`)}
          onClose={() => setHelping(false)}
        />
      )}
    </>
  )
}
