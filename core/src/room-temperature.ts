/**
 * For someone who cannot add or throw off a blanket. `margin` is the least distance from the middle
 * of a band to its edges, for a thermostat that both heats and cools.
 */
export const SAFE_CELSIUS = { min: 16, max: 26, step: 0.5, margin: 1.5 }
export const SAFE_FAHRENHEIT = { min: 61, max: 79, step: 1, margin: 3 }
