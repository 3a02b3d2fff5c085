import {
  figure,
  head,
  offeredHand,
  openHand,
  person,
  pointingHand,
  standing,
  walking,
} from './figures'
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
  GREY,
  LIME,
  line,
  ORANGE,
  painBurst,
  PINK,
  place,
  PURPLE,
  RED,
  shape,
  SKY,
  SLATE,
  stroke,
  WHITE,
  YELLOW,
} from './pen'
import { ball, block, clock, door, ground, house, star } from './props'

const fist = (x: number, y: number, turn = 0) =>
  place(
    x,
    y,
    { turn },
    box(-24, -6, 15, 12, ORANGE),
    box(-10, -9, 19, 18, YELLOW, 5),
    line('M3 -4H9M3 0H9M3 4H9M-6 -3H0V-9')
  )

export const wholeBody: Drawings = {
  push: [
    box(42, 26, 26, 40, BROWN),
    figure({
      face: [28, 21],
      spine: 'M24 33L18 44',
      arms: 'M25 34H39',
      legs: 'M16 46L6 64M18 46L26 54L22 64',
    }),
    arrow(42, 13, 68, 13, LIME),
  ],
  pull: [
    box(49, 44, 20, 22, BROWN),
    stroke('M28 38L49 52', BLACK, 3),
    figure({
      face: [10, 19],
      spine: 'M13 32L18 45',
      arms: 'M14 32L30 39',
      legs: 'M18 48L17 64M20 47L33 64',
    }),
    arrow(66, 22, 36, 22, LIME),
  ],
  carry: [walking(24, 'M2 26L10 40H30'), box(35, 15, 26, 22, BROWN), line('M48 15V23'), ground],
  bring: [
    walking(15, 'M2 26L8 35H19'),
    ball(32, 25, 7),
    person(58, 22, { size: 0.85, shirt: ORANGE }),
    arrow(34, 59, 64, 59, LIME),
  ],
  catch: [
    standing(17, 'M2 26L14 24L21 16M2 28L16 36L27 33'),
    ball(47, 21, 8),
    line('M58 13L67 8M60 20L69 17M53 9L59 4'),
  ],
  kick: [
    figure({
      face: [17, 11],
      spine: 'M19 25L22 40',
      arms: 'M18 25L6 35M21 25L35 24',
      legs: 'M21 44L18 65M24 43L35 50L45 48',
    }),
    ball(60, 41, 9),
    line('M49 57L52 62M56 55L61 59'),
  ],
  jump: [
    figure({
      face: [36, 10],
      spine: 'M36 24V35',
      arms: 'M33 24L18 12M39 24L54 12',
      legs: 'M34 38L23 43L28 52M38 38L49 43L44 52',
    }),
    line('M28 58V62M36 55V62M44 58V62'),
    ground,
  ],
  fall: [
    figure({
      face: [12, 37],
      spine: 'M22 46L34 55',
      arms: 'M23 44L29 28M20 48L11 62',
      legs: 'M37 54L47 39L57 36M38 57L53 53L64 56',
    }),
    arrow(44, 4, 44, 28),
    ground,
  ],
  crawl: [
    figure({
      face: [58, 33],
      spine: 'M46 41H26',
      arms: 'M46 43L52 63M43 43L40 63',
      legs: 'M24 44L25 63H7',
    }),
    ground,
  ],
  stretch: [
    figure({
      face: [36, 21],
      spine: 'M36 34V46',
      arms: 'M32 33L24 22L22 6M40 33L48 22L50 6',
      legs: 'M34 49L30 66M38 49L42 66',
    }),
    arrow(9, 44, 9, 10, LIME),
    arrow(63, 44, 63, 10, LIME),
  ],
  bend: [
    figure({
      face: [53, 39],
      spine: 'M24 32Q32 24 42 31',
      arms: 'M41 33L39 59',
      legs: 'M22 35V64H28',
    }),
    ground,
  ],
  follow: [
    place(0, 15, { size: 0.8 }, walking(19), walking(68, undefined, ORANGE)),
    arrow(18, 9, 50, 9, LIME),
  ],
  leave: [door(3), walking(44), arrow(55, 24, 70, 24, LIME)],
  arrive: [house(53, 48), walking(15), arrow(32, 14, 52, 24, LIME)],
  stay: [
    shape('M14 62A22 7 0 0 1 58 62A22 7 0 0 1 14 62Z', LIME),
    standing(36),
    arrow(10, 24, 10, 50),
    arrow(62, 24, 62, 50),
  ],
  hurry: [
    figure({
      face: [36, 17],
      spine: 'M31 29L26 42',
      arms: 'M30 29L19 28L14 35M32 31L40 39L47 35',
      legs: 'M24 45L18 55L7 54M27 45L38 52L35 65',
    }),
    clock(58, 14, 11),
    line('M3 20H16M2 43H11'),
  ],
  'go-away': [
    standing(13, 'M-3 26L-8 42M3 26H20'),
    place(24, 8, { size: 0.65 }, walking(50, undefined, ORANGE)),
    arrow(34, 62, 69, 62),
  ],
}

