export { EditRecurrenceRuleScreen as default } from '@/features/recurrence/edit-recurrence-rule-screen';
