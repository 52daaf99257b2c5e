export { ActRow, ActTags } from './ActRow';
export { CitationLink } from './CitationLink';
export { Exchange } from './Exchange';
export { KeyPointCard } from './KeyPointCard';
export { LawDisclaimer } from './LawDisclaimer';
export { LinkedLaws } from './LinkedLaws';
export { OfficialLink } from './OfficialLink';
export { PathOutcome, PathQuestion, PathTrail } from './PathSteps';
