export { PictureSetsScreen as default } from '@/components/vocabulary/picture-sets-screen'
