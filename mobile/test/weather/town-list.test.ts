import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { findTowns } from '@/lib/weather/town-list'

const list = readFileSync(join(__dirname, '../../assets/towns.zip'))
const find = (typed, language = 'en') =>
  findTowns(list, typed, language).map(({ town }) => `${town.name}, ${town.area}`)

test.each([
  ['  LEEDS ', 'Leeds, United Kingdom'],
  ['edinb', 'Edinburgh, United Kingdom'],
  ['york', 'York, United Kingdom'],
  ['München', 'München, Germany'],
  ['muenchen', 'München, Germany'],
  ['munich', 'Munich, Germany'],
  ['giessen', 'Gießen, Germany'],
  ['st etienne', 'Saint-Étienne, France'],
  ['kings lynn', "King's Lynn, United Kingdom"],
  ['san sebastian spain', 'Donostia / San Sebastián, Spain'],
  ['hospitalet', "L'Hospitalet de Llobregat, Spain"],
  ['lodz', 'Łódź, Poland'],
  ['Springfield, IL', 'Springfield, United States (IL)'],
  ['london kanada', 'London, Canada'],
])('"%s" finds %s first', (typed, first) => {
  expect(find(typed)[0]).toBe(first)
})

test('a town comes with its place, its country in the user’s language and the unit used there', () => {
  expect(findTowns(list, 'berlin', 'fr')[0]).toEqual({
    town: { name: 'Berlin', area: 'Allemagne', latitude: 52.52, longitude: 13.41 },
    unit: 'celsius',
  })
  expect(findTowns(list, 'chicago', 'en')[0].unit).toBe('fahrenheit')
})

test('namesakes in one country can be told apart', () => {
  const newports = find('newport united kingdom').filter((town) => town.startsWith('Newport,'))
  expect(newports).toContain('Newport, United Kingdom (Cardiff)')
  expect(new Set(newports).size).toBe(3)
})

test.each(['', ' ?! ', '東京', 'constructor', 'qqqq'])('"%s" finds nothing', (typed) => {
  expect(find(typed)).toEqual([])
})
