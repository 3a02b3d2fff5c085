import { bystander, head, person, standing } from './figures'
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
  tick,
  WHITE,
  YELLOW,
} from './pen'
import { ball, bulb, cross, speech, star, thought } from './props'

/** What is thought or said is drawn around the origin, within about 13 of it. */
const thinking = (mouth: 'smile' | 'flat' | 'sad', ...content: string[]) => [
  head(17, 54, { size: 1.35, mouth }),
  thought(45, 22),
  place(45, 21, {}, ...content),
]
const saying = (...content: string[]) => [
  head(16, 55, { size: 1.3, mouth: 'open' }),
  speech(46, 19, 1.2),
  place(46, 19, {}, ...content),
]
const exclamation = stroke('M0 -9V2', RED, 5) + dot(0, 9, 2.8, RED)
const shield = (fill: string) => shape('M36 4Q50 12 64 12Q66 52 36 68Q6 52 8 12Q22 12 36 4Z', fill)
const padlock = (x: number, y: number) =>
  place(
    x,
    y,
    {},
    band('M-6 -4V-9A6 6 0 0 1 6 -9V-4', GREY, 2),
    box(-11, -4, 22, 17, ORANGE),
    dot(0, 4, 2.5)
  )
const pair = (mouth: 'smile' | 'sad' | 'flat') => [
  person(16, 44, { size: 0.9, mouth }),
  person(56, 44, { size: 0.9, mouth, shirt: ORANGE, longHair: true }),
]

export const thoughts: Drawings = {
  understand: thinking('smile', bulb(-6, 0), tick(11, 2, 0.7)),
  wish: thinking('smile', star(5, -1, 1.1), line('M-8 1L-16 5M-6 7L-12 11')),
  wonder: thinking('flat', questionMark(0, 0, 1.2)),
  remember: thinking(
    'smile',
    box(-2, -10, 18, 20, SKY),
    head(7, 1, { size: 0.6 }),
    arrow(-4, 0, -19, 0, ORANGE, 0.8)
  ),
  forget: thinking('sad', dashed(circle(-6, 0, 9)), questionMark(12, 0, 0.8)),
  miss: thinking('sad', bystander(-7, -6, 0.6), heart(11, 0, 0.8)),
  decide: thinking('flat', tick(-9, 0, 0.85), cross(11, 0, 5)),
  dream: [
    box(3, 52, 28, 15, WHITE, 6),
    circle(18, 53, 9, YELLOW),
    line('M12 53Q14 55 16 53M20 53Q22 55 24 53'),
    box(28, 53, 41, 14, BLUE, 5),
    thought(43, 21),
    star(36, 20, 0.9),
    star(53, 19, 0.6),
  ],
  learn: [
    head(36, 17, { size: 1.25 }),
    shape('M36 48Q22 40 8 45V65Q22 60 36 68Q50 60 64 65V45Q50 40 36 48Z', WHITE),
    line('M36 48V68'),
    arrow(36, 46, 36, 31, LIME),
    bulb(61, 17, 0.9),
  ],
  enjoy: [head(36, 44, { size: 2.1 }), star(10, 14, 0.8), heart(36, 9, 0.7), star(62, 14, 0.8)],
  hate: [
    head(26, 46, { size: 2, mouth: 'sad' }),
    stroke('M14 41L22 45M38 41L30 45', BLACK, 2.5),
    heart(55, 16, 1.4),
    stroke('M43 4L67 28M67 4L43 28', BLACK, 3.5),
  ],
  notice: [
    head(20, 46, { size: 1.6, mouth: 'open' }),
    place(18, 13, {}, exclamation),
    dashed(line('M39 44L49 38')),
    star(59, 31),
  ],
}

