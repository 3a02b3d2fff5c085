export { WordsScreen as default } from '@/components/vocabulary/words-screen'
