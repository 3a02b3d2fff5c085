import { FitText } from '@/components/ui/fit-text'
import { Icon } from '@/components/ui/icon'
import { Tile, type TileProps } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { cn } from '@/lib/utils/cn'

/** `onDone` closes the panel, and so returns to the message. */
export type PanelEntryProps = { onDone(): void }

export function PanelKey(tile: TileProps) {
  const { short, tablet } = useLook()
  return (
    <Tile
      variant="function"
      {...tile}
      className={cn('grow items-center justify-center p-1', short ? 'basis-[15%]' : 'basis-[30%]')}>
      {tile.icon && <Icon shape={tile.icon} size={tablet ? 36 : 26} />}
      <FitText fill centred className="max-h-10 tablet:max-h-14">
        {tile.label}
      </FitText>
    </Tile>
  )
}
