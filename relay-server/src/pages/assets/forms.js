// A code works once, so a second press would report a link that succeeded as a failure.
addEventListener('submit', (event) => {
  if (event.target.ariaBusy) event.preventDefault()
  event.target.ariaBusy = 'true'
})

// The Back button brings a page back as it was left.
addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null
})
