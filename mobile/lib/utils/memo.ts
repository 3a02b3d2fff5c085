/** Keeps the answers of some work by name. Past `most` of them it starts afresh. */
export function createMemo<Answer>(most: number) {
  const answers = new Map<string, Answer>()
  return {
    answer(name: string, work: () => Answer) {
      if (answers.has(name)) return answers.get(name) as Answer
      if (answers.size >= most) answers.clear()
      const answer = work()
      answers.set(name, answer)
      return answer
    },
    clear: () => answers.clear(),
  }
}
