import { Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Layout';

/**
 * A `Column` around a result or an error. Screen readers say `text` when it appears or changes.
 * `aria-live` alone reaches only browsers: iOS ignores it, and so does Android on text.
 */
export const Announced = ({ text, ...column }) => {
    useAnnouncement(text);
    return <Column aria-live={Platform.OS === 'web' ? 'polite' : undefined} {...column} />;
};
