/**
 * What the form edits.
 * - transaction: a new or stored transaction, which can be made to repeat.
 * - occurrence: a transaction that belongs to a recurrence rule, so it has no repeat options.
 * - recurrenceRule: a rule's next occurrence. Its currency is fixed and it has no rate of its own
 *   and no receipt.
 */
export type FormSubject = 'transaction' | 'occurrence' | 'recurrenceRule';
