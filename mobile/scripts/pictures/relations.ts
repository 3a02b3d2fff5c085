import { figure, head, person, pointingHand, standing } from './figures'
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
  GREEN,
  GREY,
  LIME,
  line,
  ORANGE,
  place,
  PURPLE,
  RED,
  shape,
  SKY,
  SLATE,
  stroke,
  tick,
  WHITE,
} from './pen'
import { ball, block, clock, cross, ground, speech, star } from './props'

const crate = (x: number, y: number, side = 28) =>
  box(x - side / 2, y - side / 2, side, side, BROWN)
const stairs = shape('M6 66V54H20V42H34V30H48V18H66V66Z', GREY)
const compass = (turn: number) => [
  circle(36, 40, 27, WHITE),
  place(36, 40, { turn }, shape('M-8 0L0 22L8 0Z', WHITE), shape('M-8 0L0 -24L8 0Z', RED)),
  line('M32 10V2L40 10V2'),
]

export const places: Drawings = {
  this: [ball(36, 54, 14), pointingHand(31, 4, { turn: 180, size: 1.25 })],
  these: [ball(14, 56), ball(36, 56), ball(58, 56), pointingHand(31, 6, { turn: 180, size: 1.25 })],
  those: [
    pointingHand(7, 64, { turn: 55, size: 1.1 }),
    dashed(line('M31 43L43 32')),
    ball(46, 14, 6),
    ball(62, 14, 6),
    ball(56, 28, 6),
  ],
  at: [
    shape('M36 62C6 30 20 6 36 6C52 6 66 30 36 62Z', RED),
    circle(36, 24, 7, WHITE),
    line('M16 65H56'),
  ],
  from: [circle(17, 36, 14, WHITE), dot(17, 36, 4), arrow(22, 36, 69, 36, ORANGE, 1.4)],
  over: [crate(36, 54, 24), bentArrow('M9 60C8 6 60 6 62 48', 62, 48, 88, LIME)],
  back: [bentArrow('M24 56H42C68 56 68 20 42 20H18', 18, 20, 180, ORANGE), ball(12, 56, 7)],
  away: [crate(13, 56, 20), arrow(26, 46, 50, 24, LIME), ball(60, 14, 8)],
  around: [crate(36, 37, 20), bentArrow('M58 50A26 26 0 1 1 54 18', 54, 18, 48, LIME)],
  through: [
    box(22, 14, 26, 44, BROWN),
    box(22, 27, 26, 18, WHITE, 0),
    arrow(3, 36, 69, 36, LIME, 1.3),
  ],
  between: [box(3, 18, 18, 40, BROWN), box(51, 18, 18, 40, BROWN), ball(36, 46, 12)],
  behind: [ball(48, 26, 15), crate(30, 44, 38)],
  'in-front': [crate(42, 30, 38), ball(28, 48, 17)],
  inside: [crate(36, 36, 56), box(15, 15, 42, 42, WHITE), ball(36, 43, 13)],
  near: [crate(20, 50), ball(50, 54), line('M22 26H50M22 21V31M50 21V31')],
  far: [crate(11, 54, 16), ball(65, 57, 5), line('M8 32H66M8 27V37M66 27V37')],
  above: [crate(36, 54), ball(36, 15, 11)],
  below: [crate(36, 18), ball(36, 57, 11)],
  across: [
    box(22, 3, 28, 66, GREY, 0),
    stroke('M36 7V16M36 22V26M36 46V50M36 56V65', WHITE, 3),
    arrow(4, 36, 69, 36, LIME, 1.3),
  ],
  against: [box(48, 6, 16, 61, BROWN), band('M18 63L43 20', RED, 6), ground],
  upstairs: [stairs, arrow(7, 38, 37, 8, BLUE, 1.2)],
  downstairs: [stairs, arrow(37, 8, 6, 39, ORANGE, 1.2)],
  without: [box(3, 18, 66, 36, WHITE, 18), ball(21, 36), block(50, 36, WHITE), cross(50, 36, 10)],
  north: compass(0),
  east: compass(90),
  south: compass(180),
  west: compass(270),
}

/** A calendar of nine days, with those marked on which something happens. */
const days = (...marked: number[]) => [
  box(7, 6, 58, 61, WHITE),
  box(7, 6, 58, 10, RED),
  ...Array.from({ length: 9 }, (_, day) =>
    circle(
      19 + (day % 3) * 17,
      26 + Math.floor(day / 3) * 16,
      5.5,
      marked.includes(day) ? GREEN : WHITE
    )
  ),
]
const queue = (marked: number) => [
  line('M4 62V26'),
  shape('M4 26L14 31L4 36Z', LIME),
  ...[0, 1, 2, 3].map((at) => circle(15 + at * 16, 54, 7, at === marked ? RED : WHITE)),
  arrow(15 + marked * 16, 14, 15 + marked * 16, 43, LIME),
]

