import {
  Children,
  isValidElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react'
import { View } from 'react-native'
import { InReach, LayerContext, ScanGroupContext } from '@/components/access/scan-group'
import { cn } from '@/lib/utils/cn'
import { inTwoColumns, paginate, type Place } from '@/lib/utils/paginate'
import { OnAnotherPageContext } from './dialog'
import { PageControls } from './page-controls'
import { useBox } from './use-box'
import { useLook } from './use-look'

type PagedStackProps = {
  /** Each child stays whole on one page, so keep it under 250 pt. A fragment is one child. */
  children: ReactNode
  twoColumns?: boolean
  /** Stays under the cards on every page. */
  pinned?: { height: number; content: ReactNode }
  /** Other buttons for the row of page controls, each with `flex-1`. */
  footer?: ReactNode
}

type Heights = Record<string, number>

/** A short run of cards of any height, cut into as many pages as the screen needs. */
export function PagedStack({ children, twoColumns, pinned, footer }: PagedStackProps) {
  const { gutter, target } = useLook()
  const [box, measured] = useBox()
  const [known, setKnown] = useState<Heights>({})
  const [wanted, setPage] = useState(0)

  const items = Children.toArray(children).filter(isValidElement)
  const heights = items.map(({ key }) => known[String(key)] ?? 0)
  const placesIn = (room: number): Place[] =>
    twoColumns
      ? inTwoColumns(heights, room, gutter)
      : paginate(heights, room, gutter).map((page) => ({ page }))
  const room = (box?.height ?? Infinity) - (pinned ? pinned.height + gutter : 0)
  const whole = placesIn(room)
  const places = footer || whole.at(-1)?.page ? placesIn(room - target - gutter) : whole
  const pages = (places.at(-1)?.page ?? 0) + 1
  const page = Math.min(wanted, pages - 1)

  return (
    <View {...measured} className="flex-1">
      <View className="flex-1">
        {items.map((item, index) => (
          <Item
            key={item.key}
            id={String(item.key)}
            {...places[index]}
            shown={places[index].page === page}
            report={setKnown}>
            {item}
          </Item>
        ))}
      </View>
      {pinned && (
        <View style={{ height: pinned.height, marginBottom: gutter }}>{pinned.content}</View>
      )}
      <PageControls page={page} pages={pages} onChange={setPage}>
        {footer}
      </PageControls>
    </View>
  )
}

type ItemProps = Place & {
  id: string
  shown: boolean
  report(update: (known: Heights) => Heights): void
  children: ReactNode
}

/** Items of other pages stay mounted out of sight, since their heights decide the pages. */
function Item({ id, column, top, shown, report, children }: ItemProps) {
  const { gutter } = useLook()
  const stackInReach = useContext(LayerContext) !== null
  const group = useColumnGroup(column)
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
        !shown && 'pointer-events-none invisible absolute top-0 w-full',
        column === 0 && 'absolute left-0 w-1/2 pr-1.5',
        column === 1 && 'absolute right-0 w-1/2 pl-1.5'
      )}
      style={column === undefined ? { marginBottom: height && gutter } : { top }}>
      <OnAnotherPageContext value={stackInReach && !shown}>
        <ScanGroupContext value={group}>
          <InReach when={shown}>{children}</InReach>
        </ScanGroupContext>
      </OnAnotherPageContext>
    </View>
  )
}

/** A scan goes down the left column, then down the right, and then on to whatever lies under both. */
function useColumnGroup(column: Place['column']) {
  const outer = useContext(ScanGroupContext)
  return useMemo(
    () =>
      column === undefined
        ? outer
        : { id: `${outer.id} ${column}`, order: outer.order - (column === 0 ? 0.2 : 0.1) },
    [outer, column]
  )
}
