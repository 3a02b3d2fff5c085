import * as coreWords from './core-words'
import * as dailyLife from './daily-life'
import * as littleWords from './little-words'
import { toSvg } from './pen'

export const DRAWINGS = [coreWords, littleWords, dailyLife]
  .flatMap((groups) => Object.values(groups))
  .flatMap((group) => Object.entries(group))
  .map(([name, parts]) => ({ name, svg: toSvg(parts) }))
