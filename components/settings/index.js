export { BackupSection } from './BackupSection';
export { RestoreButton } from './RestoreButton';
export { StandInControls } from './StandInControls';
export { StoreProblem } from './StoreProblem';
