import {
  band,
  BLACK,
  BLUE,
  box,
  BROWN,
  circle,
  dot,
  line,
  place,
  RED,
  shape,
  stroke,
  WHITE,
  YELLOW,
} from './pen'

export const ball = (x: number, y: number, radius = 10) => circle(x, y, radius, RED)
export const block = (x: number, y: number, fill = BLUE) => box(x - 9, y - 9, 18, 18, fill)
export const ground = line('M3 67H69')

export function cross(x: number, y: number, reach = 7) {
  const side = 2 * reach
  return band(`M${x - reach} ${y - reach}l${side} ${side}m0 ${-side}l${-side} ${side}`, RED, 3)
}

export function star(x: number, y: number, size = 1, fill = YELLOW) {
  return place(
    x,
    y,
    { size },
    shape('M0 -11L3 -4L11 -3L5 2L7 10L0 6L-7 10L-5 2L-11 -3L-3 -4Z', fill)
  )
}

/** x and y are the middle. Unmirrored, the tail points down to the left. */
export function speech(x: number, y: number, size = 1, mirror = false) {
  const outline =
    'M-13 -13H13Q19 -13 19 -7V7Q19 13 13 13H-5L-16 21L-13 13Q-19 13 -19 7V-7Q-19 -13 -13 -13Z'
  return place(x, y, { size, mirror }, shape(outline, WHITE))
}

export function thought(x: number, y: number) {
  const cloud =
    'M-15 -10Q-12 -21 0 -17Q12 -22 16 -11Q27 -8 22 2Q26 14 13 14Q4 22 -5 15Q-19 19 -19 6Q-28 -3 -15 -10Z'
  return place(x, y, {}, shape(cloud, WHITE), circle(-9, 24, 2.5, WHITE))
}

export function bulb(x: number, y: number, size = 1) {
  return place(
    x,
    y,
    { size },
    shape('M-4 7C-4 2 -9 1 -9 -4A9 9 0 0 1 9 -4C9 1 4 2 4 7Z', YELLOW),
    box(-4, 7, 8, 5, WHITE, 1)
  )
}

export function clock(x: number, y: number, radius: number, ...face: string[]) {
  return (
    circle(x, y, radius, WHITE) +
    face.join('') +
    stroke(`M${x} ${y - radius * 0.7}V${y}l${radius * 0.45} ${radius * 0.25}`, BLACK, 2.5)
  )
}

export function door(x: number) {
  return box(x, 10, 26, 57, BROWN) + dot(x + 20, 40, 2)
}

export function house(x: number, y: number, size = 1) {
  return place(
    x,
    y,
    { size },
    box(-13, -4, 26, 22, WHITE, 0),
    shape('M-17 -4L0 -19L17 -4Z', RED),
    box(-4, 5, 8, 13, BROWN, 0)
  )
}
