export { LoadForm } from './LoadForm';
export { problemMessage } from './problemMessage';
export { TallyLoads } from './TallyLoads';
