import { isCollectionTopic } from '@glancewell/core/collection'
import { QUICK_PROMPTS, QUICK_TOPICS, type QuickTopic } from '@glancewell/core/contract/assistant'
import BookOpen from 'lucide-react-native/icons/book-open'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Drama from 'lucide-react-native/icons/drama'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Newspaper from 'lucide-react-native/icons/newspaper'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { assistantStore } from '@/lib/stores/assistant'
import { useActions, useOnline, useSetting } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'

const ICONS = {
  news: Newspaper,
  weather: CloudSun,
  story: BookOpen,
  fact: GraduationCap,
  joke: Drama,
}

export function QuickTiles({ className }: { className: string }) {
  const { t } = useTranslation('assistant')
  const online = useOnline()
  const { short, tablet } = useLook()
  const [language] = useSetting('language')
  const { ask } = useActions(assistantStore)
  const [offered, setOffered] = useState<QuickTopic>()
  const askAbout = (topic: QuickTopic) => ask(QUICK_PROMPTS[language][topic])
  const tiles = QUICK_TOPICS.map((topic) => ({ topic, ready: online || isCollectionTopic(topic) }))

  return (
    <Row className={cn(short && 'flex-wrap content-stretch', className)}>
      {tiles.map(({ topic, ready }) => (
        <Tile
          key={topic}
          label={t(`topic.${topic}`)}
          icon={ICONS[topic]}
          sends
          detail={ready ? undefined : t('offline')}
          variant={ready ? 'tinted' : 'function'}
          onSelect={() => (ready ? askAbout(topic) : setOffered(topic))}
          className={cn(
            'items-center justify-center tablet:gap-1',
            short ? 'grow basis-[30%]' : 'flex-1 gap-0.5',
            !ready && 'border-dashed'
          )}>
          <Icon shape={ICONS[topic]} size={tablet ? 36 : 26} tone={ready ? 'accent' : 'muted'} />
          <FitText centred tone={ready ? 'ink' : 'muted'}>
            {t(`topic.${topic}`)}
          </FitText>
          {!ready && (
            <FitText centred variant="caption">
              {t('offline')}
            </FitText>
          )}
        </Tile>
      ))}
      {offered && (
        <ConfirmDialog
          title={t('queue.title')}
          text={t('queue.text')}
          confirmLabel={t('queue.confirm')}
          onConfirm={() => askAbout(offered)}
          onClose={() => setOffered(undefined)}
        />
      )}
    </Row>
  )
}
