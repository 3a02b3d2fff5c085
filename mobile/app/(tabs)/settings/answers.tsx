export { AnswerSettings as default } from '@/components/assistant/answer-settings'
