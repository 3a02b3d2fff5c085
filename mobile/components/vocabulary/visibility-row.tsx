import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FitText } from '@/components/ui/fit-text'
import { Row } from '@/components/ui/row'
import { tileVisibilityStore } from '@/lib/stores/tile-visibility'
import type { Page } from '@/lib/symbols/tile'
import { useActions } from '@/lib/use-app'

type VisibilityRowProps = { page: Page; on: boolean; onChange(on: boolean): void }

/** While it is on, selecting a tile hides or shows it. */
export function VisibilityRow({ page, on, onChange }: VisibilityRowProps) {
  const { t } = useTranslation('symbols')
  const { showAll, hideAll } = useActions(tileVisibilityStore)
  return (
    <Row>
      <Row className="flex-[2]">
        {on ? (
          <>
            <Button
              label={t('pages.hideAll')}
              icon={EyeOff}
              risky
              onSelect={() => hideAll(page)}
              className="flex-1"
            />
            <Button
              label={t('pages.showAll')}
              icon={Eye}
              onSelect={() => showAll(page)}
              className="flex-1"
            />
          </>
        ) : (
          <FitText fill variant="caption" className="mx-1">
            {t('pages.hint')}
          </FitText>
        )}
      </Row>
      <Button
        role="switch"
        label={t('pages.hideOrShow')}
        detail={t('pages.hideOrShowHelp')}
        chosen={on}
        onSelect={() => onChange(!on)}
        className="flex-1"
      />
    </Row>
  )
}
