export { LearnedWordsScreen as default } from '@/components/prediction/learned-words-screen'
