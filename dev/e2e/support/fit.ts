import type { Page } from '@playwright/test'
import { type App, modelLoaded } from './app'

/** The five sizes in German, whose labels are longest, and the tightest ones in the rest. */
const VIEWS = [
  { width: 390, height: 844, language: 'en', theme: 'light', textScale: 1 },
  { width: 390, height: 844, language: 'de', theme: 'dark', textScale: 1 },
  { width: 360, height: 640, language: 'de', theme: 'light', textScale: 1 },
  { width: 360, height: 640, language: 'fr', theme: 'sunlight', textScale: 1 },
  { width: 360, height: 640, language: 'de', theme: 'light', textScale: 1.5 },
  { width: 820, height: 1180, language: 'de', theme: 'sunlight', textScale: 1.5 },
  { width: 1180, height: 820, language: 'de', theme: 'light', textScale: 1 },
  { width: 844, height: 390, language: 'es', theme: 'dark', textScale: 1 },
  { width: 844, height: 390, language: 'de', theme: 'light', textScale: 1.5 },
]

const MOST_PAGES = 8

/** Needs a paused clock. `onView` runs once in each view, on the page that was open. */
export async function misfits({ page }: App, onView?: () => Promise<unknown>) {
  const { language, theme } = await page.evaluate(() => glancewell.profile().profile)
  const original = { ...page.viewportSize(), language, theme, textScale: 1 }
  const faults = new Set<string>()

  for (const view of VIEWS) {
    await show(page, view)
    await onView?.()
    const pages = await page.evaluate(countPages)
    const turns = pages > 1 && pages <= MOST_PAGES ? pages : 0
    for (let turn = 0; turn < Math.max(1, turns); turn++) {
      const name = `${view.width}x${view.height} ${view.language} text x${view.textScale}`
      for (const fault of await page.evaluate(findMisfits)) faults.add(`${name}: ${fault}`)
      if (turns) await page.evaluate(() => nextPage()?.click())
    }
  }
  await show(page, original)
  return [...faults]
}

async function show(page: Page, { width, height, textScale, ...settings }) {
  await page.setViewportSize({ width, height })
  await page.evaluate((scale) => glancewell.setSystemTextScale(scale), textScale)
  await page.evaluate((change) => glancewell.profile().update(change), settings)
  await modelLoaded(page)
  // A size travels down one level of measured views with each frame, and then a timer.
  for (let last = '', now = 'unknown'; now !== last;) {
    last = now
    await page.evaluate(
      () => new Promise((painted) => new ResizeObserver(painted).observe(document.body))
    )
    await page.clock.runFor(20)
    now = await page.evaluate(() => document.body.innerHTML)
  }
}

function countPages() {
  window.nextPage = () =>
    [...document.querySelectorAll('[data-testid=next-page]')].find(
      (button) =>
        !button.closest('[aria-hidden=true]') &&
        button.checkVisibility({ visibilityProperty: true })
    )
  return Number(nextPage()?.previousSibling.textContent.match(/\d+$/)?.[0] ?? 1)
}

/** Runs in the page. */
function findMisfits() {
  const CONTROLS = 'button, [role=tab], [role=radio], [role=switch]'
  const shown = (element) =>
    !element.closest('[aria-hidden=true]') &&
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true })
  const hasText = (element) => [...element.childNodes].some((node) => node.data?.trim())
  const things = [...document.querySelectorAll('#root *')]
    .filter((element) => (element.matches(CONTROLS) || hasText(element)) && shown(element))
    .map((element) => ({
      element,
      control: element.matches(CONTROLS),
      name: JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 40)),
      box: element.getBoundingClientRect(),
      floats: element.closest('[data-testid=floating]'),
    }))
  const within = (inner, outer) =>
    inner.left > outer.left - 2 &&
    inner.right < outer.right + 2 &&
    inner.top > outer.top - 2 &&
    inner.bottom < outer.bottom + 2
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2

  const breaksAWord = (element) =>
    [...element.childNodes].some((node) =>
      [...(node.data?.matchAll(/\p{L}+/gu) ?? [])].some(({ 0: word, index }) => {
        const range = new Range()
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
      })
    )

  return things.flatMap(({ element, control, name, box, floats }, index) => {
    const frame = element.parentElement.closest(`${CONTROLS}, .border`) ?? document.body
    const phoneKey =
      Math.min(innerWidth, innerHeight) < 600 && element.closest('[data-testid=keyboard-qwerty]')
    const cut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 3
    return [
      !within(box, document.body.getBoundingClientRect()) && `${name} leaves the screen`,
      !within(box, frame.getBoundingClientRect()) && `${name} spills out of its frame`,
      !control && cut && `${name} is cut`,
      hasText(element) &&
        parseFloat(getComputedStyle(element).fontSize) < 11 &&
        `${name} is smaller than 11 pt`,
      breaksAWord(element) && `${name} breaks a word`,
      control &&
        !phoneKey &&
        Math.min(element.offsetWidth, element.offsetHeight) < 47 &&
        `${name} is under 48 pt`,
      ...things
        .slice(index + 1)
        .filter((other) => other.floats === floats && !element.contains(other.element))
        .map((other) => overlap(box, other.box) && `${name} overlaps ${other.name}`),
    ].filter(Boolean)
  })
}
