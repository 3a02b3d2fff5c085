import { centreOf, type Rect } from '@/lib/access/geometry'
import type { Size } from '@/lib/access/scene'
import type { Profile } from '@/lib/profile'
import { screenShape } from '@/lib/theme'
import { clamp } from '@/lib/utils/numbers'
import { length, type Point, RADIANS, subtract } from '@/lib/utils/point'

export type ZoneCount = Profile['eyeZones']

/** Every iPhone and iPad with a depth camera is within a few per cent of these. */
const POINTS_A_CM = { phone: 60, tablet: 52 }
/** Where a hand's width past the edge lies, from the screen's middle. */
const AIM_CM = { phone: 14, tablet: 20 }
/** The screens are made for no less than this. With less room they are drawn smaller. */
const LEAST_LAYOUT = {
  upright: { width: 360, height: 640 },
  short: { width: 780, height: 390 },
  tablet: { width: 800, height: 800 },
}

export function pointsACm({ width, height }: Size) {
  return POINTS_A_CM[screenShape(width, height).tablet ? 'tablet' : 'phone']
}

/**
 * The way to look for each zone, with up positive, in reading order. They share the circle evenly,
 * which puts them as far apart as they can be.
 */
export function directionsOf(count: number, size: Size): Point[] {
  return seatsOf(count, size).map(({ band, place }) => {
    const angle = ((place + 0.5) * 2 * Math.PI) / count
    const [along, out] = [-Math.cos(angle), Math.sin(angle) * (band ? 1 : -1)]
    return isUpright(size) ? { x: along, y: -out } : { x: out, y: -along }
  })
}

/**
 * Divides an area. The zones' cards line its two short sides, so that the screen between them, on
 * the `stage`, keeps nearly its own size.
 */
export function zoneLayout(area: Size, count: number) {
  const { tablet, short, gutter } = screenShape(area.width, area.height)
  const upright = isUpright(area)
  const [across, along] = upright ? [area.width, area.height] : [area.height, area.width]
  const depth = Math.round(upright ? clamp(along * 0.16, 96, 200) : clamp(along * 0.19, 128, 250))
  const pitch = (across - gutter) / (count / 2)
  const turned = (x: number, y: number, width: number, height: number): Rect =>
    upright ? { x, y, width, height } : { x: y, y: x, width: height, height: width }

  const rects = seatsOf(count, area).map(({ band, place }) =>
    turned(gutter + place * pitch, band ? along - gutter - depth : gutter, pitch - gutter, depth)
  )
  const bandEnd = depth + 2 * gutter
  const middle = turned(gutter, bandEnd, across - 2 * gutter, along - 2 * bandEnd)
  const hintHeight = tablet ? 34 : 22
  const stage = { ...middle, height: middle.height - hintHeight }
  const least = LEAST_LAYOUT[tablet ? 'tablet' : short ? 'short' : 'upright']
  const reach = AIM_CM[tablet ? 'tablet' : 'phone'] * pointsACm(area)

  return {
    cards: directionsOf(count, area).map(({ x, y }, zone) => {
      const aim = { x: area.width / 2 + x * reach, y: area.height / 2 - y * reach }
      return cardOf(rects[zone], aim, tablet ? 44 : 26)
    }),
    stage,
    stageScale: Math.min(1, stage.width / least.width, stage.height / least.height),
    hint: { ...middle, y: middle.y + stage.height, height: hintHeight },
  }
}

export type ZoneLayout = ReturnType<typeof zoneLayout>

/** Everything that changes with each letter is near the middle, as far as can be from any zone. */
export function writingLayout({ width, height }: Size, words: number, gap: number) {
  const band = (from: number, to: number) => ({
    x: 0,
    y: from * height,
    width,
    height: (to - from) * height - gap,
  })
  const pitch = (width + gap) / words
  return {
    message: band(0, 0.42),
    letters: band(0.42, 0.55),
    words: Array.from({ length: words }, (_, place) => ({
      ...band(0.55, 0.8),
      x: place * pitch,
      width: pitch - gap,
    })),
    help: band(0.8, 1),
  }
}

/**
 * `arrow` points from the card to where the eyes should go, in degrees clockwise from the right. It
 * is drawn in the `badge`, on that side of the card, and the `face` has the rest.
 */
function cardOf(rect: Rect, aim: Point, side: number) {
  const way = subtract(aim, centreOf(rect))
  const inset = side / 4
  const [width, height] = [rect.width - 2 * inset - 2, rect.height - 2 * inset - 2]
  const [x, y] = [way.x, way.y].map((part) =>
    Math.abs(part) > 0.3 * length(way) ? Math.sign(part) : 0
  )
  // A narrow card cannot spare its width.
  const row = y || (width < 1.2 * height ? -1 : 0)
  return {
    rect,
    arrow: Math.atan2(way.y, way.x) / RADIANS,
    badge: {
      x: inset + ((x + 1) * (width - side)) / 2,
      y: inset + ((row + 1) * (height - side)) / 2,
      width: side,
      height: side,
    },
    face: row
      ? { x: inset, y: inset + (row < 0 ? side : 0), width, height: height - side }
      : { x: inset + (x < 0 ? side : 0), y: inset, width: width - side, height },
  }
}

const isUpright = ({ width, height }: Size) => height >= width

function seatsOf(count: number, size: Size) {
  return Array.from({ length: count }, (_, zone) =>
    isUpright(size)
      ? { band: Math.floor((2 * zone) / count), place: zone % (count / 2) }
      : { band: zone % 2, place: Math.floor(zone / 2) }
  )
}
