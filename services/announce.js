import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack say `text`, after whatever it is saying. */
export const announce = (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