export const hands: Drawings = {
  hit: [head(54, 40, { size: 1.5, mouth: 'sad' }), painBurst(39, 33, 1.1), fist(26, 35)],
  touch: [
    person(50, 21, { size: 1.45, mouth: 'flat' }),
    band('M4 50H18', ORANGE, 8),
    openHand(19, 50, { turn: 90, size: 1.1 }),
  ],
  slap: [
    head(50, 36, { size: 1.7, mouth: 'sad' }),
    painBurst(35, 42, 0.9),
    openHand(16, 58, { turn: 15, size: 1.15 }, ORANGE),
    line('M4 24Q9 16 18 15M10 27Q14 22 20 22'),
  ],
  grab: [
    band('M46 68V30', YELLOW, 9),
    openHand(46, 30),
    band('M4 48H30', PURPLE, 10),
    box(31, 38, 25, 20, ORANGE, 6),
    line('M45 43H56M45 48H56M45 53H56M62 38L67 35M63 48H69M62 58L67 61'),
  ],
  threaten: [
    person(19, 24, { size: 1.2, shirt: SLATE, mouth: 'sad' }),
    stroke('M12 20L17 23M26 20L21 23', BLACK, 2.5),
    place(42, 17, { size: 0.85 }, fist(0, 0, -70)),
    person(58, 46, { size: 0.8, mouth: 'sad' }),
  ],
  fight: [
    standing(13, 'M2 26L17 24M2 29L9 38L15 34'),
    standing(59, 'M-2 26L-16 30M-2 29L-8 41L-14 40', ORANGE),
    painBurst(36, 17),
  ],
  choking: [
    person(36, 20, { size: 1.65, mouth: 'open' }),
    openHand(17, 58, { turn: 42, size: 0.95 }),
    openHand(55, 58, { turn: -42, size: 0.95, mirror: true }),
    stroke('M6 12L12 16M4 25H11M66 12L60 16M68 25H61', RED, 3),
  ],
  hold: [
    ball(36, 30, 16),
    openHand(17, 58, { size: 1.2, turn: 5, mirror: true }),
    openHand(55, 58, { size: 1.2, turn: -5 }),
  ],
  take: [
    box(36, 48, 33, 6, BROWN),
    line('M42 54V67M63 54V67'),
    ball(52, 37),
    band('M4 34H20', SKY, 8),
    openHand(21, 34, { turn: 90, size: 1.1 }),
    arrow(50, 11, 12, 11, LIME),
  ],
  drop: [
    openHand(8, 14, { turn: 100, size: 1.3 }),
    line('M28 33V42M36 31V40M44 33V42'),
    ball(36, 55),
    arrow(60, 28, 60, 62, LIME),
    ground,
  ],
  'pick-up': [
    ball(28, 44),
    openHand(28, 8, { turn: 180, size: 1.3 }),
    arrow(58, 60, 58, 16, LIME, 1.2),
    ground,
  ],
  press: [
    box(12, 56, 48, 10, GREY),
    shape('M20 56Q20 43 36 43Q52 43 52 56Z', RED),
    pointingHand(31, 5, { turn: 180, size: 1.4 }),
    line('M14 42L9 38M58 42L63 38'),
  ],
  knock: [door(42), fist(32, 36), line('M36 20L32 14M28 22L22 18M36 52L32 58')],
  move: [
    dashed(box(4, 38, 22, 22, 'none')),
    box(46, 38, 22, 22, BLUE),
    arrow(14, 21, 58, 21, LIME, 1.3),
  ],
  roll: [
    ball(42, 51, 15),
    line('M42 51Q48 46 42 42Q32 44 35 54M6 46H20M10 56H21'),
    bentArrow('M18 28Q34 10 52 23', 52, 23, 40, LIME),
    ground,
  ],
  choose: [
    block(12, 18),
    circle(36, 18, 14, YELLOW),
    ball(36, 18, 8),
    shape('M61 8L70 27H52Z', LIME),
    pointingHand(41, 68, { size: 1.3 }),
  ],
  show: [
    standing(14, 'M-3 26L-9 42M3 27L14 33'),
    box(26, 12, 24, 24, WHITE),
    star(38, 24, 0.8),
    head(59, 54),
    dashed(line('M52 45L45 38')),
  ],
  share: [
    head(13, 15),
    head(59, 15, { longHair: true, size: 0.85 }),
    shape('M31 36A16 16 0 0 0 31 68Z', ORANGE),
    shape('M41 36A16 16 0 0 1 41 68Z', ORANGE),
    arrow(16, 44, 9, 28, LIME, 0.8),
    arrow(56, 44, 63, 28, LIME, 0.8),
  ],
  offer: [
    offeredHand(13, 52, { size: 1.6 }),
    box(28, 20, 24, 22, PINK),
    line('M40 20V42M40 20L33 12M40 20L47 12'),
  ],
  steal: [
    walking(40, 'M0 26L-10 24M2 26L14 36', SLATE),
    stroke('M36 11H48', BLACK, 5),
    dot(40, 11, 1.2, WHITE),
    dot(45, 11, 1.2, WHITE),
    shape('M28 23C2 14 -2 50 16 48Q28 47 28 23Z', BROWN),
    circle(16, 35, 5, YELLOW),
  ],
}
