import { person, pointingHand } from './figures'
import {
  arrow,
  band,
  bentArrow,
  BLACK,
  BLUE,
  box,
  BROWN,
  circle,
  dashed,
  dot,
  type Drawings,
  LIME,
  line,
  ORANGE,
  PINK,
  place,
  RED,
  shape,
  stroke,
  WHITE,
  YELLOW,
} from './pen'
import { ball, block } from './props'

const tub = (x: number) => band(`M${x - 17} 38V64H${x + 17}V38`, BROWN, 3)
const table = (y: number) => band(`M14 ${y}V66M58 ${y}V66`, BROWN, 3) + box(6, y - 4, 60, 7, BROWN)
const glass = shape('M18 10H54L49 64H23Z', WHITE)
const SIX_PLACES = [
  [20, 28],
  [36, 20],
  [52, 28],
  [20, 45],
  [36, 53],
  [52, 45],
]

export const positions: Drawings = {
  in: [tub(36), ball(36, 50), arrow(36, 6, 36, 34, LIME, 1.2)],
  out: [tub(24), ball(60, 22), bentArrow('M22 52Q18 22 37 21', 37, 21, 0, LIME)],
  on: [table(42), ball(36, 25, 13)],
  under: [table(24), ball(36, 53, 13)],
  'next-to': [box(6, 24, 32, 34, BROWN), ball(54, 45, 13), line('M3 58H69')],
  up: [arrow(36, 66, 36, 6, BLUE, 3)],
  down: [arrow(36, 6, 36, 66, ORANGE, 3)],
  here: [
    shape('M8 56A28 10 0 0 1 64 56A28 10 0 0 1 8 56Z', LIME),
    stroke('M27 52L45 61M45 52L27 61', BLACK, 3),
    arrow(36, 6, 36, 46, RED, 1.7),
  ],
  there: [
    pointingHand(8, 62, { turn: 55, size: 1.1 }),
    dashed(line('M32 40L52 30')),
    line('M56 29V5'),
    shape('M56 5L69 11L56 17Z', RED),
  ],
  that: [
    pointingHand(3, 40, { turn: 90, size: 1.15 }),
    circle(56, 12, 7, WHITE),
    ball(56, 36, 12),
    circle(56, 60, 7, WHITE),
  ],
  to: [arrow(4, 36, 38, 36, LIME, 1.4), circle(55, 36, 14, WHITE), ball(55, 36, 6)],
}

export const joiners: Drawings = {
  and: [shape('M29 10H43V29H62V43H43V62H29V43H10V29H29Z', BLUE)],
  with: [box(4, 18, 64, 36, WHITE, 18), ball(26, 36), block(45, 36)],
  for: [
    box(4, 44, 22, 20, PINK),
    line('M15 44V64M15 44L9 38M15 44L21 38'),
    person(53, 34, { size: 1.1, shirt: ORANGE }),
    bentArrow('M13 28Q16 10 33 14', 33, 14, 15, LIME),
  ],
  a: [circle(14, 44, 9, WHITE), ball(36, 30), circle(58, 44, 9, WHITE)],
  the: [shape('M29 5H43L62 64H10Z', YELLOW), ball(36, 48, 12)],
  because: [
    box(52, 26, 11, 36, LIME),
    place(30, 62, { turn: 20 }, box(-5, -37, 11, 36, BLUE)),
    place(8, 60, { turn: 40 }, box(-5, -38, 11, 36, RED)),
    line('M3 63H69'),
    arrow(14, 13, 48, 13, WHITE),
  ],
  but: [
    box(50, 10, 14, 52, RED),
    line('M50 23H64M50 36H64M50 49H64'),
    bentArrow('M7 50H30C46 50 46 24 30 24H20', 20, 24, 180, LIME),
  ],
  or: [
    ball(14, 15),
    block(57, 15),
    bentArrow('M36 66V56L23 38', 23, 38, -125, LIME),
    bentArrow('M36 66V56L49 38', 49, 38, -55, LIME),
    stroke('M36 56L27 43.5', LIME, 4),
  ],
  not: [box(20, 20, 32, 32, BLUE), band('M10 62L62 10', RED, 7)],
  again: [bentArrow('M58 44A23 23 0 1 1 50 19', 50, 19, 42, BLUE), ball(36, 37, 8)],
}

export const amounts: Drawings = {
  more: [
    block(14, 58),
    block(56, 58),
    block(56, 40),
    block(56, 22),
    bentArrow('M13 41Q14 22 32 20', 32, 20, -5, LIME),
  ],
  all: [circle(36, 36, 31, WHITE), ...SIX_PLACES.map(([x, y]) => ball(x, y, 7)), ball(36, 36.5, 7)],
  some: SIX_PLACES.map(([x, y], index) => circle(x, y, 8, index < 3 ? RED : WHITE)),
  none: [dashed(circle(36, 26, 13)), shape('M6 46H66Q60 62 46 62H26Q12 62 6 46Z', WHITE)],
  same: [
    box(3, 25, 22, 22, BLUE),
    box(47, 25, 22, 22, BLUE),
    stroke('M31 32H41M31 40H41', BLACK, 3),
  ],
  different: [block(20, 20), block(50, 20), block(20, 50), shape('M51 35L68 64H34Z', RED)],
  big: [ball(44, 41, 25), circle(9, 60, 6, WHITE), arrow(5, 5, 22, 22, LIME)],
  small: [circle(45, 42, 24, WHITE), ball(11, 60, 6), arrow(11, 26, 11, 50, LIME)],
  full: [glass, shape('M18.5 15H53.5L49 64H23Z', BLUE)],
  empty: [glass, line('M26 18L28 40')],
}

const calendar = (...page: string[]) => [
  box(7, 11, 58, 54, WHITE),
  box(7, 11, 58, 12, RED),
  stroke('M21 6V15M51 6V15', BLACK, 3),
  ...page,
]
const dial = circle(36, 42, 20, WHITE)

export const times: Drawings = {
  now: [
    circle(36, 47, 21, WHITE),
    stroke('M36 47V32', BLACK, 3),
    dot(36, 47, 3),
    arrow(36, 3, 36, 23, RED, 1.2),
  ],
  later: [dial, line('M36 28V42L47 48'), bentArrow('M30 12Q54 9 62 30', 62, 30, 70, LIME)],
  before: [dial, line('M36 28V42L25 48'), bentArrow('M42 12Q18 9 10 30', 10, 30, 110, ORANGE)],
  today: calendar(
    circle(36, 44, 8, YELLOW),
    line('M36 28V31M36 57V60M20 44H23M49 44H52M25 33L27 35M45 53L47 55M47 33L45 35M27 53L25 55')
  ),
  tomorrow: calendar(arrow(17, 44, 56, 44, LIME, 1.7)),
  yesterday: calendar(arrow(55, 44, 16, 44, ORANGE, 1.7)),
  weekend: calendar(
    box(46, 23, 19, 42, YELLOW, 0),
    ...[33, 44, 55].flatMap((y) => [13, 20, 27, 34, 41, 52, 59].map((x) => dot(x, y, 1.8)))
  ),
}
