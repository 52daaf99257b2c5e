// Sheets render in it, so they see only the contexts above it.
export { OverlayProvider as SheetHost } from '@gluestack-ui/overlay';
export { BehindOverlays } from './BehindOverlays';
export { BottomSheet, SheetList } from './BottomSheet';
export { Dialogs } from './Dialogs';
export { Toasts } from './Toasts';
