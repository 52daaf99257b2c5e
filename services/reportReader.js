// Expo's own TextDecoder knows only UTF-8, and libraries that build on it fail on phones.
import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import { readReportPages, readReportText } from '../domain/lab/report.js';
import { pdfPages } from './pdfText.js';

// The decoder has no code page 850. These are its Italian letters and signs, as Windows-1252 shows them.
const FROM_DOS = {
    '…': 'à',
    Š: 'è',
    '‚': 'é',
    '\x8d': 'ì',
    '•': 'ò',
    '—': 'ù',
    '·': 'À',
    æ: 'µ',
    ø: '°',
    ñ: '±',
    ž: '×',
    ý: '²',
    ü: '³',
};
const USUAL_IN_REPORTS = /it[àÀ]|µ[gs]|[\dn] ?°|± ?\d/gi;

/** Excel saves text as UTF-16 with a mark, as UTF-8, or in the code page of Windows, MS-DOS or the Macintosh. */
function textOf(bytes) {
    const text = decode(bytes, 'utf-8');
    if (!text.includes('\ufffd')) return text;
    const windows = decode(bytes, 'windows-1252');
    const dos = windows.replace(/[^ -~]/g, (character) => FROM_DOS[character] ?? character);
    const fit = (candidate) => candidate.match(USUAL_IN_REPORTS)?.length ?? 0;
    return [windows, dos, decode(bytes, 'macintosh')].reduce((best, other) => (fit(other) > fit(best) ? other : best));
}

export const isPdf = (bytes) => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

/** Reads a PDF, CSV or text file from its bytes, whatever its name. Resolves as `readReportText` returns. */
export async function readReportBytes(bytes) {
    if (isPdf(bytes)) {
        const { pages, error } = await pdfPages(bytes);
        return error ? { error } : readReportPages(pages);
    }
    const text = textOf(bytes);
    return text.includes('\0') ? { error: 'format' } : readReportText(text);
}
