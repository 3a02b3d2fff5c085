/** One side of an intercom: a paired browser or, with no `listenerId`, the app. */
export interface Party {
  intercomId: string
  listenerId?: string
}

export type PairedParty = Required<Party> & { sealedNames: string }

/** `changed` is true when the other side has something new to see. */
export type CheckIn = Party & { changed: boolean }

/** An intercom joins one app to the browsers that are paired with it. */
export interface IntercomStore {
  add(id: string, tokenHash: string): Promise<void>
  find(tokenHash: string): Promise<Party | undefined>
  remove(id: string): Promise<void>
  /** Removes intercoms whose app has not been seen, and forgets Calls that have ended. */
  tidy(since: { unusedSince: Date; calledBefore: Date }): Promise<void>
  /** Notes that the app is there, and which Call it is making. */
  checkIn(tokenHash: string, callId: string | null): Promise<CheckIn | undefined>
  /** Counts for the first listener only, and only if that Call is the latest. */
  answer(listener: Party, callId: string): Promise<void>
  read(party: Party, awaiting: string[], limit: number): Promise<IntercomState | undefined>
}

export interface ListenerStore {
  /** Replaces the intercom's last invitation. */
  invite(listener: PairedParty, codeHash: string, expiresAt: Date): Promise<void>
  /** Uses up the code. */
  join(codeHash: string, tokenHash: string): Promise<PairedParty | undefined>
  find(tokenHash: string): Promise<PairedParty | undefined>
  /** Notes whether the page would be heard, and which Call it is ringing for. */
  checkIn(
    tokenHash: string,
    listening: boolean,
    ringingFor: string | null
  ): Promise<CheckIn | undefined>
  /** Also withdraws an invitation. */
  remove(listener: Required<Party>): Promise<void>
}

export interface IntercomMessageStore {
  /** The app's goes to each of its listeners. An id that is known is ignored. */
  post(from: Party, id: string, sealedBody: string, expiresAt: Date): Promise<void>
  /** Erases the words of messages that have arrived. */
  acknowledge(to: Party, ids: string[]): Promise<void>
}

export interface IntercomState {
  appPresent: boolean
  inviting: boolean
  callId: string | null
  calledAt: Date | null
  calling: boolean
  answeredBy: string | null
  listeners: { id: string; sealedNames: string; listening: boolean; ringingFor: string | null }[]
  /** What waits for this party, oldest first. */
  inbox: { listenerId: string; sealedBody: string }[]
  receipts: { id: string; listenerId: string }[]
}

/** Tells every instance that something has changed. A signal carries no content, and may be lost. */
export interface Signals {
  send(topic: string): Promise<void>
  /** Gives the function that ends the watch. */
  watch(topic: string, listener: () => void): () => void
}
