import {
  Children,
  isValidElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react'
import { View } from 'react-native'
import { InReach, LayerContext } from '@/components/access/scan-group'
import { cn } from '@/lib/utils/cn'
import { paginate } from '@/lib/utils/paginate'
import { OnAnotherPageContext } from './dialog'
import { PageControls } from './page-controls'
import { useBox } from './use-box'
import { useLook } from './use-look'

type PagedStackProps = {
  /** Each child stays whole on one page, so keep it under 250 pt. A fragment is one child. */
  children: ReactNode
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
}

type Heights = Record<string, number>

/** A short column of cards of any height, cut into as many pages as the screen needs. */
export function PagedStack({ children, footer }: PagedStackProps) {
  const { gutter, target } = useLook()
  const [box, measured] = useBox()
  const [known, setKnown] = useState<Heights>({})
  const [wanted, setPage] = useState(0)

  const items = Children.toArray(children).filter(isValidElement)
  const heights = items.map(({ key }) => known[String(key)] ?? 0)
  const room = box?.height ?? Infinity
  const whole = paginate(heights, room, gutter)
  const pageOf = footer || whole.at(-1) ? paginate(heights, room - target - gutter, gutter) : whole
  const pages = (pageOf.at(-1) ?? 0) + 1
  const page = Math.min(wanted, pages - 1)

  return (
    <View {...measured} className="flex-1">
      <View className="flex-1">
        {items.map((item, index) => (
          <Item
            key={item.key}
            id={String(item.key)}
            shown={pageOf[index] === page}
            report={setKnown}>
            {item}
          </Item>
        ))}
      </View>
      <PageControls page={page} pages={pages} onChange={setPage}>
        {footer}
      </PageControls>
    </View>
  )
}

type ItemProps = {
  id: string
  shown: boolean
  report(update: (known: Heights) => Heights): void
  children: ReactNode
}

/** Items of other pages stay mounted out of sight, since their heights decide the pages. */
function Item({ id, shown, report, children }: ItemProps) {
  const { gutter } = useLook()
  const stackInReach = useContext(LayerContext) !== null
  const [box, measured] = useBox()
  const height = box?.height ?? 0
  useLayoutEffect(() => report((known) => ({ ...known, [id]: height })), [report, id, height])

  return (
    <View
      {...measured}
      aria-hidden={!shown}
      collapsable={false}
      className={cn(
        'gap-gutter',
        !shown && 'pointer-events-none invisible absolute inset-x-0 top-0'
      )}
      style={{ marginBottom: height && gutter }}>
      <OnAnotherPageContext value={stackInReach && !shown}>
        <InReach when={shown}>{children}</InReach>
      </OnAnotherPageContext>
    </View>
  )
}
