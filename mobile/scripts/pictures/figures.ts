import {
  band,
  BLUE,
  box,
  BROWN,
  circle,
  dot,
  line,
  place,
  type Pose,
  RED,
  shape,
  SKY,
  WHITE,
  YELLOW,
} from './pen'

const MOUTHS = {
  smile: line('M-3.5 4.5Q0 7.5 3.5 4.5'),
  flat: line('M-2.5 5.5H2.5'),
  sad: line('M-3.5 6.5Q0 3.5 3.5 6.5'),
  open: dot(0, 5.5, 2.4),
}

type Look = { size?: number; shirt?: string; longHair?: boolean; mouth?: keyof typeof MOUTHS }

/** x and y are the middle of the face. */
export function head(x: number, y: number, { size = 1, longHair, mouth = 'smile' }: Look = {}) {
  return place(
    x,
    y,
    { size },
    longHair
      ? shape('M-15 13C-12 0 -14 -12 0 -12C14 -12 12 0 15 13Q8 14 7 4H-7Q-8 14 -15 13Z', BROWN)
      : '',
    circle(0, 0, 10, YELLOW),
    shape('M-10 -1C-12 -15 12 -15 10 -1Q6 -3 3 -6Q-2 -2 -10 -1Z', BROWN),
    dot(-3.7, 1, 1.3),
    dot(3.7, 1, 1.3),
    MOUTHS[mouth]
  )
}

export function person(x: number, y: number, look: Look = {}) {
  const shoulders = shape('M-14 28V22Q-14 12 -4 12H4Q14 12 14 22V28Z', look.shirt ?? SKY)
  return place(x, y, { size: look.size }, shoulders) + head(x, y, look)
}

/** Someone who is not the subject, or not known. */
export function bystander(x: number, y: number, size = 1) {
  const shoulders = shape('M-14 28V22Q-14 12 -4 12H4Q14 12 14 22V28Z', WHITE)
  return place(x, y, { size }, shoulders, circle(0, 0, 10, WHITE))
}

/** x and y are the wrist, here and in the other hands. Unturned, the fingers point up. */
export function openHand(x: number, y: number, pose: Pose = {}, fill = YELLOW) {
  const outline =
    'M-5 0L-8 -5L-13 -12A2.3 2.3 0 0 1 -9.5 -14.5L-7 -11.5V-22A2 2 0 0 1 -3 -22V-15V-24A2 2 0 0 1 1 -24V-15V-23A2 2 0 0 1 5 -23V-14V-19A2 2 0 0 1 9 -19V-8Q9 -3 5 0Z'
  return place(x, y, pose, shape(outline, fill, 1.7 / (pose.size ?? 1)))
}

export function pointingHand(x: number, y: number, pose: Pose = {}) {
  const outline =
    'M-5 0L-8 -4L-11 -10A2.3 2.3 0 0 1 -7.5 -12.5L-6 -10V-25A2.3 2.3 0 0 1 -1.4 -25V-12V-15A1.8 1.8 0 0 1 2.2 -15V-12V-14A1.8 1.8 0 0 1 5.8 -14V-11V-13A1.7 1.7 0 0 1 9.2 -13V-8Q9 -3 5 0Z'
  return place(x, y, pose, shape(outline, YELLOW, 1.7 / (pose.size ?? 1)))
}

/** Seen from the side, palm up, fingers to the right. */
export function offeredHand(x: number, y: number, pose: Pose = {}, sleeve = SKY) {
  const outline =
    'M0 -3Q6 -8 12 -5H19A2.5 2.5 0 0 1 19 0H13H20L29 -6A2.4 2.4 0 0 1 32 -2.5L22 5.5Q20 7 17 7H0Z'
  return place(x, y, pose, shape(outline, YELLOW), box(-6, -5, 6, 14, sleeve, 1))
}

type Part = 'arm' | 'leg' | 'none'

/** A whole body from the front, with one limb in red. */
export function body(marked: Part) {
  return [
    band('M31 42L29 65', YELLOW, 6),
    band('M41 42L43 65', marked === 'leg' ? RED : YELLOW, 6),
    band('M28 22L15 39', YELLOW),
    band('M44 22L57 39', marked === 'arm' ? RED : YELLOW),
    box(27, 18, 18, 26, SKY, 4),
    circle(36, 10, 7, YELLOW),
  ].join('')
}

/** From the chin to the thighs, for a mark to be laid on. */
export function trunk() {
  return [
    band('M21 25L13 52M51 25L59 52', YELLOW, 7),
    shape('M31 12V18L22 20Q18 22 22 33L24 54H48L50 33Q54 22 50 20L41 18V12Z', YELLOW),
    shape('M24 54L22 68H34L36 62L38 68H50L48 54Z', BLUE),
    circle(36, 9, 7, YELLOW),
    dot(36, 48, 1),
  ].join('')
}

export function bedFrame() {
  return line('M9 58V66M63 58V66') + box(5, 52, 62, 7, BROWN)
}

type Stance = { face: [x: number, y: number]; spine: string; arms: string; legs: string }

/** A whole body in any stance, each part a path. */
export function figure({ face, spine, arms, legs }: Stance, shirt = SKY) {
  return (
    band(legs, BLUE, 4) +
    band(arms, YELLOW, 3) +
    band(spine, shirt, 9) +
    circle(...face, 6.5, YELLOW)
  )
}

/** Upright on the ground at x. The arms are drawn as if x were 0, from shoulders at a height of 26. */
export function standing(x: number, arms = 'M-3 26L-11 42M3 26L11 42', shirt = SKY) {
  return place(
    x,
    0,
    {},
    figure({ face: [0, 12], spine: 'M0 26V41', arms, legs: 'M-2 44L-5 64M2 44L5 64' }, shirt)
  )
}

/** Likewise, heading right. */
export function walking(x: number, arms = 'M0 26L-11 39M2 26L12 38', shirt = SKY) {
  return place(
    x,
    0,
    {},
    figure(
      { face: [2, 12], spine: 'M1 26L0 41', arms, legs: 'M-1 44L-4 55L-11 63M1 44L7 53L9 64' },
      shirt
    )
  )
}
