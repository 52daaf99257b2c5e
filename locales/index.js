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

/** A `t` bound to one language, for code outside React and for documents in the other language. */
export const translatorFor = (language) => i18n.getFixedT(language);
