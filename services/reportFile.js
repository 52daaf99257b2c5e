import { getDocumentAsync } from 'expo-document-picker';
import { isWholePdf } from '../domain/cases/attachments.js';
import { isTooLarge } from '../domain/lab/limits.js';
import { removeTemporaryFile } from './files';
import { pickedBytes } from './pickedBytes';
import { isPdf, readReportBytes } from './reportReader';

// Android and Windows give CSV files several types.
const TYPES = ['application/pdf', 'text/*', 'application/csv', 'application/vnd.ms-excel'];

async function read(asset) {
    if (isTooLarge(asset.size)) return { error: 'tooLarge' };
    const bytes = await pickedBytes(asset);
    if (isPdf(bytes) && !isWholePdf(bytes)) return { error: 'damaged' };
    const file = { name: asset.name, uri: asset.uri, size: bytes.length, isPdf: isPdf(bytes) };
    return { ...(await readReportBytes(bytes)), file };
}

/**
 * Asks for a report and reads it. Resolves to null if none is chosen, to `{ error }`, or to the report with its `file`.
 * Only a PDF that was read is left in the cache, to be attached.
 */
export async function openReportFile() {
    const { canceled, assets } = await getDocumentAsync({ type: TYPES, base64: false });
    if (canceled) return null;
    const report = await read(assets[0]).catch(() => ({ error: 'unopened' }));
    if (report.error || !report.file.isPdf) await removeTemporaryFile(assets[0].uri);
    return report;
}
