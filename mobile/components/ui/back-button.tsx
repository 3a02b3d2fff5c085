import { router } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useTranslation } from 'react-i18next'
import { Button } from './button'

export function BackButton({ onSelect = goBack }: { onSelect?(): void }) {
  const { t } = useTranslation()
  return (
    <Button label={t('back')} icon={ArrowLeft} onSelect={() => onSelect()} className="flex-1" />
  )
}

function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
