import Search from 'lucide-react-native/icons/search'
import { TextField } from './text-field'

type SearchFieldProps = {
  label: string
  value: string
  /** What to say while nothing is `found`. */
  noMatch: string
  found?: readonly unknown[]
  onChange(query: string): void
}

export function SearchField({ noMatch, found, ...field }: SearchFieldProps) {
  return <TextField {...field} icon={Search} error={found?.length === 0 ? noMatch : undefined} />
}
