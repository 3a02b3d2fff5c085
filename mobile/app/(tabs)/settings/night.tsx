export { NightPage as default } from '@/components/comfort/night-page'
