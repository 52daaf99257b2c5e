import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useText } from '../hooks/useText';
import { indexCatalogue, onCodeTapped } from '../services/systemSearch';

const AFTER_START_MS = 3000;

/** Keeps the catalogue in the device's system search, and opens the code that the user taps there. */
export function useSystemSearch(navigation) {
    const { language } = useText();

    useEffect(() => {
        const timer = setTimeout(() => indexCatalogue(language), AFTER_START_MS);
        return () => clearTimeout(timer);
    }, [language]);

    useEffect(
        () => onCodeTapped((code) => navigation.dispatch(StackActions.push('CodeDetail', { code }))),
        [navigation],
    );
}
