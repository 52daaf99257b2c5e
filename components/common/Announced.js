import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '../../services/announce';
import { Column } from './Layout';

// A result that follows typing is said once the typing stops.
const PAUSE_MS = 600;

/**
 * A `Column` around a result or an error. Screen readers say `text` when it appears or changes.
 * `aria-live` alone reaches only browsers: iOS ignores it, and so does Android on text.
 */
export const Announced = ({ text, ...column }) => {
    useEffect(() => {
        if (!text) return undefined;
        const timer = setTimeout(() => announce(text), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return <Column aria-live={Platform.OS === 'web' ? 'polite' : undefined} {...column} />;
};
