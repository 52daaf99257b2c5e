import { useEffect } from 'react';
import { announce } from '../services/announce';

// A result that follows typing is said once the typing stops.
const PAUSE_MS = 600;

/** Has a phone's screen reader say `text` when it appears or changes. */
export function useAnnouncement(text) {
    useEffect(() => {
        if (!text) return undefined;
        const timer = setTimeout(() => announce(text), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);
}