export const talk: Drawings = {
  tell: [...pair('smile'), speech(36, 15, 0.95), line('M25 11H47M25 19H41')],
  'tell-serious': saying(exclamation),
  'say-no': saying(cross(0, 0, 8)),
  'ask-first': saying(questionMark(-9, 0), tick(9, 0, 0.8)),
  answer: [speech(22, 17, 0.95), questionMark(22, 17, 0.85), speech(49, 48, 1, true), tick(49, 48)],
  explain: saying(ball(-13, 0, 5), line('M-5 0H3M0 -3L3 0L0 3'), bulb(13, 0, 0.8)),
  suggest: saying(bulb(0, 0)),
  complain: saying(circle(0, 0, 11, RED), dot(-4, -3), dot(4, -3), line('M-5 6Q0 1 5 6')),
  shout: [
    head(22, 36, { size: 1.8 }),
    shape('M15 43H29Q29 53 22 53Q15 53 15 43Z', SLATE),
    stroke('M46 32L64 18M48 42H69M46 52L64 64', RED, 4),
  ],
  agree: [...pair('smile'), tick(17, 17, 1.15), tick(56, 17, 1.15)],
  argue: [...pair('sad'), shape('M40 3L24 24H34L30 42L48 17H38Z', RED)],
  communicate: [...pair('smile'), speech(20, 13, 0.75), speech(52, 17, 0.75, true)],
  lie: [
    head(22, 38, { size: 1.9, mouth: 'flat' }),
    shape('M23 41L68 39Q70 42 68 43L23 46', YELLOW),
  ],
  invite: [
    box(6, 28, 60, 38, WHITE),
    box(16, 6, 40, 38, PINK),
    star(36, 21),
    shape('M6 30L36 50L66 30V66H6Z', WHITE),
  ],
  'change-mind': thinking('flat', tick(-13, 0, 0.6), line('M-4 0H4M1 -3L4 0L1 3'), cross(14, 0, 4)),
}

export const protection: Drawings = {
  safe: [shield(LIME), person(36, 26, { size: 0.9 })],
  private: [place(36, 38, { size: 2.1 }, padlock(0, 0))],
  'in-private': [...pair('flat'), padlock(36, 20)],
  'lock-in': [
    box(5, 5, 52, 60, GREY),
    person(31, 28, { size: 1.3, mouth: 'sad' }),
    stroke('M14 5V65M48 5V65', BLACK, 3),
    padlock(58, 52),
  ],
  ignore: [
    person(16, 42, { size: 0.95, mouth: 'sad' }),
    speech(22, 14, 0.75),
    dot(15, 14),
    dot(22, 14),
    dot(29, 14),
    person(54, 34, { size: 1.15, shirt: ORANGE }),
    circle(54, 33, 12.5, BROWN),
  ],
  bully: [
    standing(16, 'M-3 26L-11 34L-5 40M3 26L25 33', SLATE),
    line('M12 10L15 12M20 10L17 12'),
    person(56, 44, { size: 0.85, mouth: 'sad' }),
    painBurst(52, 18, 0.8),
  ],
  'someone-else': [
    bystander(16, 40, 0.95),
    cross(16, 58, 6),
    person(56, 40, { size: 0.95, shirt: LIME }),
    bentArrow('M14 22Q28 2 46 16', 46, 16, 42, LIME),
  ],
  allow: [
    box(22, 4, 28, 64, SLATE, 8),
    circle(36, 16, 7, GREY),
    circle(36, 34, 7, GREY),
    circle(36, 54, 10, LIME),
    stroke('M8 54H15M57 54H64M10 42L16 46M62 42L56 46', GREEN, 3),
  ],
}

const owner = (x: number, shirt: string, longHair = false) =>
  person(x, 22, { size: 1.5, shirt, longHair }) +
  ball(x, 56) +
  place(x, 0, {}, band('M-19 52Q-17 63 -7 60M19 52Q17 63 7 60', YELLOW, 4))

export const whose: Drawings = {
  his: [owner(47, LIME), arrow(3, 22, 23, 22)],
  hers: [owner(47, PURPLE, true), arrow(3, 22, 23, 22)],
  our: [
    circle(36, 36, 33, WHITE),
    person(23, 25, { size: 0.9 }),
    person(49, 25, { size: 0.9, shirt: ORANGE, longHair: true }),
    ball(36, 54, 11),
  ],
  their: [
    person(28, 15, { size: 0.9, shirt: LIME }),
    person(56, 15, { size: 0.9, shirt: PURPLE, longHair: true }),
    ball(43, 52, 12),
    arrow(3, 54, 28, 54),
  ],
  nobody: [dashed(bystander(36, 21, 1.6)), band('M10 62L62 10', RED, 4)],
  anyone: [
    bystander(13, 44, 0.75),
    bystander(36, 44, 0.75),
    bystander(59, 44, 0.75),
    questionMark(36, 17, 1.2),
  ],
  whose: [bystander(23, 26, 1.4), ball(57, 55), questionMark(57, 22, 1.6)],
  'each-other': [...pair('smile'), arrow(22, 9, 54, 9, LIME), arrow(50, 25, 18, 25, ORANGE)],
  alone: [dashed(circle(36, 36, 32)), person(36, 27, { size: 0.95, mouth: 'flat' })],
  join: [
    person(42, 14, { size: 0.7, shirt: LIME }),
    person(59, 24, { size: 0.7, shirt: ORANGE }),
    person(13, 46, { size: 0.75 }),
    arrow(27, 60, 47, 46, LIME),
  ],
  kind: [...pair('smile'), heart(36, 19, 1.5)],
}
