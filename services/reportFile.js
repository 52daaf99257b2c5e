import { getDocumentAsync } from 'expo-document-picker';
import { isTooLarge } from '../domain/lab/limits.js';
import { pickedBytes } from './pickedBytes';

// Android and Windows give CSV files several types.
const TYPES = ['application/pdf', 'text/*', 'application/csv', 'application/vnd.ms-excel'];

/** Asks for a report. Resolves to null if none is chosen, to `{ error }`, or to `{ file, bytes }`. */
export async function pickReportFile() {
    const { canceled, assets } = await getDocumentAsync({ type: TYPES, base64: false });
    if (canceled) return null;
    const [{ name, uri, mimeType, size }] = assets;
    if (isTooLarge(size)) return { error: 'tooLarge' };
    const bytes = await pickedBytes(assets[0]);
    return { file: { name, uri, mimeType, size: bytes.length }, bytes };
}
