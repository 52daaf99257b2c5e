export { BehindOverlays } from './BehindOverlays';
export { BottomSheet, SheetList } from './BottomSheet';
export { FeedbackHost } from './FeedbackHost';
