import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { i18n, LANGUAGES, translatorFor } from '../locales';
import { useDeviceLocales } from '../services/deviceLocales';
import { useStoredRecord } from './RecordsContext';

const textIn = (language) => ({ t: translatorFor(language), language });

const LanguageContext = createContext(null);

/** Screens read it through `useText`. */
export const TextContext = createContext(textIn(i18n.language));

/** Holds its children back until the language is set, so that no screen flashes in the wrong one. */
export const LanguageProvider = ({ children }) => {
    const record = useStoredRecord('language');
    const deviceLanguage = useDeviceLocales().find(({ languageCode }) =>
        LANGUAGES.includes(languageCode),
    )?.languageCode;
    const language = record.value === 'system' ? (deviceLanguage ?? 'en') : record.value;
    const [text, setText] = useState(null);

    useLayoutEffect(() => {
        if (record.loaded) i18n.changeLanguage(language, () => setText(textIn(language)));
    }, [record.loaded, language]);

    return (
        <LanguageContext value={record}>{text && <TextContext value={text}>{children}</TextContext>}</LanguageContext>
    );
};

/** The stored choice, as `useStoredRecord` gives it. */
export const useLanguageChoice = () => useContext(LanguageContext);
