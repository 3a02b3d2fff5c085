export { BeginnerScreen as default } from '@/components/vocabulary/beginner-screen'
