import EyeOff from 'lucide-react-native/icons/eye-off'
import Folder from 'lucide-react-native/icons/folder'
import { useTranslation } from 'react-i18next'
import { Tile as Surface, type TileProps as SurfaceProps } from '@/components/ui/tile'
import { useLook } from '@/components/ui/use-look'
import { WORD_CLASS_COLOURS } from '@/lib/symbols/colours'
import type { Area } from '@/lib/symbols/screens'
import type { Tile } from '@/lib/symbols/tile'
import { SymbolFace, type SymbolFaceProps } from './symbol-face'

type SymbolTileProps = Omit<SurfaceProps, 'label'> & { tile: Tile; cell: Area }

export function SymbolTile({ tile, ...rest }: SymbolTileProps) {
  const { t } = useTranslation('symbols')
  const backgroundColor = WORD_CLASS_COLOURS[useLook().theme][tile.wordClass]
  const state = tile.hidden
    ? { badge: EyeOff, detail: t('hidden'), className: 'border-dashed bg-page' }
    : { badge: tile.opensPageId ? Folder : undefined, style: { backgroundColor } }
  return (
    <PictureKey
      {...state}
      {...rest}
      label={tile.label}
      name={tile.label || tile.spokenText.trim() || t('unnamed')}
      picture={tile.picture}
    />
  )
}

type PictureKeyProps = SurfaceProps & SymbolFaceProps & { name?: string }

export function PictureKey({ label, name, picture, cell, badge, style, ...rest }: PictureKeyProps) {
  return (
    <Surface
      {...rest}
      label={name ?? label}
      picture={picture}
      style={[cell, { minHeight: 0 }, style]}>
      <SymbolFace {...{ label, picture, cell, badge }} />
    </Surface>
  )
}
