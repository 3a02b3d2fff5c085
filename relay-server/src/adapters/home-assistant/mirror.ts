import { deserialize, serialize } from 'node:v8'
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib'
import { LRUCache } from 'lru-cache'
import type { Entity } from './entity'
import type { Registry } from './registry'

/** Any more would live long enough to reach the old heap, which is swept only when it has grown. */
const MAX_UNPACKED_HOMES = 2
const MAX_LOOSE_CHANGES = 40
const QUICK = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } }

export interface HomeView {
  readonly entities: ReadonlyMap<string, Entity>
  readonly registry: Registry
  readonly fahrenheit: boolean
}

type Copy = HomeView & { entities: Map<string, Entity> }

const unpacked = new LRUCache<object, Copy>({ max: MAX_UNPACKED_HOMES })

/**
 * The relay's copy of one home. A home is read for a moment every few seconds at most, so between
 * requests it is kept compressed, with its latest changes beside it.
 */
export function createMirror() {
  const changes = new Map<string, Entity | undefined>()
  let packed: Buffer
  let size = 0

  function pack(copy: Copy) {
    copy.registry.forEach(({ auxiliary }, entityId) => auxiliary && copy.entities.delete(entityId))
    const bytes = serialize(copy)
    size = bytes.length
    packed = brotliCompressSync(bytes, QUICK)
    changes.clear()
    unpacked.set(changes, copy)
  }

  function unpack() {
    // In one chunk, which halves what is left for the garbage collector.
    const chunkSize = size + constants.Z_MIN_CHUNK
    const copy: Copy = deserialize(brotliDecompressSync(packed, { chunkSize }))
    changes.forEach((entity, entityId) => apply(copy, entityId, entity))
    unpacked.set(changes, copy)
    return copy
  }

  const view = () => unpacked.get(changes) ?? unpack()
  pack({ entities: new Map(), registry: new Map(), fahrenheit: false })

  return {
    view: (): HomeView => view(),
    replace: (parts: Partial<Copy>) => pack({ ...view(), ...parts }),
    /** Undefined removes the entity. */
    change(entityId: string, entity: Entity | undefined) {
      changes.set(entityId, entity)
      const copy = unpacked.peek(changes)
      if (copy) apply(copy, entityId, entity)
      if (changes.size > MAX_LOOSE_CHANGES) pack(view())
    },
  }
}

function apply({ entities }: Copy, entityId: string, entity: Entity | undefined) {
  if (entity) entities.set(entityId, entity)
  else entities.delete(entityId)
}
