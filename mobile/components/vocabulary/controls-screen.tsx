import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/shell/screen'
import { BackButton } from '@/components/ui/back-button'
import { Button } from '@/components/ui/button'
import { Pager } from '@/components/ui/pager'
import { Text } from '@/components/ui/text'
import { type Control, controlsOnOffer, isSimple, shows, withControl } from '@/lib/controls'
import { profileStore } from '@/lib/stores/profile'
import { useAppStore } from '@/lib/use-app'

const NAMES = {
  message: 'common:message',
  suggestions: 'prediction:row.name',
  speak: 'speak:speak',
  start: 'grid.start',
  topics: 'grid.topics',
  next: 'common:next',
  delete: 'grid.delete',
  forms: 'controls.forms',
  find: 'find.key',
  clear: 'common:clear',
  undo: 'common:undo',
  save: 'common:save',
  send: 'common:send',
  keyboards: 'speak:rows.keyboards',
  more: 'speak:more',
  rest: 'common:rest',
  favourites: 'common:tabs.favourites',
  assistant: 'common:tabs.assistant',
  home: 'common:tabs.home',
} as const satisfies Record<Control, string>

const TABS: Control[] = ['favourites', 'assistant', 'home']
const NO_KEYS: Control[] = ['message', 'suggestions', 'keyboards']

export function ControlsScreen() {
  const { t } = useTranslation(['symbols', 'common', 'speak', 'prediction'])
  const { profile, update } = useAppStore(profileStore, (profiles) => profiles)

  function renderControl(control: Control) {
    const shown = shows(profile, control)
    const name = t(NAMES[control])
    const kind = TABS.includes(control) ? 'tab' : 'key'
    return (
      <Button
        role="switch"
        label={NO_KEYS.includes(control) ? name : t(`controls.${kind}`, { name })}
        icon={shown ? Eye : EyeOff}
        chosen={shown}
        disabled={control === 'send' && !shows(profile, 'assistant')}
        onSelect={() => update(withControl(profile, control, !shown))}
        className={shown ? 'flex-1' : 'flex-1 border-dashed bg-page'}
      />
    )
  }

  return (
    <Screen title={t('controls.title')}>
      <Text variant="caption" className="px-1">
        {t(isSimple(profile) ? 'controls.onSimple' : 'controls.onFull')}
      </Text>
      <Pager
        items={controlsOnOffer(profile)}
        keyOf={(control) => control}
        cell={{ width: 160, height: 52 }}
        renderItem={renderControl}
        footer={<BackButton />}
      />
    </Screen>
  )
}
