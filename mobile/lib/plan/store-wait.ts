export const STORE_WAIT_MS = 20_000

/** For questions that show no sheet. A store that never answers counts as unreachable. */
export function withinStoreWait<Answer>(question: Promise<Answer>) {
  return new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(reject, STORE_WAIT_MS, new Error('The store did not answer'))
    question.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
