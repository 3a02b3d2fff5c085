import type { Choice, Page } from './choice'

/** One choice that opens others. A single choice stands for itself. */
export function groupOf(members: Choice[], opens: () => Page): Choice | undefined {
  if (members.length <= 1) return members[0]
  return { key: members.map(({ key }) => key).join(), label: '', members, opens }
}

/** Spreads choices over so many zones, in order. Each group that it makes opens onto `room`. */
export function deal(choices: Choice[], zones: number, room = zones): Page {
  return splitEvenly(choices, zones).map((part) => groupOf(part, () => deal(part, room)))
}

/** At most `count` runs. The first are the shorter, so what comes first is reached soonest. */
export function splitEvenly<Item>(items: Item[], count: number): Item[][] {
  const parts = Math.min(count, items.length)
  const shorter = parts - (items.length % parts)
  const startOf = (part: number) =>
    part * Math.floor(items.length / parts) + Math.max(0, part - shorter)
  return Array.from({ length: parts }, (_, part) => items.slice(startOf(part), startOf(part + 1)))
}

/**
 * Shows a page of up to four choices on two zones, a half at a time. Its last choice is the way to
 * the menu, and no other pair leaves the user with only two things that both act.
 */
export function halve(page: Page, back: Choice): Page {
  const choices = page.filter((choice) => choice !== undefined)
  if (choices.length <= 2) return [choices.at(-2), choices.at(-1)]
  const [[first, second], last] = [choices.slice(0, -2), choices.slice(-2)]
  const escapable = second?.effect ? groupOf([second, back], () => [second, back]) : second
  return [groupOf(choices.slice(0, -2), () => [first, escapable]), groupOf(last, () => last)]
}
