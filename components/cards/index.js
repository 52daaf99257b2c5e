export { Card } from './Card';
export { Fold } from './Fold';
export { LinkRow, RowCard } from './LinkRow';
