import { View } from 'react-native'
import { Button, type ButtonProps } from './button'
import { type IconShape, IconTile } from './icon'
import { Text } from './text'
import { useLook } from './use-look'

type EmptyStateProps = { icon: IconShape; title: string; text: string; action?: ButtonProps }

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const { short } = useLook()
  return (
    <View className="w-full max-w-lg flex-1 items-center justify-center gap-3 self-center px-6">
      {!short && (
        <IconTile
          shape={icon}
          size={32}
          className="h-16 w-16 rounded-2xl tablet:h-20 tablet:w-20"
        />
      )}
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {text}
      </Text>
      {action && (
        <Button variant="primary" className="mt-2 h-14 w-64 tablet:h-20 tablet:w-80" {...action} />
      )}
    </View>
  )
}
