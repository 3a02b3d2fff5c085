import { bedFrame, body, bystander, head, openHand, person, trunk } from './figures'
import {
  arrow,
  band,
  bentArrow,
  BLUE,
  box,
  BROWN,
  circle,
  dot,
  type Drawings,
  GREEN,
  GREY,
  heart,
  LIME,
  line,
  ORANGE,
  painBurst,
  PINK,
  place,
  PURPLE,
  questionMark,
  RED,
  shape,
  SKY,
  SLATE,
  stroke,
  WHITE,
  YELLOW,
} from './pen'

const mark = (x: number, y: number, radius = 7) => circle(x, y, radius, RED)
const painFace = (fill: string, features: string) => circle(36, 30, 24, fill) + line(features)
const painMeter = (level: number) =>
  [0, 1, 2].map((step) => box(9 + step * 18, 59, 18, 9, step < level ? RED : WHITE, 0)).join('')

export const bodyAndPain: Drawings = {
  hurt: [person(28, 23, { size: 1.55, mouth: 'sad' }), painBurst(52, 48, 1.45)],
  'pain-little': [painFace(YELLOW, 'M28 41H44'), dot(28, 26, 2.5), dot(44, 26, 2.5), painMeter(1)],
  'pain-lot': [
    painFace(ORANGE, 'M26 44Q36 34 46 44M22 21L31 17M50 21L41 17'),
    dot(28, 27, 2.5),
    dot(44, 27, 2.5),
    painMeter(2),
  ],
  'pain-worst': [
    painFace(RED, 'M23 19L31 24L23 27M49 19L41 24L49 27'),
    shape('M26 46C26 30 46 30 46 46Z', SLATE),
    shape('M18 30Q10 42 17 43Q23 42 18 30ZM54 30Q62 42 55 43Q49 42 54 30Z', SKY),
    painMeter(3),
  ],
  head: [person(30, 27, { size: 1.45, mouth: 'flat' }), arrow(68, 6, 48, 19)],
  throat: [
    box(28, 36, 16, 22, YELLOW),
    shape('M10 68Q10 54 28 54Q36 60 44 54Q62 54 62 68Z', SKY),
    head(36, 22, { size: 1.7, mouth: 'flat' }),
    mark(36, 48, 5),
    arrow(68, 42, 47, 46),
  ],
  chest: [trunk(), box(26, 24, 20, 13, RED, 6)],
  tummy: [trunk(), mark(36, 45, 8)],
  shoulder: [trunk(), mark(51, 23)],
  hip: [trunk(), mark(48, 56)],
  arm: [body('arm'), arrow(69, 10, 55, 25, WHITE)],
  leg: [body('leg'), arrow(69, 55, 50, 55, WHITE)],
  bottom: [
    shape('M20 46V68H33L36 50L39 68H52V46Z', YELLOW),
    shape('M21 26C8 52 30 58 36 48C42 58 64 52 51 26Z', RED),
    line('M36 35V48'),
    shape('M18 5H54L52 27H20Z', SKY),
  ],
  itchy: [
    band('M8 54H64', YELLOW, 16),
    ...[16, 24, 48, 56].map((x, index) => dot(x, 51 + (index % 2) * 6, 2, RED)),
    stroke('M31 52L30 59M36 52L35 59M41 52L40 59', RED, 1.5),
    openHand(38, 12, { turn: 180, size: 1.35 }),
    line('M16 24L12 29L16 34L12 39M62 22L66 27L62 32L66 37'),
  ],
}

const rollOver = (mirror: boolean) => [
  place(
    36,
    36,
    { mirror },
    box(-20, -32, 40, 64, WHITE, 4),
    head(0, -17),
    box(-20, -3, 40, 35, mirror ? PURPLE : SKY, 4),
    bentArrow('M-12 20Q4 4 23 14', 23, 14, 25)
  ),
]
const shirt = (y: number) =>
  place(28, y, {}, shape('M-7 -18Q0 -12 7 -18L24 -10L19 0L13 -3V20H-13V-3L-19 0L-24 -10Z', SKY))
const lightSwitch = (y: number, fill: string) =>
  box(6, 14, 28, 44, WHITE, 4) + box(14, 22, 12, 28, GREY) + box(14, y, 12, 14, fill)
const bulb = (fill: string) => box(49, 44, 10, 8, GREY) + shape('M49 44C36 22 72 22 59 44Z', fill)

