import Check from 'lucide-react-native/icons/check'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Star from 'lucide-react-native/icons/star'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { EvenGrid } from '@/components/ui/even-grid'
import { FitText } from '@/components/ui/fit-text'
import { Column } from '@/components/ui/row'
import { useLook } from '@/components/ui/use-look'
import { tryOutStore } from '@/lib/stores/try-out'
import { type Findings, STARS } from '@/lib/try-out/course'
import type { Proposal } from '@/lib/try-out/meter'
import { useActions } from '@/lib/use-app'
import { ProposedChange } from './proposed-change'

export function FindingsDialog({ verdict, hits, struggled, proposal }: Findings) {
  const { t } = useTranslation(['setup', 'eyes', 'common'])
  const { short, tablet } = useLook()
  const { start, accept, close } = useActions(tryOutStore)
  const [title, text] = [t(`tryOut.${verdict}.title`), t(`tryOut.${verdict}.text`)]
  const dialog = { title: t('eyes:practice.score', { hits, stars: STARS }), onClose: close }
  const again = (
    <Button label={t('common:tryAgain')} icon={Star} onSelect={() => start()} className="flex-1" />
  )

  if (verdict !== 'proposes') {
    return (
      <Dialog
        full
        {...dialog}
        actions={
          <>
            {again}
            <Button
              label={t('common:done')}
              icon={Check}
              variant="primary"
              onSelect={close}
              className="flex-1"
            />
          </>
        }>
        <EmptyState
          icon={verdict === 'fits' ? CircleCheck : CircleQuestionMark}
          {...{ title, text }}
        />
      </Dialog>
    )
  }

  const names = Object.keys(proposal) as (keyof Proposal)[]
  // A second press would choose the first key of a row, which is "No change".
  const pressesTwice = 'switchRepeatMs' in proposal || 'shortestPressMs' in proposal
  const needsEasyAccept = struggled || pressesTwice
  const use = {
    label: t('tryOut.accept'),
    icon: Check,
    variant: 'primary',
    plainTap: true,
    onSelect: accept,
  } as const
  return (
    <Dialog
      full
      {...dialog}
      actions={
        <>
          <Button
            label={t('tryOut.decline')}
            icon={X}
            plainTap
            onSelect={close}
            className="flex-1"
          />
          {again}
          {!needsEasyAccept && <Button {...use} className="flex-[1.5]" />}
        </>
      }>
      <Column className="w-full max-w-3xl flex-1 self-center">
        <View className="flex-1 justify-center gap-1 px-3">
          <FitText
            role="heading"
            variant={short ? 'title' : 'display'}
            lines={short ? 1 : 2}
            centred>
            {title}
          </FitText>
          <FitText variant="body" tone="muted" lines={short ? 2 : 4} centred>
            {text}
          </FitText>
        </View>
        {/* In the middle and lit at once, for someone who reaches no corner, or presses late or twice. */}
        {needsEasyAccept && (
          <Button
            {...use}
            urgent
            deliberate
            className="h-20 w-64 self-center tablet:h-28 tablet:w-96"
          />
        )}
        <EvenGrid
          columns={short ? names.length : 1}
          mostRowHeight={tablet ? 110 : 84}
          className={needsEasyAccept ? 'justify-center' : 'flex-[1.5]'}>
          {names.map((name) => (
            <ProposedChange key={name} name={name} value={Number(proposal[name])} />
          ))}
        </EvenGrid>
      </Column>
    </Dialog>
  )
}