export const order: Drawings = {
  always: days(0, 1, 2, 3, 4, 5, 6, 7, 8),
  often: days(0, 1, 3, 5, 7, 8),
  sometimes: days(1, 5, 6),
  once: days(4),
  never: [...days(), band('M10 64L62 12', RED, 4)],
  past: [clock(46, 27, 21), arrow(62, 60, 5, 60, ORANGE, 1.3)],
  future: [clock(26, 27, 21), arrow(10, 60, 67, 60, LIME, 1.3)],
  next: queue(1),
  last: queue(3),
  soon: [clock(36, 38, 28, shape('M36 38V10A28 28 0 0 1 54 16.5Z', LIME))],
  late: [
    clock(44, 27, 23, shape('M44 27V4A23 23 0 0 1 64 38Z', RED)),
    head(15, 56, { size: 1.2, mouth: 'sad' }),
  ],
  begin: [circle(36, 36, 30, LIME), shape('M27 20L54 36L27 52Z', WHITE)],
  change: [
    ball(15, 52, 12),
    box(45, 40, 24, 24, BLUE),
    bentArrow('M14 32Q30 2 50 25', 50, 25, 55, LIME),
  ],
  copy: [
    box(5, 6, 32, 40, WHITE),
    star(21, 26),
    box(35, 26, 32, 40, WHITE),
    star(51, 46),
    arrow(12, 54, 32, 60, LIME, 0.9),
  ],
  try: [
    box(52, 6, 17, 4, BROWN),
    star(60, 20, 0.8),
    figure({
      face: [24, 23],
      spine: 'M27 36L26 47',
      arms: 'M29 35L47 25M24 37L13 45',
      legs: 'M25 50L15 59M28 50L32 64',
    }),
    shape('M11 14Q5 24 11 24Q16 24 11 14Z', SKY),
    ground,
  ],
}

const heap = (rows: number, radius: number) =>
  Array.from({ length: rows }, (_, row) =>
    Array.from({ length: row + 1 }, (_, at) =>
      ball(36 + (2 * at - row) * radius, 64 - radius - (rows - 1 - row) * radius * 1.75, radius)
    ).join('')
  )
/** Two things that differ in one way. The arrow is over the one that is meant. */
const towers = (tall: boolean) => [
  box(40, 22, 20, 45, tall ? RED : WHITE),
  box(12, 51, 20, 16, tall ? WHITE : RED),
  tall ? arrow(50, 2, 50, 19, LIME) : arrow(22, 26, 22, 47, LIME),
]

export const degrees: Drawings = {
  many: heap(5, 6.4),
  few: [ball(20, 57, 6), ball(36, 57, 6), ball(52, 57, 6), line('M4 64H68')],
  much: [
    shape('M8 50Q22 8 36 8Q50 8 64 50Z', ORANGE),
    shape('M4 50H68Q62 66 46 66H26Q10 66 4 50Z', WHITE),
  ],
  less: [
    block(14, 58, WHITE),
    block(14, 40, WHITE),
    block(14, 22, WHITE),
    block(56, 58),
    bentArrow('M32 18Q54 16 56 35', 56, 35, 88, ORANGE),
  ],
  half: [dashed(circle(36, 36, 28)), shape('M36 8A28 28 0 0 0 36 64Z', RED)],
  both: [ball(19, 50, 13), box(41, 37, 26, 26, BLUE), tick(19, 20), tick(54, 20)],
  another: [ball(14, 38, 11), stroke('M30 38H42M36 32V44', BLACK, 3.5), ball(58, 38, 11)],
  other: [
    circle(18, 52, 13, WHITE),
    ball(54, 52, 13),
    bentArrow('M17 32Q32 2 49 26', 49, 26, 58, LIME),
  ],
  long: [
    box(3, 22, 66, 12, RED),
    box(3, 48, 20, 12, WHITE),
    line('M4 12H68M9 7L4 12L9 17M63 7L68 12L63 17'),
  ],
  tall: towers(true),
  short: towers(false),
  better: [star(15, 54, 1, WHITE), star(52, 22, 1.7), arrow(30, 62, 52, 44, LIME)],
  heavy: [circle(36, 16, 9), shape('M20 23H52L64 62H8Z', SLATE), arrow(36, 31, 36, 56, WHITE, 1.2)],
  difficult: [
    shape('M3 66L24 62L58 6L69 20V67H3Z', GREY),
    head(15, 42, { size: 1.15, mouth: 'sad' }),
    circle(33, 25, 10, BROWN),
  ],
  cannot: [standing(26, 'M-3 26L-13 33L-20 26M3 26L13 33L20 26'), cross(57, 52, 9)],
}

/** A page does not borrow a word's picture, or its tile would seem to say that word. */
export const headings: Drawings = {
  'page-pronouns': [
    person(36, 14, { size: 0.9, shirt: LIME }),
    person(17, 41, { size: 0.95 }),
    person(55, 41, { size: 0.95, shirt: PURPLE, longHair: true }),
  ],
  'page-openers': [
    speech(36, 30, 1.7),
    head(22, 31, { size: 1.1 }),
    dot(41, 34, 2.5),
    dot(50, 34, 2.5),
    dot(59, 34, 2.5),
  ],
  'page-helpers': [
    clock(36, 25, 21),
    arrow(33, 59, 3, 59, ORANGE, 1.2),
    arrow(39, 59, 69, 59, LIME, 1.2),
  ],
  'page-doing': [
    shape('M3 18Q22 -2 41 18Q22 38 3 18Z', WHITE),
    circle(22, 18, 7, BLUE),
    dot(22, 18, 3),
    speech(49, 47),
    line('M38 43H60M38 51H54'),
  ],
  'page-linking': [band('M18 54L54 18', LIME, 6), ball(17, 55, 13), box(42, 5, 25, 25, BLUE)],
  'page-when': [place(-2, -1, { size: 0.75 }, ...days(1, 3)), clock(50, 50, 18)],
  'page-opinions': [head(36, 50, { size: 1.7 }), star(13, 22), star(36, 13), star(59, 22)],
  'page-things': [shape('M36 5L52 33H20Z', LIME), ball(19, 52, 14), box(40, 39, 27, 27, BLUE)],
}
