// Loaded before the relay. It tells the parent what the process uses, and ends with the parent.
process.on('message', () =>
  process.send({ ...process.resourceUsage(), rss: process.memoryUsage.rss() })
)
process.on('disconnect', () => process.exit())
