import { useMemo, useRef, useState } from 'react'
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
  const [busy, setBusy] = useState(false)
  const beingRead = useRef<ListChoices | null>(null)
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
    /** A long list is being read again, so the entries do not yet show the last choice. */
    busy,
    async choose(choice: ListChoices) {
      const wanted = { ...(beingRead.current ?? reading.wanted), ...choice }
      beingRead.current = wanted
      const isLatest = () => beingRead.current === wanted
      const next = await found
        .reread(wanted, () => isLatest() && setBusy(true))
        .then((reread) => ({ list: reread, wanted }))
        .catch((cause) => ({ ...reading, refusal: describeRefusal(cause, i18n) }))
      if (!isLatest()) return
      beingRead.current = null
      setReading(next)
      setBusy(false)
    },
    changeUse: (entry: ListEntry) =>
      setUses(new Map(uses).set(entry.text.toLowerCase(), nextUse(entry))),
  }
}
