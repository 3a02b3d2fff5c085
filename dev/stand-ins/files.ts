import { getDocumentAsync } from 'expo-document-picker'
import { deviceDigest } from '@/lib/device/digest'
import type { Files } from '@/lib/transfer/archive/files'

let lastDownload = ''

/** The browser's file chooser, and a download in place of the share sheet. */
export const browserFiles: Files = {
  pick: async () => (await pickFiles(false)).at(0) ?? null,
  pickMany: () => pickFiles(true),
  async share({ name, mimeType, chunks }) {
    URL.revokeObjectURL(lastDownload)
    lastDownload = URL.createObjectURL(new Blob(chunks as BlobPart[], { type: mimeType }))
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click()
  },
  /** A browser makes a PDF only through its print dialog. */
  async sharePdf({ html }) {
    document.getElementById('printed')?.remove()
    const frame = Object.assign(document.createElement('iframe'), { id: 'printed', srcdoc: html })
    frame.style.cssText = 'position: fixed; visibility: hidden'
    frame.onload = () => frame.contentWindow?.print()
    document.body.append(frame)
  },
  removeCopies: async () => URL.revokeObjectURL(lastDownload),
  digest: deviceDigest,
}

async function pickFiles(multiple: boolean) {
  const { assets } = await getDocumentAsync({ base64: false, multiple })
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    }))
}
