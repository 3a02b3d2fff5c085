export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value))

export function median(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b)
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
}
