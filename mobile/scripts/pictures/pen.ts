/** OpenMoji's palette, canvas and line, so that our drawings sit well beside its pictures. */
export const WHITE = '#ffffff'
export const BLACK = '#000000'
export const SKY = '#92d3f5'
export const BLUE = '#61b2e4'
export const RED = '#ea5a47'
export const LIME = '#b1cc33'
export const GREEN = '#5c9e31'
export const YELLOW = '#fcea2b'
export const ORANGE = '#f4aa41'
export const PINK = '#ffa7c0'
export const PURPLE = '#b399c8'
export const BROWN = '#a57939'
export const GREY = '#d0cfce'
export const SLATE = '#3f3f3f'

/** SVG elements, back to front, by the name that follows `drawing:` in a tile's picture. */
export type Drawings = Record<string, string[]>

export function toSvg(parts: string[]) {
  const pen = `fill="none" stroke="${BLACK}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`
  return `<svg viewBox="0 0 72 72" xmlns="http://www.w3.org/2000/svg"><g ${pen}>${parts.join('')}</g></svg>`
}

export function shape(path: string, fill: string, width?: number) {
  return `<path d="${path}" fill="${fill}"${width === undefined ? '' : ` stroke-width="${width}"`}/>`
}

export function line(path: string) {
  return `<path d="${path}"/>`
}

export function stroke(path: string, colour: string, width: number) {
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}"/>`
}

/** A thick line with an outline, as for an arm. */
export function band(path: string, colour: string, width = 5) {
  return stroke(path, BLACK, width + 4) + stroke(path, colour, width)
}

export function dashed(...parts: string[]) {
  return `<g stroke-dasharray="2.5 4.5">${parts.join('')}</g>`
}

export function circle(x: number, y: number, radius: number, fill = 'none') {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`
}

export function dot(x: number, y: number, radius = 1.4, fill = BLACK) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="none"/>`
}

export function box(x: number, y: number, width: number, height: number, fill: string, round = 2) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`
}

export type Pose = { size?: number; turn?: number; mirror?: boolean }

/** Moves parts that were drawn around the origin. Their line keeps its width. */
export function place(x: number, y: number, pose: Pose, ...parts: string[]) {
  const { size = 1, turn = 0, mirror } = pose
  const transform = `translate(${x} ${y}) rotate(${turn}) scale(${mirror ? -size : size} ${size})`
  return `<g transform="${transform}" stroke-width="${2 / size}">${parts.join('')}</g>`
}

export function arrow(fromX: number, fromY: number, x: number, y: number, fill = RED, size = 1) {
  const length = Math.hypot(x - fromX, y - fromY) / size
  const turn = (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI
  return place(x, y, { turn, size }, shape(`M0 0L-9 -7.5V-3H${-length}V3H-9V7.5Z`, fill))
}

/** The path ends at x and y, heading `turn` degrees clockwise from the right. */
export function bentArrow(path: string, x: number, y: number, turn: number, fill = RED) {
  const tip = place(x, y, { turn }, shape('M9 0L0 -7.5V7.5Z', fill))
  return stroke(path, BLACK, 8) + tip + stroke(path, fill, 4)
}

export function questionMark(x: number, y: number, size = 1) {
  const hook = stroke('M-5 -5C-5 -12 6 -12 5.5 -5C5 -1 0 -1 0 3', BLACK, 3.2)
  return place(x, y, { size }, hook, dot(0, 9, 2))
}

export function tick(x: number, y: number, size = 1) {
  return place(x, y, { size }, shape('M-11 1L-7 -3L-3 1L7 -10L11 -6L-3 9Z', LIME))
}

export function heart(x: number, y: number, size = 1) {
  const outline = 'M0 10C-16 0 -10 -13 0 -5C10 -13 16 0 0 10Z'
  return place(x, y, { size }, shape(outline, RED))
}

export function painBurst(x: number, y: number, size = 1) {
  const outline =
    'M0 -11L3 -5L9 -8L6 -2L12 1L6 3L8 10L2 6L-1 12L-3 6L-10 8L-6 2L-12 -2L-5 -3L-7 -9L-2 -6Z'
  return place(x, y, { size }, shape(outline, RED))
}
