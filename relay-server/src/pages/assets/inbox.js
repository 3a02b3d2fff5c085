import { fetchPage } from './fetch-page.js'

const REFRESH_MS = 3000
const timeFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' })

showLocalTimes(document)
if (document.getElementById('live')) setTimeout(refresh, REFRESH_MS)
if (document.forms.reply) keepDraft(document.forms.reply.elements)

function showLocalTimes(page) {
  for (const time of page.querySelectorAll('time')) {
    time.textContent = timeFormat.format(new Date(time.dateTime))
  }
}

async function refresh() {
  const page = await fetchPage()
  document.getElementById('stale').hidden = Boolean(page)
  setTimeout(refresh, REFRESH_MS)
  if (!page) return

  const [shown, fresh] = [document, page].map((each) => each.getElementById('live'))
  // The session has ended, and the sign-in page came instead.
  if (!fresh) return location.assign('/staff')
  showLocalTimes(page)
  document.title = page.title
  if (!shown.isEqualNode(fresh)) shown.replaceWith(fresh)

  // A message that comes while a reply is being written may go unread, so it stays unanswered.
  const { body, seen } = document.forms.reply?.elements ?? {}
  if (body?.value === '') seen.value = page.forms.reply.elements.seen.value
}

/** Keeps what was typed until the thread shows it, through a failed send or an ended session. */
function keepDraft({ id, body, seen }) {
  const draft = JSON.parse(sessionStorage.getItem(location.pathname))
  if (draft && document.getElementById(`message-${draft.id}`)) {
    sessionStorage.removeItem(location.pathname)
  } else if (draft) {
    id.value = draft.id
    body.value = draft.body
    seen.value = draft.seen
  }
  body.addEventListener('input', () =>
    sessionStorage.setItem(
      location.pathname,
      JSON.stringify({ id: id.value, body: body.value, seen: seen.value })
    )
  )
}
