import type { Language } from '@/lib/profile'
import { BACKUP_MANIFEST, type PickedFile } from '@/lib/transfer/archive/files'
import { forEachPaced, type Job, mapPaced, stepOf } from '@/lib/transfer/archive/job'
import { FILE_LIMITS, MEGABYTE } from '@/lib/transfer/archive/limits'
import { type Archive, isArchive, openArchive } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { batchOf, type FileBatch } from '@/lib/user-files'
import { audioPathFor, MAX_AUDIO_MEGABYTES } from './audio-file'
import { createNameReader } from './file-names'
import { keyOfWords, MAX_RECORDED_TEXT, type RecordingDraft } from './recording'

const MAX_FILES = 10_000
/** Text in UTF-16 begins as an MP3 does, and a photo or a film as an M4A does. */
const NOT_AUDIO = /\.(txt|csv|tsv|xml|ini|heic|avif|mov)$/i
const HIDDEN = /(^|\/)\._/

/** `folder` is the one that held it inside a zip, or is empty. */
export type BankEntry = RecordingDraft & { folder: string }

export type MessageBank = {
  entries: BankEntry[]
  files: FileBatch
  leftOut: { notAudio: number; unnamed: number; otherTakes: number }
}

type Source = Pick<Archive, 'paths'> & { unpack: FileBatch['read'] }
type Audio = { source: Source; name: string; file: string; size: number }

/** Audio files that are named by their words, loose or in zips. `known` is what the app says already. */
export async function readMessageBank(
  picked: PickedFile[],
  { language, known }: { language: Language; known: string[] },
  job: Job
): Promise<MessageBank> {
  const sources = await openSources(picked, stepOf(job, 0, 0.3))
  const { audio, notAudio } = await findAudio(sources, stepOf(job, 0.3, 0.9))
  if (audio.length === 0) throw new Refusal('noAudio', { limit: MAX_AUDIO_MEGABYTES })

  const names = audio.map(({ name }) => name)
  const texts = await mapPaced(names, stepOf(job, 0.9, 1), createNameReader(names, language, known))
  const named = audio
    .map((each, index) => ({ ...each, text: texts[index], key: keyOfWords(texts[index]) }))
    .filter(({ key, text }) => key && text.length <= MAX_RECORDED_TEXT)
  if (named.length === 0) throw new Refusal('noNamedAudio', { name: names[0] })

  // Of several takes, the one with the shortest name has no "(2)" or "copy" added to it.
  const best = new Map<string, (typeof named)[number]>()
  for (const take of named) {
    const rival = best.get(take.key)
    if (!rival || lengthOfName(take) < lengthOfName(rival)) best.set(take.key, take)
  }
  const kept = [...best.values()]
  return {
    entries: kept.map(({ text, file, name }) => ({
      text,
      file,
      folder: name.split('/').at(-2)?.replace(/_/g, ' ').trim() ?? '',
    })),
    files: batchOfAudio(kept),
    leftOut: {
      notAudio,
      unnamed: audio.length - named.length,
      otherTakes: named.length - kept.length,
    },
  }
}

function lengthOfName({ name }: Audio) {
  return name.length - name.lastIndexOf('/') - 1
}

async function openSources(picked: PickedFile[], job: Job) {
  const limits = { megabytes: FILE_LIMITS.archiveMegabytes, files: MAX_FILES }
  const bytesInAll = picked.reduce((sum, { size }) => sum + size, 0)
  if (bytesInAll > limits.megabytes * MEGABYTE) throw new Refusal('tooMuchAudio', limits)
  const sources: Source[] = []
  let count = 0
  await forEachPaced(picked, job, async ({ name, read }) => {
    const bytes = await read()
    const source = isArchive(bytes)
      ? openArchive(bytes)
      : { paths: new Set([name]), unpack: batchOf(new Map([[name, bytes]])).read }
    if (source.paths.has(BACKUP_MANIFEST)) throw new Refusal('backupNotBoards')
    if ((count += source.paths.size) > limits.files) throw new Refusal('tooMuchAudio', limits)
    sources.push(source)
  })
  return sources
}

async function findAudio(sources: Source[], job: Job) {
  const audio: Audio[] = []
  let seen = 0
  for (const [index, source] of sources.entries()) {
    const names = [...source.paths].filter((name) => !HIDDEN.test(name))
    seen += names.length
    const step = stepOf(job, index / sources.length, (index + 1) / sources.length)
    const candidates = names.filter((name) => !NOT_AUDIO.test(name))
    await source.unpack(candidates, step, async (name, bytes) => {
      const file = await audioPathFor(bytes, job)
      if (file) audio.push({ source, name, file, size: bytes.length })
    })
  }
  return { audio, notAudio: seen - audio.length }
}

/** A zip is unpacked a second time as it is stored, so that it is never in memory twice over. */
function batchOfAudio(audio: Audio[]): FileBatch {
  const byFile = new Map(audio.map((each) => [each.file, each]))
  return {
    sizes: new Map(audio.map(({ file, size }) => [file, size])),
    async read(files, job, visit) {
      const wanted = new Map<Source, Map<string, string>>()
      for (const { source, name, file } of files.map((file) => byFile.get(file)!)) {
        wanted.set(source, (wanted.get(source) ?? new Map<string, string>()).set(name, file))
      }
      for (const [index, [source, names]] of [...wanted].entries()) {
        const step = stepOf(job, index / wanted.size, (index + 1) / wanted.size)
        await source.unpack([...names.keys()], step, (name, bytes) =>
          visit(names.get(name)!, bytes)
        )
      }
    },
  }
}
