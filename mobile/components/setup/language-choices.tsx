import { ChoiceRow } from '@/components/ui/choice-row'
import { Column } from '@/components/ui/row'
import { type Language, LANGUAGES } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useSetting } from '@/lib/use-app'

const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
}

export function LanguageChoices() {
  const [current] = useSetting('language')
  const { update } = useActions(profileStore)
  return (
    <Column>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          label={OWN_NAMES[language]}
          chosen={language === current}
          onSelect={() => language !== current && update({ language })}
        />
      ))}
    </Column>
  )
}
