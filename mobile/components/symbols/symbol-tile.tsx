import EyeOff from 'lucide-react-native/icons/eye-off'
import Folder from 'lucide-react-native/icons/folder'
import Pointer from 'lucide-react-native/icons/pointer'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Tile as Surface, type TileProps as SurfaceProps } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import type { Area } from '@/lib/symbols/screens'
import type { Tile } from '@/lib/symbols/tile'
import { useApp } from '@/lib/use-app'
import { SymbolFace, type SymbolFaceProps } from './symbol-face'

/** `pointedAt`: it is the next step on the way to a word. */
type Guided = { pointedAt?: boolean }

type SymbolTileProps = Omit<SurfaceProps, 'label'> & Guided & { tile: Tile; cell: Area }

export function SymbolTile({ tile, ...rest }: SymbolTileProps) {
  const { i18n } = useApp()
  const backgroundColor = WORD_CLASS_COLOURS[useLook().theme][tile.wordClass]
  const state = tile.hidden
    ? { badge: EyeOff, detail: i18n.t('symbols:hidden'), className: 'border-dashed bg-page' }
    : { badge: tile.opensPageId ? Folder : undefined, style: { backgroundColor } }
  return (
    <PictureKey
      {...state}
      {...rest}
      label={tile.label}
      name={tile.label || tile.spokenText.trim() || i18n.t('symbols:unnamed')}
      picture={tile.picture}
    />
  )
}

type PictureKeyProps = SurfaceProps & SymbolFaceProps & Guided & { name?: string }

export function PictureKey(props: PictureKeyProps) {
  const { label, name, picture, cell, badge, pointedAt, style, ...rest } = props
  const { i18n } = useApp()
  return (
    <Surface
      {...rest}
      {...(pointedAt && { chosen: true, detail: i18n.t('symbols:find.here') })}
      label={name ?? label}
      picture={picture}
      style={[cell, { minHeight: 0 }, style]}>
      <SymbolFace {...{ label, picture, cell, badge }} />
      {pointedAt && <Pointing side={Math.max(20, Math.min(cell.width, cell.height) / 3.5)} />}
    </Surface>
  )
}

/** Inside the tile and with a hand, so that it is not taken for the scan's highlight or the pointer's. */
function Pointing({ side }: { side: number }) {
  return (
    <View className="pointer-events-none absolute -inset-px rounded-xl border-4 border-accent">
      <View
        className="items-center justify-center rounded-br-xl bg-accent"
        style={{ width: side, height: side }}>
        <Icon shape={Pointer} size={side * 0.7} tone="on-accent" />
      </View>
    </View>
  )
}
