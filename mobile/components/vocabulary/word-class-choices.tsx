import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import { WORD_CLASSES, type WordClass } from '@/lib/symbols/tile'

type WordClassChoicesProps = {
  value: WordClass
  onChange(value: WordClass): void
  children: ReactNode
}

export function WordClassChoices({ value, onChange, children }: WordClassChoicesProps) {
  const { t } = useTranslation('symbols')
  const colours = WORD_CLASS_COLOURS[useLook().theme]
  return (
    <Section label={t('tile.colour')}>
      <Row role="radiogroup" aria-label={t('tile.colour')} className="flex-wrap">
        {WORD_CLASSES.map((wordClass) => (
          <Button
            key={wordClass}
            role="radio"
            label={t(`classes.${wordClass}`)}
            chosen={wordClass === value}
            icon={wordClass === value ? Check : undefined}
            onSelect={() => onChange(wordClass)}
            className="grow basis-1/5"
            style={{ backgroundColor: colours[wordClass] }}
          />
        ))}
      </Row>
      {children}
    </Section>
  )
}
