import { once } from 'node:events'
import { createServer } from 'node:http'
import { isDeepStrictEqual } from 'node:util'
import express from 'express'
import { onTestFinished } from 'vitest'
import { WebSocketServer } from 'ws'
import { EXCHANGES, recorded } from './exchanges'

export const done = (result = null) => ({ type: 'result', success: true, result })

/** Serves the app on loopback until the test ends. */
export async function listen(app) {
  const server = createServer(app).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return { server, origin: `http://127.0.0.1:${server.address().port}` }
}

/**
 * A Home Assistant that answers from the recordings. A test adds what they lack to `answers`,
 * by message type or by `domain.service`. An answer of undefined is silence.
 */
export async function startRecordedHome() {
  const app = express().use(express.urlencoded(), (request, response) => {
    home.forms.push({ path: request.path, ...request.body })
    const { status, body } = recorded(httpExchange(request)).response
    response.status(status).send(body)
  })
  const { server, origin } = await listen(app)
  const sockets = new WebSocketServer({ server, path: '/api/websocket' })
  const list = (name) => recorded(`member: ${name}`).response.result

  const home = {
    origin,
    sockets: sockets.clients,
    states: new Map(list('get_states').map((state) => [state.entity_id, state])),
    appliances: list('config/device_registry/list'),
    entries: list('config/entity_registry/list'),
    refresh: 'refresh',
    answers: {},
    forms: [],
    messages: [],
    calls: () =>
      home.messages
        .filter(({ type }) => type === 'call_service')
        .map(({ service, target, service_data }) =>
          [service, target.entity_id, ...Object.values(service_data)].join(' ')
        ),
    heard: () =>
      home.messages.filter(({ type }) => type === 'conversation/process').map(({ text }) => text),
    emit(event_type, data = {}) {
      for (const socket of sockets.clients) {
        const id = socket.subscriptions[event_type]
        if (id) socket.send(JSON.stringify({ id, type: 'event', event: { event_type, data } }))
      }
    },
    set(entity_id, state, attributes = {}) {
      const kept = home.states.get(entity_id)?.attributes
      publish({ entity_id, state, attributes: { ...kept, ...attributes } })
    },
    add(entity_id, state, attributes, entry = {}) {
      home.entries.push({ entity_id, platform: 'demo', ...entry })
      home.set(entity_id, state, attributes)
      home.emit('entity_registry_updated')
    },
  }

  function publish(new_state) {
    home.states.set(new_state.entity_id, new_state)
    home.emit('state_changed', { entity_id: new_state.entity_id, new_state })
  }

  function httpExchange({ path, body }) {
    if (path === '/auth/revoke') return 'revoke'
    if (path !== '/auth/token') return 'oauth metadata'
    const sent = (name) =>
      isDeepStrictEqual(
        { ...body, client_id: '' },
        { ...recorded(name).request.form, client_id: '' }
      )
    if (sent('refresh')) return home.refresh
    return sent('exchange code') ? 'exchange code' : 'code reused'
  }

  function answer(message) {
    const { type, domain, service, sentences, text } = message
    const own = home.answers[`${domain}.${service}`] ?? home.answers[type]
    if (own) return own(message)
    if (type === 'subscribe_events') return done()
    if (type === 'get_states') return done([...home.states.values()])
    if (type === 'config/device_registry/list') return done(home.appliances)
    if (type === 'config/entity_registry/list') return done(home.entries)
    if (type === 'call_service') return answerCall(message)
    if (sentences) return recorded(`dry run: ${sentences}`).response
    if (text) return done(recorded(text).response.body)
    const exchange = EXCHANGES.find(({ request }) => request?.type === type)
    return (exchange ?? recorded('member: unknown command')).response
  }

  /** Most calls were recorded over REST, whose reply lists the states that the call changed. */
  function answerCall({ domain, service, target, service_data }) {
    const timed = EXCHANGES.find(({ name }) => name === `frame order for ${target.entity_id}`)
    if (timed) return replayFrames(timed.frames)
    const { response } = EXCHANGES.find(({ request }) =>
      request?.path
        ? request.path.split('?')[0] === `/api/services/${domain}/${service}` &&
          isDeepStrictEqual(request.json, { ...target, ...service_data })
        : isDeepStrictEqual(request?.target, target)
    )
    if (!response.body) return response
    for (const state of response.body.changed_states ?? response.body) publish(state)
    return done({ response: response.body.service_response })
  }

  function replayFrames(frames) {
    return new Promise((resolve) => {
      for (const { afterMs, received } of frames) {
        const play = () =>
          received.event ? publish(received.event.data.new_state) : resolve(received)
        setTimeout(play, afterMs).unref()
      }
    })
  }

  sockets.on('connection', (socket) => {
    const send = (frame) => socket.send(JSON.stringify(frame))
    const [hello, auth, accepted] = recorded('ws handshake').frames
    const refused = recorded('ws bad token').frames.at(-1)
    socket.subscriptions = {}
    socket.on('message', async (data) => {
      const message = JSON.parse(data)
      if (message.type === 'auth') {
        return send((isDeepStrictEqual(message, auth.sent) ? accepted : refused).received)
      }
      home.messages.push(message)
      socket.subscriptions[message.event_type] = message.id
      const reply = await answer(message)
      if (reply) send({ ...reply, id: message.id })
    })
    send(hello.received)
  })
  onTestFinished(() => sockets.clients.forEach((socket) => socket.terminate()))
  return home
}
