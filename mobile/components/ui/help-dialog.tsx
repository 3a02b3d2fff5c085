import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { Dialog } from './dialog'

/** For steps to be followed outside the app, which a notice would not show for long enough. */
export function HelpDialog(props: { title: string; text: string; onClose(): void }) {
  const { t } = useTranslation()
  return (
    <Dialog
      {...props}
      actions={
        <Button label={t('close')} icon={X} onSelect={() => props.onClose()} className="flex-1" />
      }
    />
  )
}
