import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { FitText } from './fit-text'
import { Row } from './row'

type PageControlsProps = {
  page: number
  pages: number
  onChange(page: number): void
  /** Other buttons for the same row, each with `flex-1`. */
  children?: ReactNode
}

/** The pages form a ring, so that the last is one selection from the first. */
export function PageControls({ page, pages, onChange, children }: PageControlsProps) {
  const { t } = useTranslation()
  if (pages <= 1 && !children) return null
  const turn = (by: number) => ({
    repeats: true,
    className: 'flex-1',
    onSelect: () => onChange((page + by + pages) % pages),
  })

  return (
    <Row>
      {children}
      {pages > 1 && (
        <>
          <Button label={t('previous')} icon={ChevronLeft} {...turn(-1)} />
          <FitText variant="caption" centred lines={2} className="w-14 tablet:w-28">
            {t('pageOf', { page: page + 1, pages })}
          </FitText>
          <Button testID="next-page" label={t('next')} icon={ChevronRight} iconLast {...turn(1)} />
        </>
      )}
    </Row>
  )
}
