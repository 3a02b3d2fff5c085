import { z } from 'zod'

const webUrl = (error: string) => z.url({ protocol: /^https?$/, error, abort: true })
const feedUrl = webUrl('the http(s) address of an RSS or Atom feed').optional()
const atLeast = (length: number, error: string) => z.string(error).min(length, error)
const wholeNumber = (max: number, error: string) =>
  z.coerce.number(error).int(error).min(0, error).max(max, error)

/** Each error says what its setting should be. */
const envSchema = z.object({
  DATABASE_URL: z
    .string("PostgreSQL's address, such as postgres://user:password@host/glancewell")
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: webUrl("the relay's own address, such as https://relay.example.org")
    .transform((url) => new URL(url))
    .refine(({ href, origin }) => href === `${origin}/`, "the relay's own address, with no path"),
  RELAY_SECRET: atLeast(32, '32 or more random characters (openssl rand -hex 32)'),
  STAFF_PASSWORD: atLeast(12, "the support inbox's password, of 12 or more characters"),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535, 'a port number').default(8787),
  PROXY_HOPS: wholeNumber(10, 'the number of reverse proxies in front of the relay').default(0),
  ALLOWED_PRIVATE_HOSTS: z
    .string()
    .transform((list): string[] => list.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(
      z.array(
        z.union([z.hostname(), z.ipv6()], 'host names or IP addresses, with no scheme or port')
      )
    )
    .default([]),
  NEWS_FEED_URL: feedUrl,
  NEWS_FEED_URL_ES: feedUrl,
  NEWS_FEED_URL_FR: feedUrl,
  NEWS_FEED_URL_DE: feedUrl,
  WEATHER_URL: webUrl('the http(s) address of an Open-Meteo server').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'debug, info, warn or error')
    .default('info'),
})

/** Throws one error that names every setting which is missing or wrong, and quotes no value. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()))
  const { success, data: env, error } = envSchema.safeParse(given)
  if (!success) {
    const faults = error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return `${name} is ${name in given ? 'not valid' : 'missing'}. Set it to ${message}.`
    })
    throw new Error(
      [...new Set(faults), 'relay-server/.env.example lists every setting.'].join('\n')
    )
  }

  return {
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL.origin,
    secret: env.RELAY_SECRET,
    staffPassword: env.STAFF_PASSWORD,
    host: env.HOST,
    port: env.PORT,
    proxyHops: env.PROXY_HOPS,
    allowedPrivateHosts: env.ALLOWED_PRIVATE_HOSTS,
    newsFeeds: {
      en: env.NEWS_FEED_URL,
      es: env.NEWS_FEED_URL_ES,
      fr: env.NEWS_FEED_URL_FR,
      de: env.NEWS_FEED_URL_DE,
    },
    weatherUrl: env.WEATHER_URL,
    logLevel: env.LOG_LEVEL,
  }
}
