import { ChangeCard, type Count } from './change-card'

type Kind = Count['kind']

export function CountCard({
  label,
  counts,
}: {
  label: string
  counts: Partial<Record<Kind, number>>
}) {
  const lines = (Object.keys(counts) as Kind[]).map((kind) => ({
    kind,
    count: counts[kind] ?? 0,
    names: [],
  }))
  return <ChangeCard label={label} lines={lines.filter(({ count }) => count > 0)} />
}
