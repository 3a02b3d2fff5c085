import { AUDIO_TYPES, audioPathFor } from '@/lib/recordings/audio-file'
import { keyOfWords, type RecordingDraft } from '@/lib/recordings/recording'
import { type Tile, wordsOf } from '@/lib/symbols/tile'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { loadBoardFiles } from './board-files'
import type { BoardPackage } from './board-package'
import type { BoardFile } from './format'

/** The recordings by the key of their words, and the way to their files. */
export type SoundSource = {
  recordings: Map<string, RecordingDraft>
  read(file: string): Promise<Uint8Array | null>
}

/** `lost` counts the tiles whose sound is missing, has no words, or differs from another of theirs. */
export async function loadSounds(wanted: Map<Tile, BoardFile>, source: BoardPackage, job: Job) {
  const loaded = new Map<BoardFile, { file: string; bytes: Uint8Array }>()
  const sounds = [...new Set(wanted.values())]
  await loadBoardFiles('sounds', sounds, source, job, async (bytes, users) => {
    const file = await audioPathFor(bytes, job)
    if (file) users.forEach((sound) => loaded.set(sound, { file, bytes }))
    return file !== null
  })

  const kept = new Map<string, RecordingDraft & { bytes: Uint8Array }>()
  let lost = 0
  for (const [tile, sound] of wanted) {
    const [key, audio] = [keyOfTile(tile), loaded.get(sound)]
    if (key && audio && !kept.has(key)) kept.set(key, { ...audio, text: tile.spokenText })
    if (!audio || kept.get(key)?.file !== audio.file) lost++
  }
  return { recordings: [...kept.values()], lost }
}

/** Adds each tile's recording to an archive, once, and gives the entry that its board lists. */
export async function packSounds(
  tiles: Tile[],
  { recordings, read }: SoundSource,
  add: (path: string, bytes: Uint8Array) => void,
  job: Job
) {
  const byFile = new Map<string, { id: string; path: string; content_type: string }>()
  const byTile = new Map<Tile, { id: string; path: string }>()
  await forEachPaced(recordings.size > 0 ? tiles : [], job, async (tile) => {
    const file = recordings.get(keyOfTile(tile))?.file
    if (!file) return
    if (!byFile.has(file)) {
      const bytes = await read(file)
      if (!bytes) return
      const [number, extension] = [byFile.size + 1, file.split('.')[1]]
      const path = `sounds/${number}.${extension}`
      byFile.set(file, { id: `sound-${number}`, path, content_type: AUDIO_TYPES[extension] })
      add(path, bytes)
    }
    byTile.set(tile, byFile.get(file)!)
  })
  return byTile
}

/** A key that spells has no words: the sound of the letter "a" is not the word "a". */
function keyOfTile(tile: Tile) {
  return tile.action === 'spell' ? '' : keyOfWords(wordsOf(tile))
}
