import { type ReactNode, useState } from 'react'
import { splitForSpeech } from '@/lib/speech/segments'
import { Card } from './card'
import { FitText } from './fit-text'
import { PageControls } from './page-controls'
import { useLook } from './use-look'

const CHARACTERS_A_PAGE = 120

type LargeTypeProps = {
  text: string
  upsideDown?: boolean
  /** Between the words and the page controls. */
  children?: ReactNode
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
}

/** Words in pages, large enough to read across a room. */
export function LargeType({ text, upsideDown, children, footer }: LargeTypeProps) {
  const { tablet } = useLook()
  const [page, setPage] = useState(0)
  const pages = splitForSpeech(text, CHARACTERS_A_PAGE)
  return (
    <>
      <Card className="flex-1" style={{ transform: [{ rotate: upsideDown ? '180deg' : '0deg' }] }}>
        <FitText fill centred variant="display" size={tablet ? 200 : 120} leastSize={18}>
          {pages[page]}
        </FitText>
      </Card>
      {children}
      <PageControls page={page} pages={pages.length} onChange={setPage}>
        {footer}
      </PageControls>
    </>
  )
}
