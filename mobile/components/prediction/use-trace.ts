import { useContext, useEffectEvent, useLayoutEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { LayerContext } from '@/components/access/scan-group'
import type { Keyboard } from '@/components/keyboard/use-keyboard'
import type { Turn } from '@/lib/access/scene'
import {
  afterSelecting,
  afterText,
  isTracing,
  NO_TRACE,
  rubbedOut,
  tracesWords,
  withTurns,
} from '@/lib/keyboard/trace'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { accessStore } from '@/lib/stores/access'
import { predictionStore } from '@/lib/stores/prediction'
import { profileStore } from '@/lib/stores/profile'
import { useApp, useAppStore } from '@/lib/use-app'

type Row = { before: string; usual: Suggestion[]; slots: number; names?: string[] }

/**
 * Lets words be traced on the keyboard, and gives the row to show. Only a row that can offer the
 * words may ask, so wherever there is none, or no model, the letters are typed as usual.
 */
export function useTrace(keyboard: Keyboard, { before, usual, slots, names = [] }: Row) {
  const app = useApp()
  const layer = useContext(LayerContext)
  const { tracing } = keyboard
  const chosen = useAppStore(profileStore, ({ profile }) => tracesWords(profile))
  const wanted = chosen && names.length === 0
  const enabled = useAppStore(predictionStore, ({ status }) => wanted && status === 'ready')
  const stored = useStore(tracing, (state) => state.trace)
  const trace = useMemo(
    () => (enabled ? afterText(stored, before) : NO_TRACE),
    [enabled, stored, before]
  )
  const isOn = useStore(keyboard, (state) => enabled && isTracing(trace, state))

  const traced = useMemo(() => {
    const { suggestTraced } = predictionStore(app).getState()
    return trace.turns.length > 0 ? suggestTraced(trace, slots) : undefined
  }, [app, trace, slots])
  const suggestions = traced ?? usual
  const addTurns = useEffectEvent((turns: Turn[]) =>
    tracing.setState((now) => ({ trace: withTurns(now.trace, turns, suggestions) }))
  )

  useLayoutEffect(() => tracing.setState({ trace }), [tracing, trace])
  useLayoutEffect(() => {
    if (!isOn || layer === null) return
    const { registry, onSelected } = accessStore(app).getState()
    const stops = [
      registry.setTracer((turns) => addTurns(turns), layer),
      onSelected(({ target }) =>
        tracing.setState((now) => ({ trace: afterSelecting(now.trace, target) }))
      ),
      () => tracing.setState((now) => ({ isOn: false, trace: rubbedOut(now.trace) })),
    ]
    tracing.setState({ isOn: true })
    return () => stops.forEach((stop) => stop())
  }, [app, layer, tracing, isOn])

  return { suggestions, trace: isOn ? trace : undefined }
}
