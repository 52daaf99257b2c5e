import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { i18n, LANGUAGES } from '../locales';
import { useDeviceLocales } from '../services/deviceLocales';
import { useStoredRecord } from './RecordsContext';

const LanguageContext = createContext(null);

/** Holds its children back until the language is set, so that no screen flashes in the wrong one. */
export const LanguageProvider = ({ children }) => {
    const record = useStoredRecord('language');
    const deviceLanguage = useDeviceLocales().find(({ languageCode }) =>
        LANGUAGES.includes(languageCode),
    )?.languageCode;
    const language = record.value === 'system' ? (deviceLanguage ?? 'en') : record.value;
    const [isSet, setIsSet] = useState(false);

    useLayoutEffect(() => {
        if (record.loaded) i18n.changeLanguage(language, () => setIsSet(true));
    }, [record.loaded, language]);

    return <LanguageContext value={record}>{isSet ? children : null}</LanguageContext>;
};

/** The stored choice, as `useStoredRecord` gives it. */
export const useLanguageChoice = () => useContext(LanguageContext);
