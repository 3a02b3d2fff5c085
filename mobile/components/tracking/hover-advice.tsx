import Mouse from 'lucide-react-native/icons/mouse'
import { useTranslation } from 'react-i18next'
import { StatusStrip } from '@/components/ui/status-strip'

export function HoverAdvice() {
  const { t } = useTranslation('access')
  return <StatusStrip icon={Mouse} mood="plain" {...t('hover', { returnObjects: true })} />
}
