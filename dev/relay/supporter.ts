import { Refusal } from '../../relay-server/src/refusal'
import type { Services } from '../../relay-server/src/services'

export interface LinkChoice {
  /** False makes a link without a home, as version 1 could. */
  home?: boolean
}

/** Does what a supporter does on the link page. */
export async function confirmLink(services: Services, code: string, choice: LinkChoice = {}) {
  const credentials = choice.home === false ? '' : 'the stand-in home'
  if (!(await services.linking.complete(code, credentials))) {
    throw new Refusal('not_found', 'No link is waiting for this code.')
  }
}

/** Does the app's part as well, and gives the new household's tokens. */
export async function linkHousehold(services: Services, choice?: LinkChoice) {
  const { code, linkToken } = await services.linking.begin()
  await confirmLink(services, code, choice)
  const link = await services.linking.status(linkToken)
  if (link.status !== 'linked') throw new Error(`The link is ${link.status}.`)
  return link
}
