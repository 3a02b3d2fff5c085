import { createContext } from 'react'
import type { IconShape } from '@/components/ui/icon'

export type MainAction = { label: string; icon: IconShape; onSelect(): void }

/** What a keyboard's finish key does. As a context, it can change while no other key renders. */
export const MainActionContext = createContext<MainAction | null>(null)
