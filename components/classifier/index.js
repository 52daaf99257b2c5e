export { ClassifierOutcome } from './ClassifierOutcome';
