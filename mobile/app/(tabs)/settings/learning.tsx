export { LearningScreen as default } from '@/components/prediction/learning-screen'
