import { getDocumentAsync } from 'expo-document-picker';
import { fingerprintOf, isWholePdf } from '../domain/cases/attachments.js';
import { isTooLarge } from '../domain/lab/limits.js';
import { readBytes, removeTemporaryFile } from './files';
import { pickedBytes } from './pickedBytes';
import { isPdf, readReportBytes } from './reportReader';

// Android and Windows give CSV files several types.
const TYPES = ['application/pdf', 'text/*', 'application/csv', 'application/vnd.ms-excel'];

async function read({ name, size, uri, path }, loadBytes) {
    if (isTooLarge(size)) return { error: 'tooLarge' };
    const bytes = await loadBytes();
    if (isPdf(bytes) && !isWholePdf(bytes)) return { error: 'damaged' };
    const file = { name, uri, path, size: bytes.length, fingerprint: fingerprintOf(bytes), isPdf: isPdf(bytes) };
    return { ...(await readReportBytes(bytes)), file };
}

/**
 * Asks for a report and reads it. Resolves to null if none is chosen, to `{ error }`, or to the report with its `file`.
 * Only a PDF that was read is left in the cache, to be attached.
 */
export async function openReportFile() {
    const { canceled, assets } = await getDocumentAsync({ type: TYPES, base64: false });
    if (canceled) return null;
    const report = await read(assets[0], () => pickedBytes(assets[0])).catch(() => ({ error: 'unopened' }));
    if (report.error || !report.file.isPdf) await removeTemporaryFile(assets[0].uri);
    return report;
}

/** Reads a report that a case already holds. */
export const readAttachedReport = (attachment) => read(attachment, () => readBytes(attachment.path));
