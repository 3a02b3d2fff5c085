import { SYNC_TIMES } from '@glancewell/core/contract/intercom'
import type { IntercomMessageStore, IntercomStore, ListenerStore } from './intercom-types'
import type { Sql } from './sql'

/** On the database's clock, since those of the instances may differ. */
const LATELY = `now() - interval '${SYNC_TIMES.absentMs} ms'`
const PAIRED = 'intercom_id AS "intercomId", id AS "listenerId", sealed_names AS "sealedNames"'

// In these, $1 is the intercom, and $2 one listener, or null for the app.
const IS_APP = '($2::uuid IS NULL)'
const OWN_LISTENERS = `FROM intercom_listeners WHERE intercom_id = $1 AND (${IS_APP} OR id = $2)`
const OWN_MESSAGES = `listener_id IN (SELECT id ${OWN_LISTENERS})`

const READ = `
  SELECT seen_at > ${LATELY} AS "appPresent", call_id AS "callId", called_at AS "calledAt",
    calling, answered_by AS "answeredBy",
    EXISTS (SELECT FROM intercom_invites WHERE intercom_id = $1 AND expires_at > $5) AS inviting,
    (SELECT coalesce(json_agg(found), '[]') FROM (
      SELECT id, sealed_names AS "sealedNames", heard_at > ${LATELY} AS listening,
        ringing_for AS "ringingFor"
      FROM intercom_listeners WHERE intercom_id = $1 ORDER BY paired_at
    ) found) AS listeners,
    (SELECT coalesce(json_agg(found), '[]') FROM (
      SELECT listener_id AS "listenerId", sealed_body AS "sealedBody" FROM intercom_messages
      WHERE ${OWN_MESSAGES} AND to_app = ${IS_APP} AND sealed_body IS NOT NULL AND expires_at > $5
      ORDER BY place LIMIT $4
    ) found) AS inbox,
    (SELECT coalesce(json_agg(found), '[]') FROM (
      SELECT id, listener_id AS "listenerId" FROM intercom_messages
      WHERE ${OWN_MESSAGES} AND to_app <> ${IS_APP} AND sealed_body IS NULL AND id = ANY($3)
      ORDER BY place
    ) found) AS receipts
  FROM intercoms WHERE id = $1`

const CHECK_IN_APP = `
  WITH before AS (
    SELECT id, seen_at, calling, coalesce($2 <> coalesce(call_id, ''), false) AS is_new_call
    FROM intercoms WHERE token_hash = $1 FOR NO KEY UPDATE
  )
  UPDATE intercoms SET seen_at = now(), calling = $2 IS NOT NULL, call_id = coalesce($2, call_id),
    called_at = CASE WHEN is_new_call THEN $3 ELSE called_at END,
    answered_by = CASE WHEN NOT is_new_call THEN answered_by END
  FROM before WHERE intercoms.id = before.id
  RETURNING intercoms.id AS "intercomId",
    is_new_call OR before.calling <> intercoms.calling OR before.seen_at <= ${LATELY} AS changed`

const CHECK_IN_LISTENER = `
  WITH before AS (
    SELECT id, ringing_for, heard_at > ${LATELY} AS listening
    FROM intercom_listeners WHERE token_hash = $1 FOR NO KEY UPDATE
  )
  UPDATE intercom_listeners listener
  SET heard_at = CASE WHEN $2 THEN now() ELSE '-infinity' END, ringing_for = $3
  FROM before WHERE listener.id = before.id
  RETURNING intercom_id AS "intercomId", listener.id AS "listenerId",
    listening <> $2 OR before.ringing_for IS DISTINCT FROM $3 AS changed`

export function intercomStore(sql: Sql): IntercomStore {
  return {
    add: (id, tokenHash) =>
      sql.run('INSERT INTO intercoms (id, token_hash) VALUES ($1, $2)', id, tokenHash),

    find: (tokenHash) =>
      sql.first('SELECT id AS "intercomId" FROM intercoms WHERE token_hash = $1', tokenHash),

    remove: (id) => sql.run('DELETE FROM intercoms WHERE id = $1', id),

    async tidy({ unusedSince, calledBefore }) {
      await sql.run('DELETE FROM intercoms WHERE seen_at < $1', unusedSince)
      await sql.run(
        `UPDATE intercoms SET call_id = NULL, called_at = NULL, calling = false, answered_by = NULL
         WHERE called_at < $1 AND (NOT calling OR seen_at < $1)`,
        calledBefore
      )
    },

    checkIn: (tokenHash, callId) => sql.first(CHECK_IN_APP, tokenHash, callId, new Date()),

    answer: ({ intercomId, listenerId }, callId) =>
      sql.run(
        `UPDATE intercoms SET answered_by = $2
         WHERE id = $1 AND call_id = $3 AND answered_by IS NULL`,
        intercomId,
        listenerId,
        callId
      ),

    read: ({ intercomId, listenerId }, awaiting, limit) =>
      sql.first(READ, intercomId, listenerId, awaiting, limit, new Date()),
  }
}

export function listenerStore(sql: Sql): ListenerStore {
  return {
    invite: ({ intercomId, listenerId, sealedNames }, codeHash, expiresAt) =>
      sql.run(
        `INSERT INTO intercom_invites (intercom_id, listener_id, sealed_names, code_hash, expires_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (intercom_id)
         DO UPDATE SET listener_id = $2, sealed_names = $3, code_hash = $4, expires_at = $5`,
        intercomId,
        listenerId,
        sealedNames,
        codeHash,
        expiresAt
      ),

    join: (codeHash, tokenHash) =>
      sql.first(
        `WITH invite AS (
           DELETE FROM intercom_invites WHERE code_hash = $1 AND expires_at > $3 RETURNING *
         )
         INSERT INTO intercom_listeners (id, intercom_id, sealed_names, token_hash)
         SELECT listener_id, intercom_id, sealed_names, $2 FROM invite RETURNING ${PAIRED}`,
        codeHash,
        tokenHash,
        new Date()
      ),

    find: (tokenHash) =>
      sql.first(`SELECT ${PAIRED} FROM intercom_listeners WHERE token_hash = $1`, tokenHash),

    checkIn: (...values) => sql.first(CHECK_IN_LISTENER, ...values),

    async remove({ intercomId, listenerId }) {
      // In the other order, a browser that joined between the two would stay paired.
      for (const rows of ['intercom_invites WHERE listener_id', 'intercom_listeners WHERE id']) {
        await sql.run(`DELETE FROM ${rows} = $2 AND intercom_id = $1`, intercomId, listenerId)
      }
    },
  }
}

export function intercomMessageStore(sql: Sql): IntercomMessageStore {
  return {
    post: ({ intercomId, listenerId }, ...message) =>
      sql.run(
        `INSERT INTO intercom_messages (listener_id, to_app, id, sealed_body, expires_at)
         SELECT id, NOT ${IS_APP}, $3, $4, $5 ${OWN_LISTENERS} ON CONFLICT DO NOTHING`,
        intercomId,
        listenerId,
        ...message
      ),

    acknowledge: ({ intercomId, listenerId }, ids) =>
      sql.run(
        `UPDATE intercom_messages SET sealed_body = NULL
         WHERE ${OWN_MESSAGES} AND to_app = ${IS_APP} AND id = ANY($3)`,
        intercomId,
        listenerId,
        ids
      ),
  }
}
