/** This page as the relay would now give it, or undefined when the relay does not answer. */
export async function fetchPage() {
  try {
    const response = await fetch(location.href, { signal: AbortSignal.timeout(10_000) })
    if (response.ok) return new DOMParser().parseFromString(await response.text(), 'text/html')
  } catch {
    return undefined
  }
}
