import CircleCheck from 'lucide-react-native/icons/circle-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { SettingsPage } from '@/components/settings/settings-page'
import { Card, CardText } from '@/components/ui/card'
import { StatusStrip } from '@/components/ui/status-strip'
import { useApp } from '@/lib/use-app'

export function ErrorLogScreen() {
  const { t } = useTranslation('settings')
  const { log, services } = useApp()
  const { version, device } = services.about
  const entries = useStore(log.entries)

  return (
    <SettingsPage title={t('errorLog.title')}>
      <StatusStrip
        icon={Smartphone}
        mood="plain"
        label={`${t('about.version', { version })} · ${device}`}
        description={t('errorLog.privacy')}
      />
      {entries.length === 0 && <StatusStrip icon={CircleCheck} label={t('errorLog.empty')} />}
      {entries.map(({ at, operation, code, count }) => (
        <Card key={`${operation} ${code}`} className="flex-row">
          <CardText
            label={`${operation}: ${code}`}
            description={t('errorLog.entry', { count, time: new Date(at) })}
          />
        </Card>
      ))}
    </SettingsPage>
  )
}
