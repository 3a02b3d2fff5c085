import { emojiPicture, type Picture } from '@/lib/symbols/picture'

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
}
