/**
 * The dev server builds a bundle for each piece of Matter that the app imports, which is slow. This
 * fetches them all as one, once they are likely to be wanted. If it fails, the app still gets each.
 */
export function prefetchMatter() {
  import('./whole-controller').catch(() => undefined)
}
