import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LetterKeyboard } from '@/components/keyboard/letter-keyboard'
import { MessageView } from '@/components/keyboard/message-view'
import { useKeyboard } from '@/components/keyboard/use-keyboard'
import { SpeakKey } from '@/components/speak/speak-key'
import { Button } from '@/components/ui/button'
import type { PageProps } from '@/components/ui/page'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { messageStore } from '@/lib/stores/message'
import { useApp, useAppStore } from '@/lib/use-app'

type Frame = (props: PageProps) => ReactNode

/** In place of anything that fails to draw: the plainest keyboard, so that the user can still speak. */
export function CrashGuard({ frame, children }: { frame: Frame; children: ReactNode }) {
  const { log } = useApp()
  return (
    <ErrorBoundary
      onError={log.catching('draw screen')}
      fallbackRender={(fallback) => <PlainSpeak frame={frame} {...fallback} />}>
      {children}
    </ErrorBoundary>
  )
}

function PlainSpeak({ frame: Frame, resetErrorBoundary }: FallbackProps & { frame: Frame }) {
  const { t } = useTranslation()
  const { message, edit } = useAppStore(messageStore, (state) => state)
  const keyboard = useKeyboard()
  return (
    <Frame title={t('crashed.title')}>
      <Text variant="caption" className="px-1">
        {t('crashed.text')}
      </Text>
      <MessageView label={t('message')} message={message} className="flex-1" />
      <View className="max-h-[440px] flex-[4] tablet:max-h-[680px]">
        <LetterKeyboard layout="qwerty" keyboard={keyboard} onEdit={edit} />
      </View>
      <Row>
        <Button
          label={t('tryAgain')}
          icon={RotateCcw}
          onSelect={() => resetErrorBoundary()}
          className="flex-1"
        />
        <SpeakKey className="flex-1" />
      </Row>
    </Frame>
  )
}
