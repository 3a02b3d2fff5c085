/// <reference path="./audio-type.d.ts" />
import audioType from 'audio-type'
import type { Job } from '@/lib/transfer/archive/job'
import { MEGABYTE } from '@/lib/transfer/archive/limits'

/** In a backup, `recordings/` holds the table's rows. */
export const RECORDING_FOLDER = 'audio'
export const MAX_AUDIO_MEGABYTES = 20

/** Only what both iOS and Android play, since a backup may move from one to the other. */
export const AUDIO_TYPES: Record<string, string> = {
  wav: 'audio/wav',
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  flac: 'audio/flac',
}

/** Named by its contents, so equal files are kept once. Null for what is too large, or no such audio. */
export async function audioPathFor(bytes: Uint8Array, { digest }: Pick<Job, 'digest'>) {
  // The library reads from the start of a view's whole buffer, so it gets a copy.
  const extension = audioType(Uint8Array.from(bytes.subarray(0, 64))) ?? ''
  if (!AUDIO_TYPES[extension] || bytes.length > MAX_AUDIO_MEGABYTES * MEGABYTE) return null
  return `${RECORDING_FOLDER}/${(await digest(bytes)).slice(0, 32)}.${extension}`
}
