export { ActionButton } from './ActionButton';
export { Chip, ChipStrip } from './Chip';
export { IconAction } from './IconAction';
export { Touchable } from './Touchable';
