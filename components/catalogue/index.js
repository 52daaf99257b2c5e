export { CodeField } from './CodeField';
export { CodeRow } from './CodeRow';
export { CodeBadges, CodeSummary } from './CodeSummary';
export { HeadingRow } from './HeadingRow';
