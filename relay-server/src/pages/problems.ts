import type { Logger } from 'pino'
import { answerErrors } from '../http/errors'
import { RateRefusal } from '../refusal'
import { MINUTE } from '../time'
import { TEXT, type Text } from './text'

/** Answers whatever a page's route throws with a page that leads back to `startPath`. */
export function showProblems(logger: Logger, startPath: string) {
  return answerErrors(logger, (response, refusal) => {
    const text: Text = response.locals.text ?? TEXT.en
    const wait =
      refusal instanceof RateRefusal &&
      new Intl.RelativeTimeFormat(text.tag).format(
        Math.ceil(refusal.retryAfterSeconds / MINUTE),
        'minute'
      )
    response.render('problem', { text, wait, startPath })
  })
}
