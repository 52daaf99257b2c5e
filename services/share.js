import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CaseFault } from '../domain/cases/fault.js';
import { LONGEST_PAGE } from '../domain/documents/printSize.js';
import { emptyCache, readBytes } from './files';

const OUTBOX = 'exports';
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const A4_POINTS = { width: 595, height: 842 };

/** Several sheets that pass this length together are shared in parts. */
export const LONGEST_BUNDLE = LONGEST_PAGE;

/**
 * Removes shared files from the cache. It runs at launch, before each export and after a deletion, but not when the
 * share sheet closes: on Android the receiving app may still be reading the file.
 */
export const discardExports = () => emptyCache(OUTBOX, 'Print');

async function outgoingFile(name, keepEarlier) {
    if (!keepEarlier) await discardExports();
    const outbox = new Directory(Paths.cache, OUTBOX);
    outbox.create({ idempotent: true });
    return new File(outbox, name);
}

/** Prints an `htmlDocument` to A4 and opens the share sheet. `name` comes from `fileNameOf`. */
export async function sharePdf(html, name, { keepEarlier = false } = {}) {
    if (Platform.OS === 'android' && html.length > LONGEST_PAGE) throw new CaseFault('tooLarge');
    const file = await outgoingFile(`${name}.pdf`, keepEarlier);
    const { uri } = await printToFileAsync({
        html,
        ...A4_POINTS,
        // Android would otherwise scale the text by the phone's font size.
        textZoom: 100,
    });
    await new File(uri).move(file);
    await shareAsync(file.uri, PDF);
}

/** Shares a PDF of the archive byte for byte. */
export async function shareStoredPdf(path, name) {
    const file = await outgoingFile(`${name}.pdf`);
    file.write(await readBytes(path));
    await shareAsync(file.uri, PDF);
}

export async function shareCsv(text, name) {
    const file = await outgoingFile(`${name}.csv`);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
