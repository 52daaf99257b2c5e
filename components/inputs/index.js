export { CheckField } from './CheckField';
export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame, PickerBox } from './FieldFrame';
export { problemText } from './problemText';
export { SearchField } from './SearchField';
export { NumberField, TextBox, TextField } from './TextField';
