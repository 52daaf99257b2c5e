import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CaseFault } from '../domain/cases/fault.js';
import { PAGE_MARGIN_MM } from '../domain/documents/html.js';
import { emptyCache } from './files';

const OUTBOX = 'exports';
const A4_POINTS = { width: 595, height: 842 };
const MARGIN = (PAGE_MARGIN_MM * 72) / 25.4;
// Android's web view takes the page in base64, and drops it without an error past 20 MiB.
const LONGEST_ANDROID_PAGE = 15_000_000;

/**
 * Removes shared files from the cache. It runs at launch, before each export and after a deletion, but not when the
 * share sheet closes: on Android the receiving app may still be reading the file.
 */
export const discardExports = () => emptyCache(OUTBOX, 'Print');

async function outgoingFile(name) {
    await discardExports();
    const outbox = new Directory(Paths.cache, OUTBOX);
    outbox.create();
    return new File(outbox, name);
}

/** Prints an `htmlDocument` to A4 and opens the share sheet. `name` comes from `fileNameOf`. */
export async function sharePdf(html, name) {
    if (Platform.OS === 'android' && html.length > LONGEST_ANDROID_PAGE) throw new CaseFault('tooLarge');
    const file = await outgoingFile(`${name}.pdf`);
    const { uri } = await printToFileAsync({
        html,
        ...A4_POINTS,
        // iOS takes its margins from here, Android from the page's CSS.
        margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
        // Android would otherwise scale the text by the phone's font size.
        textZoom: 100,
    });
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareCsv(text, name) {
    const file = await outgoingFile(`${name}.csv`);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
