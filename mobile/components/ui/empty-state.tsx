import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from '@/lib/utils/cn'
import { Button, type ButtonProps } from './button'
import { type IconShape, IconTile } from './icon'
import { Text } from './text'
import { useLook } from './use-look'

type EmptyStateProps = {
  icon: IconShape
  title: string
  text: string
  action?: ButtonProps
  otherAction?: ButtonProps
}

const BUTTON = 'h-14 w-64 tablet:h-20 tablet:w-80'

export function EmptyState({ icon, title, text, action, otherAction }: EmptyStateProps) {
  const { short } = useLook()
  return (
    <View className="w-full max-w-lg flex-1 items-center justify-center gap-3 self-center px-6">
      {!short && <IconTile shape={icon} growth={1.6} />}
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {text}
      </Text>
      {action && (
        <View className={cn('mt-2 gap-gutter', short && 'flex-row')}>
          <Button variant="primary" className={BUTTON} {...action} />
          {otherAction && <Button className={BUTTON} {...otherAction} />}
        </View>
      )}
    </View>
  )
}

/** For a list that storage would not give. */
export function UnreadableState({ title, onRetry }: { title: string; onRetry(): void }) {
  const { t } = useTranslation()
  const action = { label: t('tryAgain'), onSelect: onRetry }
  return <EmptyState icon={TriangleAlert} title={title} text={t('storageFailed')} action={action} />
}
