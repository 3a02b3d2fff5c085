import { placeInSet, wordsOfSet } from '@/lib/picture-sets/picture-set'
import type { Language } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import type { PictureFile } from '@/lib/symbols/photos'
import { photoExtension, photoPathOf, type Picture } from '@/lib/symbols/picture'
import { toDataUri } from '@/lib/symbols/picture-file'
import { openPicturePack, type PicturePack } from '@/lib/symbols/picture-pack'
import { createSymbolSearch, type SymbolSearch } from '@/lib/symbols/search'
import { starterPictureWords } from '@/lib/symbols/starter'
import { openArchive } from '@/lib/transfer/archive/read-archive'
import { pictureSetStore } from './picture-sets'

/** Such an address holds the whole picture, so only a few pages of search results are kept. */
const SET_ADDRESSES = 300

type PictureState = {
  /** An address for an image view, if that takes no waiting. Null for a picture that is missing. */
  peek(picture: Picture): string | null | undefined
  locate(picture: Picture): Promise<string | null>
  read(picture: Picture): Promise<PictureFile | null>
  /** Among the pictures that come with the app. */
  openSearch(language: Language): Promise<SymbolSearch>
  /** Among those and the imported sets, which come first. */
  openSearchWithSets(language: Language): Promise<SymbolSearch>
}

export const pictureStore = defineStore<PictureState>((app) => () => {
  const { services } = app
  const addresses = new Map<Picture, string | null>()
  const searches: Partial<Record<Language, SymbolSearch>> = {}
  const shownFromSets: Picture[] = []
  let pack: PicturePack | undefined
  let opening: Promise<PicturePack> | undefined

  function openPack() {
    opening ??= services
      .readPicturePack()
      .then((archive) => (pack = openPicturePack(archive)))
      .catch((cause) => {
        opening = undefined
        throw cause
      })
    return opening
  }

  function peek(picture: Picture) {
    if (pack && !addresses.has(picture) && !photoPathOf(picture) && !placeInSet(picture)) {
      const svg = pack.svg(picture)
      addresses.set(picture, svg && toDataUri({ bytes: svg, extension: 'svg' }))
    }
    return addresses.get(picture)
  }

  async function read(picture: Picture): Promise<PictureFile | null> {
    const place = placeInSet(picture)
    if (place) {
      const part = await services.userFiles.read(place.path)
      return (
        part && {
          bytes: openArchive(part).read(place.entry),
          extension: photoExtension(place.entry),
        }
      )
    }
    const path = photoPathOf(picture)
    const bytes = path ? await services.userFiles.read(path) : (await openPack()).svg(picture)
    return bytes && { bytes, extension: path ? photoExtension(path) : 'svg' }
  }

  async function locateInSet(picture: Picture) {
    const file = await read(picture)
    if (!file) return null
    const address = toDataUri(file)
    addresses.set(picture, address)
    if (shownFromSets.push(picture) > SET_ADDRESSES) addresses.delete(shownFromSets.shift()!)
    return address
  }

  async function bundledWords(language: Language) {
    return [...starterPictureWords(language), ...(await openPack()).words(language)]
  }

  return {
    peek,
    read,
    async locate(picture) {
      if (placeInSet(picture)) return locateInSet(picture)
      const path = photoPathOf(picture)
      if (!path) return openPack().then(() => peek(picture) ?? null)
      const address = await services.userFiles.locate(path)
      // A missing file is not remembered, since a restore may yet bring it.
      if (address) addresses.set(picture, address)
      return address
    },
    openSearch: async (language) =>
      (searches[language] ??= createSymbolSearch(await bundledWords(language))),
    async openSearchWithSets(language) {
      const { load } = pictureSetStore(app).getState()
      const sets = (await load().catch(app.log.catching('read picture sets'))) ?? []
      return createSymbolSearch([...sets.flatMap(wordsOfSet), ...(await bundledWords(language))])
    },
  }
})