export const care: Drawings = {
  'sit-up': [
    bedFrame(),
    shape('M6 52V24L26 52Z', WHITE),
    band('M21 30L30 46', SKY, 9),
    circle(17, 17, 8, YELLOW),
    box(26, 42, 40, 10, BLUE, 4),
    arrow(50, 35, 50, 8, LIME, 1.2),
  ],
  'lie-down': [
    bedFrame(),
    box(5, 46, 19, 6, WHITE, 3),
    circle(15, 39, 8, YELLOW),
    box(24, 39, 42, 13, BLUE, 5),
    arrow(42, 6, 42, 33, ORANGE, 1.2),
  ],
  'legs-up': [
    bedFrame(),
    shape('M40 52L66 36V52Z', WHITE),
    band('M36 46L62 29', BLUE, 7),
    band('M22 46H34', SKY, 8),
    circle(11, 43, 7, YELLOW),
    arrow(44, 28, 44, 5, LIME),
  ],
  'turn-left': rollOver(true),
  'turn-right': rollOver(false),
  nappy: [
    shape('M8 18H64V32Q62 54 42 58H30Q10 54 8 32Z', WHITE),
    line('M8 33Q26 36 28 57M64 33Q46 36 44 57'),
    box(8, 21, 14, 7, SKY),
    box(50, 21, 14, 7, SKY),
  ],
  pillow: [
    shape('M6 17Q36 24 66 17Q60 36 66 55Q36 48 6 55Q12 36 6 17Z', WHITE),
    stroke('M20 25V47M28 26V46M36 26V46M44 26V46M52 25V47', SKY, 3),
  ],
  blanket: [
    line('M14 58V65M22 58V65M30 58V65M38 58V65M46 58V65M54 58V65'),
    box(9, 10, 52, 48, PURPLE),
    stroke('M22 13V55M36 13V55M12 28H42M12 43H58', WHITE, 2.5),
    shape('M41 10H61V32Z', WHITE),
    shape('M41 10V32H61Z', PINK),
  ],
  suction: [
    head(21, 23, { size: 1.7, mouth: 'open' }),
    band('M23 33C44 40 56 14 56 40', WHITE, 2.5),
    box(45, 42, 22, 25, WHITE),
    box(45, 55, 22, 12, SKY),
    box(43, 39, 26, 6, BLUE),
    arrow(14, 53, 37, 53),
  ],
  'put-on': [shirt(45), head(28, 17, { size: 1.1 }), arrow(62, 20, 62, 58, LIME)],
  'take-off': [head(28, 57, { size: 1.1 }), shirt(22), arrow(62, 56, 62, 18, ORANGE)],
  dirty: [
    place(8, 0, {}, shirt(36)),
    shape('M30 34Q36 28 39 35Q48 36 42 43Q42 52 35 47Q25 48 29 41Q24 37 30 34Z', BROWN),
    dot(45, 51, 2, BROWN),
    dot(28, 27, 2, BROWN),
    dot(52, 29, 2, BROWN),
  ],
}

export const things: Drawings = {
  pink: [box(12, 12, 48, 48, PINK, 1)],
  jumper: [
    shape('M28 10Q36 16 44 10L58 16L68 52L59 55L52 32V62H20V32L13 55L4 52L14 16Z', RED),
    stroke('M23 34L28 29L33 34L38 29L43 34L48 29', WHITE, 2.5),
    line('M20 56H52'),
  ],
  table: [
    band('M21 32V50M51 32V50M10 34V60M62 34V60', BROWN, 3),
    shape('M17 17H55L68 31H4Z', ORANGE),
    box(4, 31, 64, 5, BROWN, 0),
  ],
  yoghurt: [
    band('M40 28L55 6', GREY, 3),
    shape('M16 28H56L51 66H21Z', WHITE),
    box(13, 24, 46, 5, PINK),
    shape('M28 42Q36 37 44 42Q43 54 36 57Q29 54 28 42Z', RED),
    stroke('M32 38L36 41L40 38', GREEN, 3),
  ],
  'switch-on': [lightSwitch(22, LIME), bulb(YELLOW), line('M54 14V20M42 19L45 23M66 19L63 23')],
  'switch-off': [lightSwitch(36, RED), bulb(SLATE)],
}

const sibling = (longHair: boolean, colour: string) => [
  band('M6 22L36 5L66 22', RED, 3),
  bystander(17, 43, 0.85),
  person(47, 34, { size: 1.2, shirt: colour, longHair }),
]

export const company: Drawings = {
  sister: sibling(true, PURPLE),
  brother: sibling(false, LIME),
  carer: [
    person(44, 18, { size: 1.3, shirt: LIME, longHair: true }),
    person(22, 41, { size: 0.95 }),
    band('M56 46Q52 60 37 59', YELLOW, 4),
    heart(12, 14, 0.8),
  ],
  goodbye: [
    box(40, 6, 27, 60, BROWN),
    dot(61, 38, 2),
    person(32, 36, { size: 1.1 }),
    band('M20 56L13 42', SKY),
    openHand(13, 40, { turn: -10, size: 0.8 }),
    line('M5 14Q11 9 18 12'),
  ],
  thanks: [
    person(27, 22, { size: 1.55 }),
    openHand(38, 62, { turn: -35, size: 0.9 }),
    heart(59, 26, 1),
  ],
  'how-are-you': [
    head(17, 19, { size: 1.35 }),
    head(23, 53, { size: 1.35, mouth: 'sad' }),
    questionMark(55, 36, 1.8),
  ],
}
