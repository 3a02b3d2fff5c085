import { createRecall } from './recall'

type Favourite = { text: string; useCount: number }

/** Saving a phrase says as much as having repeated it. */
const USES_OF_SAVING = 2

/** Recall that follows the list of favourites, at the cost of only what has changed. */
export function createFavouriteRecall() {
  const { add, find } = createRecall()
  let counted: readonly Favourite[] = []

  return {
    find,
    /** Takes in up to `most` of the changes, and tells whether that was all of them. */
    follow(favourites: readonly Favourite[], most = Infinity) {
      const shared = Math.min(counted.length, favourites.length)
      let start = 0
      while (start < shared && same(counted[start], favourites[start])) start++
      let [oldEnd, newEnd] = [counted.length, favourites.length]
      while (
        oldEnd > start &&
        newEnd > start &&
        same(counted[oldEnd - 1], favourites[newEnd - 1])
      ) {
        oldEnd--
        newEnd--
      }

      const gone = counted.slice(start, Math.min(oldEnd, start + most))
      const added = favourites.slice(start, Math.min(newEnd, start + most))
      for (const { text, useCount } of gone) add(text, -USES_OF_SAVING - useCount)
      for (const { text, useCount } of added) add(text, USES_OF_SAVING + useCount)
      const done = Math.max(oldEnd, newEnd) <= start + most
      counted = done
        ? favourites
        : favourites.slice(0, start + added.length).concat(counted.slice(start + gone.length))
      return done
    },
  }
}

function same(a: Favourite, b: Favourite) {
  return a === b || (a.text === b.text && a.useCount === b.useCount)
}
