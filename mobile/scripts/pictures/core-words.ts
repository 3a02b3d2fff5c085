import { bystander, head, offeredHand, openHand, person, pointingHand } from './figures'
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
  heart,
  LIME,
  line,
  ORANGE,
  PINK,
  place,
  PURPLE,
  questionMark,
  RED,
  shape,
  SKY,
  SLATE,
  stroke,
  tick,
  WHITE,
  YELLOW,
} from './pen'

const ball = (x: number, y: number, radius = 7) => circle(x, y, radius, RED)

export const people: Drawings = {
  i: [person(32, 21, { size: 1.6 }), pointingHand(64, 51, { turn: -90, size: 1.15 })],
  you: [person(51, 25, { size: 1.3, shirt: ORANGE }), pointingHand(3, 48, { turn: 90, size: 1.1 })],
  it: [box(36, 38, 28, 28, PURPLE), pointingHand(11, 15, { turn: 135, size: 1.2, mirror: true })],
  my: [
    person(36, 20, { size: 1.6 }),
    ball(36, 54, 11),
    band('M15 52Q17 63 29 59M57 52Q55 63 43 59', YELLOW),
  ],
  your: [
    person(50, 23, { size: 1.35, shirt: ORANGE }),
    ball(50, 56, 10),
    pointingHand(3, 58, { turn: 90, size: 1.1 }),
  ],
  we: [
    circle(36, 36, 33, WHITE),
    person(23, 27, { size: 0.95 }),
    person(49, 27, { size: 0.95, shirt: ORANGE, longHair: true }),
  ],
  he: [person(45, 24, { size: 1.5, shirt: LIME }), arrow(4, 26, 25, 26)],
  she: [person(47, 24, { size: 1.5, shirt: PURPLE, longHair: true }), arrow(3, 26, 23, 26)],
  they: [
    person(36, 32, { size: 0.8, shirt: LIME }),
    person(15, 44, { size: 0.85, shirt: PURPLE, longHair: true }),
    person(57, 44, { size: 0.85, shirt: PINK }),
    arrow(36, 3, 36, 19),
  ],
}

