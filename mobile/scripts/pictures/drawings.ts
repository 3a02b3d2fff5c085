import * as coreWords from './core-words'
import * as dailyLife from './daily-life'
import * as gridKeys from './grid-keys'
import * as littleWords from './little-words'
import * as mind from './mind'
import * as movements from './movements'
import { toSvg } from './pen'
import * as relations from './relations'

export const DRAWINGS = [coreWords, littleWords, dailyLife, movements, mind, relations, gridKeys]
  .flatMap((groups) => Object.values(groups))
  .flatMap((group) => Object.entries(group))
  .map(([name, parts]) => ({ name, svg: toSvg(parts) }))
