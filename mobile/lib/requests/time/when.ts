import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { TIME_UNITS } from '../mood'
import { has, is, isNumber, type Token } from '../tokens'
import { FEASTS } from '../words/meanings'

const UNIT_MS = { seconds: 1000, minutes: MINUTE_MS, hours: HOUR_MS, days: DAY_MS }

/** "10 minutes", "half an hour", "1 h 30", "hora y media". */
export function readDuration(tokens: Token[]) {
  const used: Token[] = []
  let ms = 0
  for (const token of tokens) {
    const unit = TIME_UNITS.find((each) => is(token, each))
    if (!unit) continue
    const before = amountBeside(token, 'before', used)
    const after = amountBeside(token, 'after', used)
    const trailsAlone = after.tokens.length > 0 && !is(after.tokens.at(-1)?.after, TIME_UNITS)
    const trailing = trailsAlone && (unit === 'hours' || after.whole === 0) ? after : undefined
    const isOne = is(token.before, ['article', 'in', 'of']) && !is(token.before, 'repeating')
    const count = before.whole + before.part || Number(isOne)
    if (count === 0) continue
    ms += (count + (trailing?.part ?? 0)) * UNIT_MS[unit] + (trailing?.whole ?? 0) * MINUTE_MS
    used.push(token, ...before.tokens, ...(trailing?.tokens ?? []))
  }
  return used.length > 0 ? { ms: Math.round(ms), used } : undefined
}

function amountBeside(unit: Token, side: 'before' | 'after', taken: Token[]) {
  const amount = { whole: 0, part: 0, tokens: [] as Token[] }
  const passed: Token[] = []
  for (let token = unit[side]; token && !taken.includes(token); token = token[side]) {
    passed.push(token)
    if (is(token, ['half', 'quarter'])) amount.part = is(token, 'half') ? 0.5 : 0.25
    else if (is(token, ['article', 'of', 'and'])) continue
    else if (is(token, 'number')) amount.whole = token.value ?? 0
    else break
    amount.tokens = [...passed]
    if (amount.whole) break
  }
  return amount
}

/** "At 3", "15:30", "ten past six", "halb acht". It gives two times if either half of the day fits. */
export function readClock(tokens: Token[]) {
  const face = tokens.map(readFace).find(Boolean)
  if (!face || face.minutes >= 1440 + 60) return undefined
  const dayParts = tokens.filter(
    (token) =>
      is(token, ['am', 'pm']) && (!is(token, 'copula') || face.used.includes(token.before ?? token))
  )
  const used = [...face.used, ...dayParts]
  const morning = (face.minutes + 720) % 720
  if (face.isFixed) return { times: [face.minutes % 1440], used }
  if (dayParts.length === 0) return { times: [morning, morning + 720], used }
  return { times: [has(dayParts, 'pm') ? morning + 720 : morning], used }
}

/** The minutes since midnight of a time that starts at this token. */
function readFace(first: Token) {
  if (is(first, ['noon', 'midnight']) && !is(first.before, 'oClock')) {
    return { minutes: is(first, 'noon') ? 720 : 0, isFixed: true, used: [first] }
  }
  const { before, after } = first
  // French writes "à 3 heures" for a time, and "dans 3 heures" for a wait.
  const isOClock =
    is(after, 'oClock') && (!is(after, 'hours') || is(before, ['to', 'tomorrow', 'weekday']))
  const isAt = is(before, 'at') && !is(after, TIME_UNITS)
  if (!isOClock && !isAt && !is(first, 'timeOfDay') && !is(after, ['am', 'pm'])) return undefined

  // English and German put the minutes first, and "halb" is its own link.
  const link = is(first, 'clockTo') ? first : after
  const leading = minutesIn(first)
  if (
    link &&
    leading &&
    is(link, ['clockPast', 'clockTo']) &&
    !is(link, ['and', 'less']) &&
    link.after &&
    is(link.after, 'number')
  ) {
    const hour = link.after.value ?? 0
    const minutes = hour * 60 + (is(link, 'clockTo') ? -leading : leading)
    return { minutes, isFixed: hour > 12, used: [first, link, link.after] }
  }

  if (!is(first, ['number', 'timeOfDay'])) return undefined
  const [hour, written] = /^\d/.test(first.word)
    ? first.word.split(/[:.,]/).map(Number)
    : [first.value ?? 0]
  if (written > 59) return undefined
  const used = after && is(after, 'oClock') ? [first, after] : [first]
  const trailing =
    written === undefined ? readTrailingMinutes(used[used.length - 1].after) : undefined
  return {
    minutes: hour * 60 + (written ?? trailing?.minutes ?? 0),
    isFixed: hour > 12 || first.word.startsWith('0'),
    used: [...used, ...(trailing?.used ?? [])],
  }
}

/** The end of "7 30", "siete y media" or "sept heures moins le quart". */
function readTrailingMinutes(next: Token | undefined) {
  if (!next) return undefined
  const used = [next]
  if (is(next, ['and', 'less']) && next.after) used.push(next.after)
  if (used.length > 1 && is(next.after, 'article') && next.after?.after) used.push(next.after.after)
  const minutes = minutesIn(used[used.length - 1])
  return minutes && minutes < 60
    ? { minutes: is(next, 'less') ? -minutes : minutes, used }
    : undefined
}

function minutesIn(token: Token) {
  if (is(token, 'half')) return 30
  if (is(token, 'quarter')) return 15
  return isNumber(token) ? token.value : undefined
}

/** The start of the day that the words name: the next such day, unless they give a year. */
export function readDay(tokens: Token[], now: number) {
  const today = new Date(now)
  today.setHours(0, 0, 0, 0)

  const written = tokens.map(readDate).find(Boolean)
  if (written) {
    const year = tokens.find(
      (token) => isNumber(token) && token.value >= 1900 && token.value < 3000
    )
    const dateIn = (inYear: number) => new Date(inYear, written.month, written.day)
    const hasPassed = dateIn(today.getFullYear()) < today
    const date = dateIn(year?.value ?? today.getFullYear() + Number(hasPassed))
    if (date.getDate() !== written.day) return undefined
    return { date, used: year ? [...written.used, year] : written.used }
  }

  const named = tokens.filter((token) => is(token, ['today', 'tomorrow', 'yesterday', 'weekday']))
  const word = named.find((token) => !is(token, 'weekday')) ?? named.at(0)
  if (!word) return undefined
  const untilWeekday = ((Number(word.value) - today.getDay() + 6) % 7) + 1
  const ahead = is(word, 'weekday')
    ? untilWeekday
    : Number(is(word, 'tomorrow')) - Number(is(word, 'yesterday'))
  today.setDate(today.getDate() + ahead)
  return { date: today, used: named }
}

function readDate(token: Token) {
  if (is(token, 'feast')) {
    const [month, day] = FEASTS[Number(token.value)]
    return { month: month - 1, day, used: [token] }
  }
  if (!is(token, 'month')) return undefined
  const day = [nearestNumber(token, 'before'), nearestNumber(token, 'after')].find(
    (each) => each && each.value <= 31
  )
  return day && { month: Number(token.value), day: day.value, used: [token, day] }
}

function nearestNumber(month: Token, side: 'before' | 'after') {
  let token = month[side]
  while (token && is(token, ['filler', 'of', 'article', 'break'])) token = token[side]
  return isNumber(token) ? token : undefined
}
