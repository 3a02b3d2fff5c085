import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry } from '@/components/keyboard/text-entry'
import { FieldError } from '@/components/keyboard/text-field'
import { Button } from '@/components/ui/button'
import { Section } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { GENERAL, listCategories } from '@/lib/favourites/phrase'
import { phraseStore } from '@/lib/stores/phrases'
import { useAppStore } from '@/lib/use-app'
import { CategoryChips } from './category-chips'

type CategoryFieldProps = {
  label: string
  value: string
  error?: string
  onChange(category: string): void
}

/** A few categories are offered from the start, since typing one costs many selections. */
export function CategoryField({ label, value, error, onChange }: CategoryFieldProps) {
  const { t } = useTranslation('favourites')
  const inUse = useAppStore(phraseStore, ({ phrases }) => listCategories(phrases))
  const [naming, setNaming] = useState(false)
  const [named, setNamed] = useState(GENERAL)
  const offered = Object.values(t('offeredCategories', { returnObjects: true }))
  const categories = [...new Set([GENERAL, named, ...inUse, ...offered])]

  return (
    <Section label={label}>
      <Row>
        <CategoryChips
          key={named}
          options={categories.map((each) => ({ value: each, label: each || t('general') }))}
          value={value}
          onChange={onChange}
          className="flex-1"
        />
        <Button
          label={t('newCategory')}
          shortLabel={t('newCategoryShort')}
          icon={Plus}
          onSelect={() => setNaming(true)}
          className="w-14 tablet:w-[84px]"
        />
      </Row>
      {error ? <FieldError text={error} /> : null}
      {naming && (
        <TextEntry
          title={t('newCategory')}
          value={named}
          onClose={(text) => {
            setNaming(false)
            setNamed(text.trim())
            if (text.trim() || value === named) onChange(text.trim())
          }}
        />
      )}
    </Section>
  )
}
