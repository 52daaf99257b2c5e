export { AssessmentOutcome, OutcomeLine } from './AssessmentOutcome';
export { ConditionFields } from './ConditionFields';
export { EntryList } from './EntryList';
export { StatementCard } from './StatementCard';
export { StatementList } from './StatementList';
