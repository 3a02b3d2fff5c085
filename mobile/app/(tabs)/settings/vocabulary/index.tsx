export { VocabularyMenu as default } from '@/components/vocabulary/vocabulary-menu'
