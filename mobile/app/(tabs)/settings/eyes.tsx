export { EyesPage as default } from '@/components/eyes/eyes-page'
