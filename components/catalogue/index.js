export { CodeField } from './CodeField';
export { CodeRow } from './CodeRow';
export { CodeSummary } from './CodeSummary';
export { HeadingRow } from './HeadingRow';
