import { router } from 'expo-router'
import BellRing from 'lucide-react-native/icons/bell-ring'
import FileWarning from 'lucide-react-native/icons/file-exclamation-point'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { SettingsPage } from '@/components/settings/settings-page'
import { Mark } from '@/components/shell/mark'
import { Card, CardText } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/choice-row'
import { StatusStrip } from '@/components/ui/status-strip'
import { CREDITS } from '@/lib/credits'
import { useApp } from '@/lib/use-app'

export default function About() {
  const { t } = useTranslation(['settings', 'setup'])
  const { about } = useApp().services
  return (
    <SettingsPage title={t('topics.about.title')}>
      <Card className="flex-row items-center gap-3">
        <Mark side={48} />
        <CardText label="Glancewell" description={t('about.version', { version: about.version })} />
      </Card>
      <StatusStrip
        icon={ShieldCheck}
        label={t('about.privacy.label')}
        description={t('about.privacy.description')}
      />
      <StatusStrip
        icon={BellRing}
        mood="warning"
        label={t('setup:safety.call.label')}
        description={t('setup:safety.call.description')}
      />
      <LinkRow
        icon={FileWarning}
        label={t('errorLog.title')}
        description={t('errorLog.summary')}
        onSelect={() => router.navigate('/settings/error-log')}
      />
      {CREDITS.map(({ topic, sources }) => (
        <Card key={topic} className="flex-row">
          <CardText label={t(`about.credits.${topic}`)} description={sources.join(' · ')} />
        </Card>
      ))}
      <Card className="flex-row">
        <CardText
          label={t('about.translations.label')}
          description={t('about.translations.description')}
        />
      </Card>
    </SettingsPage>
  )
}
