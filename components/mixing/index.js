export { MixingOutcome } from './MixingOutcome';
export { MixingRules } from './MixingRules';
