export { LoadForm } from './LoadForm';
export { TallyLoads } from './TallyLoads';
