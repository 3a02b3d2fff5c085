import { createBrowser, createClient } from './relay'

/** Pairs a browser, and makes the calls that its page's script would. */
export async function joinWith(url: string, code: string) {
  const cookies = new Map()
  const visit = createBrowser(url, cookies)
  const { location } = await visit('/listen', { code })
  const post = (route: string, body?: object) =>
    createClient(url).post(`${location}/${route}`, body, {
      cookie: [...cookies.values()].join('; '),
    })
  return {
    id: location.split('/').at(-1),
    visit,
    post,
    reply: (body: object) => post('replies', body),
    sync: async (body?: object) =>
      (await post('sync', { audible: true, ringingFor: null, ...body })).body,
  }
}
