import { router } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Eraser from 'lucide-react-native/icons/eraser'
import Link from 'lucide-react-native/icons/link'
import Unlink from 'lucide-react-native/icons/unlink'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SettingChips } from '@/components/settings/profile-controls'
import { SettingsPage } from '@/components/settings/settings-page'
import { LinkRow } from '@/components/ui/choice-row'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Dialog } from '@/components/ui/dialog'
import { StatusStrip } from '@/components/ui/status-strip'
import { assistantStore } from '@/lib/stores/assistant'
import { linkStore } from '@/lib/stores/link'
import { useActions, useAppStore } from '@/lib/use-app'
import { LinkCode } from './link-code'
import { LinkFailure } from './link-gate'
import { RelayAddressField } from './relay-address-field'
import { RoomSetting } from './room-setting'

export function AssistantSettings() {
  const { t } = useTranslation(['assistant', 'answers'])
  const { status, hasHome, linking } = useAppStore(linkStore, (link) => link)
  const { begin, cancel, unlink } = useActions(linkStore)
  const { clear } = useActions(assistantStore)
  const [asking, setAsking] = useState<'unlink' | 'clear'>()
  const linked = status === 'linked'
  const unlinkedAs = status === 'expired' ? 'expired' : 'unlinked'
  const linkedAs = hasHome ? 'withHome' : 'withoutHome'
  const standing = linked ? linkedAs : unlinkedAs

  return (
    <SettingsPage
      title={t('settings.title')}
      dialogs={
        <>
          {linking && (
            <Dialog full title={t('link.signIn')} onClose={cancel}>
              <LinkCode />
            </Dialog>
          )}
          {asking && (
            <ConfirmDialog
              title={t(`settings.${asking}.question`)}
              text={t(`settings.${asking}.text`)}
              confirmLabel={t(`settings.${asking}.label`)}
              destructive
              onConfirm={() => void (asking === 'unlink' ? unlink() : clear())}
              onClose={() => setAsking(undefined)}
            />
          )}
        </>
      }>
      <StatusStrip
        icon={linked ? CircleCheck : Unlink}
        mood={linked ? 'good' : 'plain'}
        label={t(`settings.${standing}.title`)}
        description={t(`settings.${standing}.text`)}
      />
      <LinkFailure />
      <LinkRow
        icon={Link}
        label={linked ? t('settings.linkAgain') : t('link.signIn')}
        description={linked ? t('settings.linkAgainWhy') : t('settings.linkHow')}
        onSelect={() => void begin()}
      />
      <LinkRow
        icon={CloudSun}
        label={t('answers:title')}
        onSelect={() => router.navigate('/settings/answers')}
      />
      <RoomSetting />
      <SettingChips
        setting="replyRoute"
        label={t('settings.replies')}
        options={[
          { value: 'speaker', label: t('settings.speaker'), icon: Volume2 },
          { value: 'silent', label: t('settings.silent'), icon: VolumeX },
        ]}
      />
      <RelayAddressField />
      <LinkRow
        icon={Eraser}
        label={t('settings.clear.label')}
        onSelect={() => setAsking('clear')}
      />
      {standing !== 'unlinked' && (
        <LinkRow
          icon={Unlink}
          variant="alert"
          label={t('settings.unlink.label')}
          onSelect={() => setAsking('unlink')}
        />
      )}
    </SettingsPage>
  )
}
