export { AdvancedPage as default } from '@/components/tracking/advanced-page'
