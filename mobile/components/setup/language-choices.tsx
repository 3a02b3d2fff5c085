import { ChoiceRow } from '@/components/ui/choice-row'
import { Row } from '@/components/ui/row'
import { type Language, LANGUAGES } from '@/lib/profile'
import { profileStore } from '@/lib/stores/profile'
import { useActions, useSetting } from '@/lib/use-app'
import { inRows } from '@/lib/utils/paginate'

const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
}

export function LanguageChoices({ columns = 2 }: { columns?: number }) {
  const [current] = useSetting('language')
  const { update } = useActions(profileStore)
  return inRows([...LANGUAGES], columns).map((row) => (
    <Row key={row[0]} className="tablet:h-20">
      {row.map((language) => (
        <ChoiceRow
          key={language}
          label={OWN_NAMES[language]}
          chosen={language === current}
          onSelect={() => language !== current && update({ language })}
          fill
          className="gap-1"
        />
      ))}
    </Row>
  ))
}
