import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { TextFile } from '@/lib/services'
import type { Files } from '@/lib/transfer/archive/files'
import { createJob, forEachPaced } from '@/lib/transfer/archive/job'
import { deviceDigest } from './digest'

/** Android passes each read through the Java heap, which a whole archive could exhaust. */
const READ_BYTES = 2 ** 21
const EXPORTS = 'exports'
/** Where expo-document-picker puts its copies. One that is refused unread stays there. */
const PICKED = 'DocumentPicker'
/** Where expo-audio records, on iOS and on Android. A take that a kill cuts off stays there. */
const RECORDED = ['ExpoAudio', 'Audio']

export const deviceFiles: Files = {
  pick: async () => (await pickFiles(false)).at(0) ?? null,
  pickMany: () => pickFiles(true),
  async share({ name, mimeType, chunks }) {
    // The receiving app may still be reading when the sheet closes, so the next export tidies up.
    removeCached(EXPORTS)
    const file = new File(Paths.cache, EXPORTS, name)
    file.create({ intermediates: true })
    await withHandle(file, FileMode.WriteOnly, chunks, (handle, chunk) => handle.writeBytes(chunk))
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },
  async sharePdf({ name, ...document }) {
    const { uri } = await printToFileAsync(document)
    const chunks = [await readAndRemove(new File(uri))]
    await deviceFiles.share({ name, mimeType: 'application/pdf', chunks })
  },
  removeCopies: async () => [EXPORTS, PICKED, ...RECORDED].forEach(removeCached),
  digest: deviceDigest,
}

async function pickFiles(multiple: boolean) {
  // Phones know no type for .obf or .obz, so a narrower filter would grey those files out.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, multiple })
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri)
    return { name, size: copy.size, read: () => readAndRemove(copy) }
  })
}

function removeCached(folder: string) {
  const directory = new Directory(Paths.cache, folder)
  if (directory.exists) directory.delete()
}

async function readAndRemove(file: File) {
  const bytes = new Uint8Array(file.size)
  const reads = Math.ceil(bytes.length / READ_BYTES)
  const offsets = Array.from({ length: reads }, (_, index) => index * READ_BYTES)
  await withHandle(file, FileMode.ReadOnly, offsets, (handle, offset) =>
    bytes.set(handle.readBytes(Math.min(READ_BYTES, bytes.length - offset)), offset)
  )
  file.delete()
  return bytes
}

async function withHandle<Piece>(
  file: File,
  mode: FileMode,
  pieces: Piece[],
  visit: (handle: FileHandle, piece: Piece) => void
) {
  const handle = file.open(mode)
  try {
    await forEachPaced(pieces, createJob(deviceDigest), (piece) => visit(handle, piece))
  } finally {
    handle.close()
  }
}

export function deviceTextFile(name: string): TextFile {
  const file = () => new File(Paths.document, name)
  return {
    read: async () => (file().exists ? file().text() : null),
    write: async (text) => file().write(text),
  }
}
