import { strFromU8 } from 'fflate'
import type { Language } from '@/lib/profile'
import { defineStore } from '@/lib/runtime/app'
import type { PictureFile } from '@/lib/symbols/photos'
import { photoExtension, photoPathOf, type Picture } from '@/lib/symbols/picture'
import { openPicturePack, type PicturePack } from '@/lib/symbols/picture-pack'
import { createSymbolSearch, type SymbolSearch } from '@/lib/symbols/search'
import { starterPictureWords } from '@/lib/symbols/starter'

type PictureState = {
  /** An address for an image view, if that takes no waiting. Null for a picture that is missing. */
  peek(picture: Picture): string | null | undefined
  locate(picture: Picture): Promise<string | null>
  read(picture: Picture): Promise<PictureFile | null>
  openSearch(language: Language): Promise<SymbolSearch>
}

export const pictureStore = defineStore<PictureState>(({ services }) => () => {
  const addresses = new Map<Picture, string | null>()
  const searches: Partial<Record<Language, SymbolSearch>> = {}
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
    if (pack && !addresses.has(picture) && !photoPathOf(picture)) {
      const svg = pack.svg(picture)
      addresses.set(picture, svg && `data:image/svg+xml;base64,${btoa(strFromU8(svg, true))}`)
    }
    return addresses.get(picture)
  }

  return {
    peek,
    async locate(picture) {
      const path = photoPathOf(picture)
      if (!path) return openPack().then(() => peek(picture) ?? null)
      const address = await services.userFiles.locate(path)
      // A missing file is not remembered, since a restore may yet bring it.
      if (address) addresses.set(picture, address)
      return address
    },
    async read(picture) {
      const path = photoPathOf(picture)
      const bytes = path ? await services.userFiles.read(path) : (await openPack()).svg(picture)
      return bytes && { bytes, extension: path ? photoExtension(path) : 'svg' }
    },
    async openSearch(language) {
      const { words } = await openPack()
      return (searches[language] ??= createSymbolSearch([
        ...starterPictureWords(language),
        ...words(language),
      ]))
    },
  }
})
