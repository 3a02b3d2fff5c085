import type { Language } from '@glancewell/core/contract/assistant'
import { decodeHTML } from 'entities'
import { parseFeed } from 'feedsmith'
import { LRUCache } from 'lru-cache'
import { request } from './http'
import type { OutboundAgents } from './types'

/** The top headlines as sentences: none when the feed fails, undefined when no feed is set. */
export type Headlines = (language: Language) => Promise<string[] | undefined>

const HEADLINE_COUNT = 4
const MAX_HEADLINE_LENGTH = 300
const FRESH_MS = 5 * 60_000

/** Reads the operator's RSS, Atom or JSON feeds. A language without one gets the English feed. */
export function createHeadlines(
  feeds: Partial<Record<Language, string>>,
  agents: OutboundAgents
): Headlines {
  const cache = new LRUCache<string, string[]>({
    max: 8,
    ttl: FRESH_MS,
    async fetchMethod(url) {
      const { data } = await request<string>(agents, { url, responseType: 'text', maxRedirects: 5 })
      return readHeadlines(data)
    },
  })
  return async (language) => {
    const url = feeds[language] ?? feeds.en
    return url ? cache.fetch(url).catch(() => []) : undefined
  }
}

function readHeadlines(text: string) {
  const { format, feed } = parseFeed(text)
  const titles =
    format === 'atom'
      ? feed.entries?.map((entry) => entry.title?.value)
      : feed.items?.map((item) => item.title)
  return (titles ?? [])
    .map(toPlainText)
    .filter((title) => title && title.length <= MAX_HEADLINE_LENGTH)
    .slice(0, HEADLINE_COUNT)
    .map((title) => (/[.!?…]$/.test(title) ? title : `${title}.`))
}

/** Many feeds put HTML in a title, which a voice would spell out. */
function toPlainText(title = '') {
  return decodeHTML(title.replace(/<\/?[a-z][^<>]*>/gi, ''))
    .replace(/\s+/g, ' ')
    .trim()
}
