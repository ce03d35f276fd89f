export { RecurrenceRulesScreen as default } from '@/features/recurrence/recurrence-rules-screen';
