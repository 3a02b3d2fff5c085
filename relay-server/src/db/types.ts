import type { SupportMessage } from '@glancewell/core/contract/support'
import type { RateLimiterAbstract } from 'rate-limiter-flexible'
import type { NextTurn } from '../adapters/types'
import type { IntercomMessageStore, IntercomStore, ListenerStore, Signals } from './intercom-types'

/** All that the relay remembers. Each call is atomic, however many instances share the storage. */
export interface Storage {
  links: LinkStore
  households: HouseholdStore
  revocations: RevocationStore
  requests: RequestStore
  permits: PermitStore
  support: SupportStore
  staffSessions: StaffSessionStore
  intercoms: IntercomStore
  listeners: ListenerStore
  intercomMessages: IntercomMessageStore
  signals: Signals
  /** A counter that every instance shares. */
  createLimiter(options: LimiterOptions): RateLimiterAbstract
  deleteExpired(): Promise<void>
  /** Rejects while the storage cannot be reached. */
  ping(): Promise<void>
}

/** Links that wait for a supporter. One past its time counts as absent. */
export interface LinkStore {
  /** False when another link holds the code. */
  add(link: PendingLink): Promise<boolean>
  hasCode(codeHash: string): Promise<boolean>
  isPending(refreshHash: string): Promise<boolean>
  cancel(refreshHash: string): Promise<void>
  /** Turns the link into a household, which uses up the code. False when no link has the code. */
  complete(codeHash: string, household: StoredHousehold): Promise<boolean>
}

export interface PendingLink {
  codeHash: string
  refreshHash: string
  expiresAt: Date
}

export interface HouseholdStore {
  find(id: string): Promise<StoredHousehold | undefined>
  /** Also notes that the household is in use. */
  findByRefresh(refreshHash: string): Promise<StoredHousehold | undefined>
  /** Finds a household that was linked after the time, and notes that its app has the tokens. */
  collect(refreshHash: string, linkedAfter: Date): Promise<StoredHousehold | undefined>
  remove(id: string): Promise<void>
  /** Undefined when there is no such household. */
  isCollected(id: string): Promise<boolean | undefined>
  listAbandoned(
    since: { uncollectedSince: Date; unusedSince: Date },
    limit: number
  ): Promise<StoredHousehold[]>
  nextTurn: NextTurn
}

export interface StoredHousehold {
  id: string
  /** Null for a link without a home. */
  sealedCredentials: string | null
}

/** Households that are gone, until their homes have been told. */
export interface RevocationStore {
  add(household: StoredHousehold, expiresAt: Date): Promise<void>
  /** Gives those whose turn it is, and none of them again before `nextTryAt`. */
  takeDue(nextTryAt: Date, limit: number): Promise<StoredHousehold[]>
  remove(id: string): Promise<void>
}

export interface RequestStore {
  /** True for the first caller with this key, and for no other. */
  claim(key: RequestKey, fingerprint: string, expiresAt: Date): Promise<boolean>
  find(key: RequestKey): Promise<StoredRequest | undefined>
  settle(key: RequestKey, sealedOutcome: string): Promise<void>
  release(key: RequestKey): Promise<void>
}

export interface RequestKey {
  householdId: string
  requestId: string
}

export interface StoredRequest {
  fingerprint: string
  /** Null while the request is being carried out. */
  sealedOutcome: string | null
}

/** Each permit allows one step of a bed. */
export interface PermitStore {
  add(householdId: string, id: string): Promise<void>
  /** Gives its age in milliseconds, to the first caller only, and to none once it is cancelled. */
  spend(householdId: string, id: string): Promise<number | undefined>
  /** False once it is cancelled. */
  stands(householdId: string, id: string): Promise<boolean>
  /** Gives those that were never spent, oldest first. */
  cancelAll(householdId: string): Promise<string[]>
}

export interface SupportStore {
  addThread(id: string, tokenHash: string): Promise<void>
  /** Also notes, to within a day, that the thread is in use. */
  findThreadId(tokenHash: string): Promise<string | undefined>
  removeThread(tokenHash: string): Promise<void>
  removeUnused(since: Date): Promise<void>
  /**
   * Dates the message after all others in its thread. A known id gives the stored message.
   * A reply leaves the thread waiting if the user has written since `answersUpTo`.
   */
  append(threadId: string, message: NewSupportMessage, answersUpTo?: Date): Promise<SupportMessage>
  /** The first messages after the time, oldest first. */
  listAfter(threadId: string, after: Date, limit: number): Promise<SupportMessage[]>
  /** The last messages once the `offset` newest are left out, oldest first. */
  listLatest(threadId: string, range: Range): Promise<SupportMessage[]>
  /** Unanswered threads by longest wait, then the rest by newest message. Empty ones are left out. */
  listThreads(range: Range): Promise<ThreadSummary[]>
}

export type NewSupportMessage = Omit<SupportMessage, 'createdAt'>

export interface Range {
  offset: number
  limit: number
}

export interface ThreadSummary {
  id: string
  lastBody: string
  lastAt: Date
  /** The time of the first message that has had no reply. */
  waitingSince: Date | null
}

export interface StaffSessionStore {
  add(tokenHash: string, expiresAt: Date): Promise<void>
  isOpen(tokenHash: string): Promise<boolean>
  remove(tokenHash: string): Promise<void>
}

export interface LimiterOptions {
  keyPrefix: string
  points: number
  /** Seconds. */
  duration: number
}
