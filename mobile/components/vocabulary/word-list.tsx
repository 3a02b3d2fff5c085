import { type ReactNode, useState } from 'react'
import { SearchField } from '@/components/keyboard/search-field'
import { Pager } from '@/components/ui/pager'
import { WORD_CELL } from '@/components/ui/word-card'

const WORTH_A_SEARCH = 16

type WordListProps<Item> = {
  items: readonly Item[]
  find(query: string): readonly Item[]
  search: { label: string; noMatch: string }
  renderItem(item: Item): ReactNode
  footer?: ReactNode
}

/** Pages of `WordCard`s, with a search field once there are many. */
export function WordList<Item extends { id: string }>(props: WordListProps<Item>) {
  const { items, find, search, ...pager } = props
  const [query, setQuery] = useState('')
  const searchable = items.length > WORTH_A_SEARCH
  const found = searchable && query ? find(query) : items

  return (
    <>
      {searchable && <SearchField {...search} value={query} found={found} onChange={setQuery} />}
      <Pager key={query} {...pager} items={found} keyOf={({ id }) => id} cell={WORD_CELL} />
    </>
  )
}
