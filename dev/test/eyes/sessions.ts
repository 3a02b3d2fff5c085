import { openModel } from '@/lib/prediction/model'
import { readModel } from '@/scripts/read-model'
import { startSession } from '../../bench/eyes/trials'
import { PEOPLE } from '../../face/people'

export const [GOOD, TYPICAL, POOR] = PEOPLE

const model = openModel(readModel('en'))

export function sit(person, { settings, learned, ...sitting }: any = {}) {
  return startSession({ person, device: 'phone', seed: 1, ...sitting }, model, settings, learned)
}
