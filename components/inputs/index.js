export { CheckField } from './CheckField';
export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame, PickerBox } from './FieldFrame';
export { numberProblem } from './numberProblem';
export { SearchField } from './SearchField';
export { NumberField, TextBox, TextField } from './TextField';
