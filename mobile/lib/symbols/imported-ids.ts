/** The same file always gives the same ids. Its root board is number 0. */
export function importedPageId(fileDigest: string, index: number) {
  return `board-${fileDigest.slice(0, 16)}-${index}`
}

/** The first page of the set that a page was imported with, or null if it was made here. */
export function rootOfImport(pageId: string) {
  const fileDigest = /^board-([0-9a-f]{16})-\d+$/.exec(pageId)?.[1]
  return fileDigest ? importedPageId(fileDigest, 0) : null
}
