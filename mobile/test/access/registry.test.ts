import { expect, test, vi } from 'vitest'
import { createRegistry, SCREEN_LAYER } from '@/lib/access/registry'
import { keysOf, SIZE } from './drive'

test('a target cannot be reached or selected while any part around it is hidden', () => {
  const registry = createRegistry()
  const parts = { a: ['screen'], b: ['screen', 'card'] }
  for (const { id, rect, group, ...traits } of keysOf(['abC'])) {
    const place = { group, layer: SCREEN_LAYER, within: parts[id] }
    registry.register(id, { ...place, traits, measure: () => rect })
  }
  const inReach = () => [...registry.measure(SIZE, SCREEN_LAYER).byId.keys()].join('')
  const changed = vi.fn()
  registry.onChange(changed)

  const [showCard, showScreen] = ['card', 'screen'].map(registry.hide)
  expect([inReach(), registry.get('a')]).toEqual(['C', undefined])
  showScreen()
  expect([inReach(), registry.get('b')]).toEqual(['aC', undefined])
  showCard()
  expect(inReach()).toBe('abC')
  expect(changed).toHaveBeenCalledTimes(4)
})
