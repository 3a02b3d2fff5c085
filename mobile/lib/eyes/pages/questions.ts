import { fewerThan } from '../accuracy'
import { type Practice, STARS, starZone } from '../practice'
import type { ZoneCount } from '../zones'
import type { Choice, Context, Page, Position } from './choice'
import { ownChoice } from './menu'
import type { Surface } from './surfaces'

/** What takes a surface's top page for a while. */
type Question = Pick<Surface, 'top' | 'zones' | 'placard'> & Partial<Surface>

export function checkQuestion(
  { t, profile }: Context,
  { choice, zone, left }: NonNullable<Position['check']>
): Question {
  const top: Page = []
  top[zone] = { ...choice, key: `check ${left}`, sign: choice.sign ?? 'yes', emphasis: 'primary' }
  top[zone === 0 ? 1 : 0] = { key: 'back', label: t('cancel'), sign: 'no', takesBack: true }
  return {
    top,
    zones: profile.eyeZones,
    placard: {
      sign: 'yesNo',
      title: t('eyes:check.title', { label: choice.label }),
      lines: [t(left > 1 ? 'eyes:check.again' : 'eyes:check.once')],
    },
  }
}

export function offerQuestion(context: Context, count: ZoneCount): Question {
  const { t, profile } = context
  const way = count > profile.eyeZones ? 'more' : 'fewer'
  return {
    top: [
      undefined,
      zonesChoice(context, count),
      { key: 'leave', label: t('eyes:offer.decline'), sign: 'no', sets: { offer: null } },
    ],
    // The answers get opposite corners, since eyes that need fewer zones would hit the next one.
    zones: profile.eyeZones > 4 ? 4 : undefined,
    placard: {
      sign: 'zones',
      title: t(`eyes:offer.${way}.title`),
      lines: [t(`eyes:offer.${way}.text`, { zones: count })],
    },
  }
}

export function unreadableQuestion(context: Context): Question {
  const { t } = context
  return {
    top: [blinkSwitchChoice(context)],
    placard: {
      sign: 'blink',
      title: t('eyes:verdicts.unreadable'),
      lines: [t('eyes:unreadable.text'), t('eyes:unreadable.how')],
    },
  }
}

export function practiceQuestion(context: Context, practice: Practice, menu: Choice): Question {
  const { t, profile } = context
  const { hits, findings } = practice
  const leave = { ...ownChoice('leave', context), weight: undefined }
  const shared = { lead: [ownChoice('back', context), leave], others: [] }

  if (!findings) {
    const zones = profile.eyeZones
    const star = starZone(practice, zones)
    const top: Page = Array.from({ length: zones }, () => ({
      key: `miss ${hits.length}`,
      label: '',
    }))
    top[star === zones - 1 ? 0 : zones - 1] = menu
    top[star] = {
      key: `star ${hits.length}`,
      label: t('eyes:practice.here'),
      sign: 'star',
      emphasis: 'primary',
    }
    const lines = [t('eyes:practice.text'), t('pageOf', { page: hits.length + 1, pages: STARS })]
    const title = t('eyes:practice.title')
    return { ...shared, top, zones, star, placard: { sign: 'star', title, lines, covers: true } }
  }

  const { verdict, advice } = findings
  const fewer = verdict === 'poor' && profile.offerZones ? fewerThan(profile.eyeZones) : undefined
  const cure =
    verdict === 'unreadable' ? blinkSwitchChoice(context) : fewer && zonesChoice(context, fewer)
  const again = { ...ownChoice('practise', context), label: t('tryAgain') }
  return {
    ...shared,
    top: [cure, { ...leave, label: t('done'), sign: 'yes' }, again],
    placard: {
      sign: verdict === 'unreadable' ? 'blink' : 'star',
      title: t(`eyes:verdicts.${verdict}`),
      lines: [
        t('eyes:practice.score', { hits: hits.filter(Boolean).length, stars: STARS }),
        ...advice.map((name) => t(`eyes:advice.${name}`)),
        ...(verdict === 'unreadable' ? [t('eyes:unreadable.how')] : []),
      ],
      covers: true,
    },
  }
}

export function blinkSwitchChoice({ t }: Pick<Context, 't'>): Choice {
  return {
    key: 'blinkSwitch',
    label: t('eyes:unreadable.accept'),
    sign: 'blink',
    emphasis: 'primary',
    effect: { type: 'settings', change: { accessMethod: 'switch', switchSource: 'blink' } },
    sets: { practice: null },
    weight: 'sends',
  }
}

function zonesChoice({ t, profile }: Context, zones: ZoneCount): Choice {
  return {
    key: 'zones',
    label: t('eyes:offer.accept', { zones }),
    sign: 'zones',
    emphasis: 'primary',
    effect: { type: 'settings', change: { eyeZones: zones } },
    sets: { offer: null, practice: null, draft: null },
    // Someone who needs fewer zones could not pass several checks, and a trial follows anyway.
    weight: zones < profile.eyeZones ? 'near' : 'sends',
  }
}
