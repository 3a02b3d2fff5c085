export { ControlsScreen as default } from '@/components/vocabulary/controls-screen'
