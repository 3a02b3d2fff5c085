import type { Device } from '@glancewell/core/contract/home'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tile } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { homeChoiceStore } from '@/lib/stores/home-choices'
import { useActions, useSetting } from '@/lib/use-app'

export function FavouriteKey({ device, disabled }: { device: Device; disabled?: boolean }) {
  const { t } = useTranslation('home')
  const { colours, tablet } = useLook()
  const { setFavourite } = useActions(homeChoiceStore)
  const [starred] = useSetting('starredDevices')
  const chosen = starred.includes(device.endpointId)
  return (
    <Tile
      role="switch"
      label={t('favourite', { name: device.name })}
      variant="function"
      chosen={chosen}
      disabled={disabled}
      onSelect={() => setFavourite(device.endpointId, !chosen)}
      className="min-w-target items-center justify-center tablet:w-20">
      <View aria-hidden>
        <Star
          size={tablet ? 28 : 22}
          color={chosen ? colours.accent : colours.ink}
          fill={chosen ? colours.accent : 'none'}
        />
      </View>
    </Tile>
  )
}
