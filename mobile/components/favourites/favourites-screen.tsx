import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSendToAssistant } from '@/components/assistant/use-send-to-assistant'
import { Screen } from '@/components/shell/screen'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Row } from '@/components/ui/row'
import type { Phrase } from '@/lib/favourites/phrase'
import { messageStore } from '@/lib/stores/message'
import { phraseStore } from '@/lib/stores/phrases'
import { speechStore } from '@/lib/stores/speech'
import { useActions, useSetting } from '@/lib/use-app'
import { PhraseList } from './phrase-list'
import { type PhraseAction, PhraseMenu, USUAL_ACTIONS } from './phrase-menu'
import { PhraseTile } from './phrase-tile'

export function FavouritesScreen() {
  const { t } = useTranslation(['favourites', 'common'])
  const { markUsed } = useActions(phraseStore)
  const { say } = useActions(speechStore)
  const { edit } = useActions(messageStore)
  const send = useSendToAssistant()
  const [usualAction, setUsualAction] = useSetting('favouriteAction')
  const [inMenu, setInMenu] = useState<{ phrase: Phrase; among: Phrase[] } | null>(null)
  const more = t('more')

  function apply({ id, text }: Phrase, action: PhraseAction) {
    if (action === 'speak') say(text)
    if (action === 'send') send(text)
    if (action === 'load') {
      edit({ type: 'words', text })
      router.navigate('/')
    }
    markUsed(id)
  }

  return (
    <Screen title={t('common:tabs.favourites')}>
      <PhraseList
        renderPhrase={(phrase, caption, among) => (
          <Row className="flex-1">
            <PhraseTile
              {...caption}
              text={phrase.text}
              onSelect={() => apply(phrase, usualAction)}
              onLongSelect={() => setInMenu({ phrase, among })}
            />
            <Button
              label={more}
              detail={caption.label}
              icon={Ellipsis}
              stacked
              onSelect={() => setInMenu({ phrase, among })}
              className="w-14 tablet:w-20"
            />
          </Row>
        )}
        footer={
          <Chips
            label={t('actions.label')}
            options={USUAL_ACTIONS.map((each) => ({ ...each, label: t(`actions.${each.value}`) }))}
            value={usualAction}
            onChange={setUsualAction}
            className="flex-[2.4]"
          />
        }
      />
      {inMenu && (
        <PhraseMenu
          {...inMenu}
          onAction={(action) => apply(inMenu.phrase, action)}
          onClose={() => setInMenu(null)}
        />
      )}
    </Screen>
  )
}
