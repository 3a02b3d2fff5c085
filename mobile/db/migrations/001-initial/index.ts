import { assistantTables } from './assistant'
import { coreTables } from './core'
import { phraseTables } from './phrases'
import { supportTables } from './support'
import { symbolTables } from './symbols'
import { wordTables } from './words'

export const initial = [
  coreTables,
  phraseTables,
  wordTables,
  symbolTables,
  assistantTables,
  supportTables,
].join('\n')
