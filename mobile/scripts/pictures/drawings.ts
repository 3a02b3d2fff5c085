import * as coreWords from './core-words'
import * as dailyLife from './daily-life'
import * as gridKeys from './grid-keys'
import * as littleWords from './little-words'
import { toSvg } from './pen'

export const DRAWINGS = [coreWords, littleWords, dailyLife, gridKeys]
  .flatMap((groups) => Object.values(groups))
  .flatMap((group) => Object.entries(group))
  .map(([name, parts]) => ({ name, svg: toSvg(parts) }))
