import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/card'
import { FitText } from '@/components/ui/fit-text'
import { Text, useTextSize } from '@/components/ui/text'
import { suggestLabel } from '@/lib/favourites/phrase'
import { noteReaderStore } from '@/lib/stores/note-reader'
import { useAppStore } from '@/lib/use-app'

/** The sentence in hand, how far into the note it is, and the opening of the one that follows. */
export function SentenceCard() {
  const { t } = useTranslation('notes')
  const { sentences, position, said } = useAppStore(noteReaderStore, (reader) => reader)
  const following = sentences.at(position + 1)
  const heard = (position + Number(said === 'all')) / Math.max(1, sentences.length)
  const place = t('place', { position: position + 1, sentences: sentences.length })

  return (
    <Card className="flex-1 gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="font-semibold">
          {place}
        </Text>
        <View aria-hidden className="h-1.5 flex-1 overflow-hidden rounded-full bg-divider">
          <View className="h-full bg-accent" style={{ width: `${100 * heard}%` }} />
        </View>
      </View>
      <FitText testID="sentence" fill size={useTextSize('display') * 1.2}>
        {sentences.at(position)?.text ?? ''}
      </FitText>
      <FitText variant="caption">
        {said === 'none'
          ? t('notSaid')
          : following
            ? t('following', { opening: suggestLabel(following.text) })
            : t('last')}
      </FitText>
    </Card>
  )
}
