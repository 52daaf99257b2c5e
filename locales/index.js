import { createInstance } from 'i18next';
import en from './en/index.js';
import it from './it/index.js';

export const LANGUAGES = ['it', 'en'];

export const i18n = createInstance();

i18n.init({
    resources: { it: { translation: it }, en: { translation: en } },
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    // React shows text as text, and the documents escape what they print.
    interpolation: { escapeValue: false },
});

// A look-up is slow without a JIT, and an export repeats the same few strings for every row.
function remembering(t) {
    const plainStrings = new Map();
    return (key, values) => {
        if (values) return t(key, values);
        if (!plainStrings.has(key)) plainStrings.set(key, t(key));
        return plainStrings.get(key);
    };
}

const translators = new Map(LANGUAGES.map((language) => [language, remembering(i18n.getFixedT(language))]));

/** A `t` bound to one language, for code outside React and for documents in the other language. */
export const translatorFor = (language) => translators.get(language);
