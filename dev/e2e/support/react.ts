import type { Page } from '@playwright/test'

/** Listens through the hook that React offers its developer tools. Call it before `launch`. */
export async function watchReact(page: Page) {
  await page.addInitScript(() => {
    const seen = (window.react = { commits: 0, rendered: [] })
    const knownProps = new WeakSet()
    function visit(first) {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const props = fiber.memoizedProps
        if (typeof fiber.type === 'string' && props['aria-label'] && !knownProps.has(props)) {
          knownProps.add(props)
          seen.rendered.push(props['aria-label'])
        }
        visit(fiber.child)
      }
    }
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_, root) {
        seen.commits++
        visit(root.current)
      },
    }
  })
  return {
    commits: (): Promise<number> => page.evaluate(() => react.commits),
    /** The names of the elements that have rendered since the last call. */
    rendered: (): Promise<string[]> => page.evaluate(() => react.rendered.splice(0)),
  }
}
