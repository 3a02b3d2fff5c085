import Pencil from 'lucide-react-native/icons/pencil'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { View } from 'react-native'
import { CARD_PADDING } from '@/components/ui/card'
import { Icon, type IconShape } from '@/components/ui/icon'
import { Text, useTextSize } from '@/components/ui/text'
import { Tile } from '@/components/ui/tile'
import { cn } from '@/lib/utils/cn'
import { LINE_HEIGHT } from '@/lib/utils/text-fit'
import { TextEntry, type TextKind } from './text-entry'

type TextFieldProps = {
  label: string
  value: string
  onChange(value: string): void
  placeholder?: string
  error?: string
  icon?: IconShape
  kind?: TextKind
  deviceKeysFirst?: boolean
  className?: string
}

/** Shows a value, and opens our own keyboard to change it. */
export function TextField({
  label,
  value,
  onChange,
  placeholder,
  error,
  icon = Pencil,
  kind,
  deviceKeysFirst,
  className,
}: TextFieldProps) {
  const [editing, setEditing] = useState(false)
  const twoLines = (useTextSize('caption') + useTextSize('label')) * LINE_HEIGHT
  const shown = value || placeholder
  return (
    <View className={cn('gap-1', className)}>
      <Tile
        label={label}
        detail={value}
        onSelect={() => setEditing(true)}
        className={cn('flex-row items-center gap-3', CARD_PADDING, error && 'border-alert')}>
        <View className="flex-1 justify-center" style={{ minHeight: twoLines }}>
          <Text variant={shown ? 'caption' : 'body'} tone="muted">
            {label}
          </Text>
          {shown ? (
            <Text
              variant={value ? 'label' : 'body'}
              tone={value ? 'ink' : 'muted'}
              numberOfLines={2}>
              {shown}
            </Text>
          ) : null}
        </View>
        <Icon shape={icon} tone="muted" />
      </Tile>
      {error ? <FieldError text={error} /> : null}
      {editing && (
        <TextEntry
          title={label}
          value={value}
          kind={kind}
          deviceKeysFirst={deviceKeysFirst}
          onClose={(text) => {
            setEditing(false)
            onChange(text)
          }}
        />
      )}
    </View>
  )
}

export function FieldError({ text }: { text: string }) {
  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon shape={TriangleAlert} tone="alert" size={16} />
      <Text variant="caption" tone="alert" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
