import { addSpotlightItemTappedListener, indexItems } from 'expo-spotlight';
import { Settings } from 'react-native';
import versions from '../data/versions.json';
import { displayCode, ENTRIES } from '../domain/catalogue/entries';
import { translatorFor } from '../locales';
import { readRecord, writeRecord } from './records';

const INDEXED_KEY = 'systemSearch';
// Without a date, iOS lets indexed items expire.
const NEVER = Date.UTC(2100, 0, 1);
// expo-spotlight keeps a run's first tap under this name, and would replay it at the next launch.
const KEPT_TAP = 'ExpoSpotlight.CashedItem';

function searchItem(entry, language) {
    const title = displayCode(entry.code);
    return {
        id: entry.code,
        domainIdentifier: 'catalogue',
        title: entry.withdrawn ? `${title} (${translatorFor(language)('catalogue.withdrawn')})` : title,
        description: entry.description[language],
        metadata: { keywords: [entry.code, 'CER', 'EER', entry.description.it, entry.description.en] },
        expirationDate: NEVER,
    };
}

/** Indexes the codes, and never client data, once for each list and language. A failure is retried at the next launch. */
export async function indexCatalogue(language) {
    const edition = `${versions.catalogue} ${language}`;
    try {
        if ((await readRecord(INDEXED_KEY)) === edition) return false;
        await indexItems(ENTRIES.map((entry) => searchItem(entry, language)));
        await writeRecord(INDEXED_KEY, edition);
        return true;
    } catch {
        return false;
    }
}

/** Returns the function that stops listening. */
export function onCodeTapped(listener) {
    const subscription = addSpotlightItemTappedListener(({ id }) => {
        Settings.set({ [KEPT_TAP]: '' });
        listener(id);
    });
    return () => subscription.remove();
}
