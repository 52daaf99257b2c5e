// Expo's own TextDecoder knows only UTF-8, and libraries that build on it fail on phones.
import { legacyHookDecode as decode } from '@exodus/bytes/encoding-lite.js';
import { readReportPages, readReportText } from '../domain/lab/report.js';
import { pdfPages } from './pdfText.js';

/** Excel saves text as UTF-16 with a mark, as UTF-8, or in the Windows code page. */
function textOf(bytes) {
    const text = decode(bytes, 'utf-8');
    return text.includes('\ufffd') ? decode(bytes, 'windows-1252') : text;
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
