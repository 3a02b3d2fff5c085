import { emojiPicture, type Picture } from '@/lib/symbols/picture'
import type { QuickPhrase } from './quick-phrase'

/** By the names that the quick phrases have in the locales. No one word of theirs tells their meaning. */
export const QUICK_PICTURES: Partial<Record<string, Picture>> = {
  wait: emojiPicture('⏳'),
  notThat: emojiPicture('🤦'),
  yes: 'drawing:yes',
  no: 'drawing:no',
  pain: 'drawing:hurt',
  breath: emojiPicture('🫁'),
  position: 'drawing:sit-up',
  toilet: emojiPicture('🚽'),
  thanks: 'drawing:thanks',
  screen: emojiPicture('\uE1CC'),
  turn: emojiPicture('🙋'),
  yesOrNo: emojiPicture('❓'),
  hello: emojiPicture('👋'),
  howAreYou: emojiPicture('🙂'),
  goodToSee: emojiPicture('🤗'),
  tellMore: emojiPicture('👂'),
  agree: emojiPicture('🤝'),
  dontKnow: emojiPicture('🤷'),
  funny: emojiPicture('😂'),
  joking: emojiPicture('😉'),
  sorry: emojiPicture('😔'),
  love: emojiPicture('🥰'),
  goodbye: emojiPicture('🚪'),
  goodNight: emojiPicture('🌙'),
}

/** A phrase that was reworded may no longer mean what its picture shows. */
export function pictureOfQuick({ id, text, original }: QuickPhrase) {
  return text === original ? QUICK_PICTURES[id] : undefined
}
