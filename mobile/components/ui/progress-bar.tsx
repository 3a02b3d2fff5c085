import { View } from 'react-native'

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-4 overflow-hidden rounded-full border border-edge bg-card">
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}
