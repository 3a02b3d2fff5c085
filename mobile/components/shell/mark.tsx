import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { markSvg } from '@/lib/mark'

export function Mark({ side }: { side: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={markSvg()} width={side} height={side} />
    </View>
  )
}
