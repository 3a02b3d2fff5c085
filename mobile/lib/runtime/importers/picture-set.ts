import { SET_LIMITS } from '@/lib/picture-sets/picture-set'
import { readPictureSet } from '@/lib/picture-sets/read-picture-set'
import { pictureSetStore } from '@/lib/stores/picture-sets'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { FoundOf } from '@/lib/transfer/found'
import type { Importer } from './importer'

export const pictureSetImporter: Importer<FoundOf<'pictureSet'>> = {
  async read(app, file, job) {
    const sets = await pictureSetStore(app).getState().load()
    if (sets.length >= SET_LIMITS.sets) throw new Refusal('tooManySets', { limit: SET_LIMITS.sets })
    const packed = await readPictureSet(file, job)
    const earlier = sets.find(({ id }) => id === packed.set.id)
    if (earlier) throw new Refusal('setIsHere', { name: earlier.name })
    return { kind: 'pictureSet', ...packed }
  },
  store: (app, packed, job) => pictureSetStore(app).getState().add(packed, job),
}
