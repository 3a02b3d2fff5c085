import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino'

/** Log a failure as `{ error }`: pino's own `err` key would write its message. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: withoutContent } }, destination)
}

/** An error's message and fields can quote a query, a token or someone's words. */
function withoutContent(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const headingLines = error.message.split('\n').length
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.split('\n')
      .slice(headingLines)
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  }
}
