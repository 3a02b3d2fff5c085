/** A node's id is 16 digits of upper-case hex, as Bonjour gives it. */
export function deviceIdOf(nodeId: string, endpointNumber: number) {
  return `matter:${nodeId}:${endpointNumber}`
}

export function nodeIdOf(endpointId: string) {
  return endpointId.split(':')[1]
}
