import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { describeRefusal } from '@/lib/transfer/archive/refusal'
import type { FoundOf } from '@/lib/transfer/found'
import type { ListChoices, WordList } from '@/lib/transfer/word-list'
import { type EntryUse, type ListEntry, nextUse } from '@/lib/transfer/word-list/entries'

type Reading = { list: WordList; wanted: ListChoices; refusal?: string }

/** A list as the supporter has corrected it so far. */
export function useListReview(found: FoundOf<'list'>) {
  const { i18n } = useTranslation()
  const [reading, setReading] = useState<Reading>({ list: found, wanted: {} })
  // By lower case, so that a correction outlasts the choice of capitals.
  const [uses, setUses] = useState(new Map<string, EntryUse>())
  const { list, refusal } = reading
  const entries = useMemo(
    () =>
      list.entries.map((each) => ({ ...each, use: uses.get(each.text.toLowerCase()) ?? each.use })),
    [list, uses]
  )

  return {
    list,
    entries,
    /** Why the last choice could not be taken. */
    refusal,
    choose(choice: ListChoices) {
      const wanted = { ...reading.wanted, ...choice }
      try {
        setReading({ list: found.reread(wanted), wanted })
      } catch (cause) {
        setReading({ ...reading, refusal: describeRefusal(cause, i18n) })
      }
    },
    changeUse: (entry: ListEntry) =>
      setUses(new Map(uses).set(entry.text.toLowerCase(), nextUse(entry))),
  }
}
