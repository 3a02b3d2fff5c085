import { EventEmitter } from 'node:events'

/** Those in this process who wait for news of a topic. */
export function createWatchers() {
  const topics = new EventEmitter().setMaxListeners(0)
  return {
    watch(topic: string, listener: () => void) {
      topics.on(topic, listener)
      return () => void topics.off(topic, listener)
    },
    wake: (topic: string) => void topics.emit(topic),
    wakeAll: () => topics.eventNames().forEach((topic) => topics.emit(topic)),
  }
}
