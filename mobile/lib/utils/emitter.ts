export type Unsubscribe = () => void

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    on(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
