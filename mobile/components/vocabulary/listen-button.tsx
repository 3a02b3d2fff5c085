import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { speechStore } from '@/lib/stores/speech'
import { useActions } from '@/lib/use-app'

export function ListenButton({ text }: { text: string }) {
  const { t } = useTranslation('symbols')
  const { announce } = useActions(speechStore)
  return (
    <Button
      label={t('listen')}
      icon={Volume2}
      stacked
      disabled={text === ''}
      onSelect={() => announce(text)}
      className="w-20 tablet:w-32"
    />
  )
}
