export { AssessmentDetails } from './AssessmentDetails';
export { AssessmentEditor } from './AssessmentEditor';
export { PointList } from './PointList';
export { SavedRows } from './SavedRows';
export { StatementCard } from './StatementCard';
export { StatementList } from './StatementList';
export { VerdictCard, VerdictLine } from './VerdictCard';
