export { LabelForm } from './LabelForm';
export { LabelPreview } from './LabelPreview';
