export { AreaCard } from './AreaCard';
export { AreaEditor } from './AreaEditor';
export { ReminderNotice } from './ReminderNotice';
export { VolumeGauges } from './VolumeGauges';
