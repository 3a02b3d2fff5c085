export { HeadGazePage as default } from '@/components/tracking/head-gaze-page'
