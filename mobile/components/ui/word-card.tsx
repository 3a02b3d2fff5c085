import { Tile } from './tile'
import { TileText } from './tile-text'

export const WORD_CELL = { width: 165, height: 56 }

type WordCardProps = { word: string; detail?: string; onSelect(): void }

export function WordCard({ word, detail, onSelect }: WordCardProps) {
  return (
    <Tile label={word} detail={detail} onSelect={onSelect} className="flex-1 px-3 py-1.5">
      <TileText label={word} description={detail} />
    </Tile>
  )
}
