import { recentlyDeletedStore } from '@/lib/stores/recently-deleted'
import { recordingStore } from '@/lib/stores/recordings'
import { speechStore } from '@/lib/stores/speech'
import { humOf } from '../../../dev/stand-ins/hum'
import { freshInstall } from '../support/transfer-app'

/** Each number gives another file. */
export const audio = (number: number) => humOf(20, 200 + number)

export async function recordingApp(services = {}) {
  const install = await freshInstall(services)
  const recordings = recordingStore(install.app).getState
  const deleted = recentlyDeletedStore(install.app).getState
  return {
    ...install,
    recordings,
    deleted,
    speech: speechStore(install.app).getState,
    listDeleted: () => deleted().list([recordings().deletable]),
    /** The stored bytes that would be played for these words. */
    audioFor: (text: string) => install.photos.files.get(recordings().findFor(text)[0]?.file),
    async importBank(files, choices?) {
      install.files.toPick.push(...files)
      await install.transfer().pickRecordings()
      const { step } = install.transfer()
      await install.transfer().accept(choices)
      return step
    },
  }
}
