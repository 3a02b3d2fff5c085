/** Never called: it puts all of Matter in this file's bundle, and runs none of it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run it
export const controller = () => require('@/lib/matter/controller')