export const actions: Drawings = {
  want: [
    person(19, 35, { size: 1.15 }),
    band('M27 56L43 45', SKY, 6),
    openHand(43, 45, { turn: 35, size: 0.8 }),
    ball(59, 12, 9),
  ],
  like: [head(28, 44, { size: 2.2 }), heart(56, 15, 1.3)],
  go: [circle(36, 36, 30, GREEN), arrow(15, 36, 59, 36, WHITE, 2.2)],
  help: [
    band('M6 66L22 50', ORANGE, 9),
    openHand(21, 51, { turn: 45, size: 1.1 }),
    band('M66 6L54 18', SKY, 9),
    openHand(55, 17, { turn: 225, size: 1.1 }, ORANGE),
    arrow(58, 66, 58, 42, LIME),
  ],
  stop: [shape('M23 5H49L67 23V49L49 67H23L5 49V23Z', RED), openHand(38, 58, { size: 1.7 }, WHITE)],
  finished: [
    box(14, 8, 48, 36, WHITE, 0),
    ...['14 8', '38 8', '26 20', '50 20', '14 32', '38 32'].map((at) =>
      shape(`M${at}h12v12h-12Z`, SLATE)
    ),
    band('M12 6V66', BROWN, 3),
  ],
  eat: [
    head(26, 28, { size: 2.1, mouth: 'open' }),
    band('M48 54L67 65', GREY, 3),
    circle(41, 48, 5, ORANGE),
    shape('M31 47Q35 61 50 55Z', GREY),
  ],
  drink: [
    head(25, 26, { size: 2, mouth: 'open' }),
    shape('M44 40H68L65 68H47Z', WHITE),
    shape('M45 49H67L65 68H47Z', BLUE),
    band('M28 37L50 33L56 60', RED, 2),
  ],
  look: [
    shape('M3 36Q23 12 45 36Q23 60 3 36Z', WHITE),
    circle(29, 36, 9, BLUE),
    dot(30, 36, 4),
    arrow(50, 36, 69, 36),
  ],
  play: [
    box(6, 46, 20, 20, BLUE),
    box(11, 26, 20, 20, YELLOW),
    shape('M9 26L21 8L33 26Z', LIME),
    ball(50, 50, 16),
    shape('M36 43Q52 42 60 62L65 55Q58 37 42 36Z', WHITE),
  ],
  is: [box(11, 20, 50, 12, LIME), box(11, 40, 50, 12, LIME)],
  am: [person(22, 26, { size: 1.3 }), box(46, 28, 22, 7, LIME), box(46, 40, 22, 7, LIME)],
  are: [
    person(30, 19, { size: 0.9, shirt: PURPLE, longHair: true }),
    person(17, 39, { shirt: ORANGE }),
    box(48, 30, 21, 7, LIME),
    box(48, 42, 21, 7, LIME),
  ],
  have: [ball(40, 29, 15), offeredHand(14, 52, { size: 1.7 })],
  need: [
    offeredHand(14, 56, { size: 1.6 }),
    shape('M40 4L61 40H19Z', ORANGE),
    stroke('M40 17V27', BLACK, 3.5),
    dot(40, 34, 2),
  ],
  can: [
    shape(
      'M12 44Q26 30 40 45L43 28Q32 28 34 17Q36 8 48 10Q54 12 56 24L61 52Q60 63 48 63H12Z',
      YELLOW
    ),
    box(4, 40, 11, 26, SKY),
    tick(16, 18),
  ],
  do: [
    box(8, 56, 40, 10, BROWN),
    stroke('M20 55V45M16 45H24', BLACK, 3),
    place(24, 23, { turn: 20 }, box(0, -3, 42, 7, ORANGE), box(-7, -12, 14, 25, GREY)),
    line('M7 38L11 41M34 44L30 46'),
  ],
  get: [
    box(44, 58, 25, 5, BROWN),
    ball(56, 49, 9),
    openHand(56, 14, { turn: 180, size: 1.15 }),
    bentArrow('M38 52Q16 52 14 26', 14, 26, -92, LIME),
  ],
  put: [
    box(22, 60, 46, 6, BROWN),
    dashed(circle(50, 50, 9)),
    ball(13, 16, 9),
    bentArrow('M28 13Q49 11 50 28', 50, 28, 90, LIME),
  ],
  open: [
    box(12, 42, 40, 24, ORANGE),
    place(12, 41, { turn: -52 }, box(0, -7, 41, 7, BROWN)),
    arrow(56, 36, 56, 8, LIME),
  ],
  close: [box(16, 42, 40, 24, ORANGE), box(14, 35, 44, 7, BROWN), arrow(36, 5, 36, 31, RED, 1.2)],
  come: [
    person(19, 28, { size: 1.15 }),
    band('M31 47L41 38L39 25', YELLOW, 4),
    bentArrow('M66 30Q68 58 48 58', 48, 58, 180, LIME),
  ],
  give: [
    ball(22, 39),
    offeredHand(8, 50, { size: 0.85 }),
    offeredHand(64, 60, { size: 0.85, mirror: true }, ORANGE),
    bentArrow('M22 24Q40 4 52 32', 52, 32, 70, LIME),
  ],
  turn: [
    circle(34, 42, 15, GREY),
    place(34, 42, { turn: 35 }, box(-3.5, -15, 7, 30, WHITE)),
    bentArrow('M9 38C12 8 56 6 60 38', 60, 38, 88),
  ],
  sit: [
    band('M18 22V66M18 50H42V66', BROWN, 3),
    band('M28 42H49V63', BLUE, 7),
    band('M28 25V40', SKY, 9),
    circle(29, 11, 7, YELLOW),
  ],
}

export const answers: Drawings = {
  yes: [tick(36, 37, 2.7)],
  no: [shape('M18 8L36 26L54 8L64 18L46 36L64 54L54 64L36 46L18 64L8 54L26 36L8 18Z', RED)],
}

const clock = (x: number, y: number, radius: number) =>
  circle(x, y, radius, WHITE) + line(`M${x} ${y - radius * 0.7}V${y}L${x + radius / 2} ${y + 5}`)

export const questions: Drawings = {
  what: [
    shape('M8 22L20 8H64V52L52 66Z', PURPLE),
    box(8, 22, 44, 44, WHITE, 0),
    line('M52 22L64 8'),
    questionMark(30, 44, 1.4),
  ],
  where: [
    shape('M36 68C26 54 14 42 14 27A22 22 0 0 1 58 27C58 42 46 54 36 68Z', RED),
    circle(36, 27, 15, WHITE),
    questionMark(36, 27),
  ],
  who: [bystander(36, 21, 1.65), questionMark(36, 21)],
  when: [clock(25, 38, 21), questionMark(59, 36, 1.4)],
  why: [
    person(24, 38, { mouth: 'flat' }),
    band('M12 56L6 58L4 48M36 56L43 58L46 48', YELLOW, 3),
    circle(53, 18, 15, WHITE),
    questionMark(53, 18),
  ],
  how: [
    ...[0, 45, 90, 135].map((turn) => place(25, 38, { turn }, box(-4, -22, 8, 44, GREY))),
    dot(25, 38, 16, GREY),
    circle(25, 38, 6, WHITE),
    questionMark(60, 36, 1.4),
  ],
  'how-many': [ball(12, 54, 8), ball(32, 54, 8), ball(22, 36, 8), questionMark(56, 36, 1.6)],
}
