import { FitText } from './fit-text'
import { Tile } from './tile'

export const WORD_CELL = { width: 165, height: 56 }

type WordCardProps = { word: string; detail?: string; onSelect(): void }

export function WordCard({ word, detail, onSelect }: WordCardProps) {
  return (
    <Tile label={word} detail={detail} onSelect={onSelect} className="flex-1 px-3 py-1.5">
      <FitText variant="heading" fill>
        {word}
      </FitText>
      {detail && (
        <FitText variant="caption" fill>
          {detail}
        </FitText>
      )}
    </Tile>
  )
}
