import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { symbolKeyboardStore } from '@/lib/stores/symbol-keyboard'
import { useAppStore } from '@/lib/use-app'
import { openInEditor } from './routes'

/** Opens the editor at the tiles that Speak has on view. */
export function EditOpenPage() {
  const { t } = useTranslation('symbols')
  const view = useAppStore(symbolKeyboardStore, (keyboard) => keyboard.view)
  if (!view) return null
  return (
    <Button
      label={t('pages.editOpen', { name: view.page.name })}
      icon={Pencil}
      variant="primary"
      onSelect={() => openInEditor('page', view.page, view.rows.flat().find(Boolean)?.position)}
      className="flex-1"
    />
  )
}
