import CRC32 from 'crc-32';
import * as v from 'valibot';
import { fileSchema } from '../hazard/schema.js';

export const ATTACHMENT_KINDS = ['labReport', 'safetyData'];
export const MAX_ATTACHMENTS = 20;
export const MAX_ATTACHMENT_MB = 20;

/** A PDF file that belongs to a case. `path` is in the archive, and `size` in bytes. */
export const attachmentSchema = v.object({
    id: v.string(),
    kind: v.optional(v.picklist(ATTACHMENT_KINDS), 'labReport'),
    path: v.string(),
    ...fileSchema.entries,
});

/** Files are told by their names only where a fingerprint is missing. */
export const holdsFile = (files, { name, size, fingerprint }) =>
    files.some(
        (held) =>
            held.size === size &&
            (fingerprint && held.fingerprint ? held.fingerprint === fingerprint : held.name === name),
    );

export const attachedReports = ({ attachments }) => attachments.filter(({ kind }) => kind === 'labReport');

/** The attached test reports that the case's calculation, if it has one, was not read from. */
export const unreadReports = (wasteCase) =>
    attachedReports(wasteCase).filter((file) => !holdsFile(wasteCase.assessment?.sourceFiles ?? [], file));

/** Each test report that is attached or was calculated from, as `{ name, size, fingerprint }`. */
export const reportFiles = (wasteCase) => [
    ...(wasteCase.assessment?.sourceFiles ?? []),
    ...unreadReports(wasteCase).map(({ name, size, fingerprint }) => ({ name, size, fingerprint })),
];

/** Why a picked file cannot join these attachments, before it is read. */
export function attachmentProblem({ name, size }, attachments) {
    if (size > MAX_ATTACHMENT_MB * 1e6) return 'tooLarge';
    if (holdsFile(attachments, { name, size })) return 'held';
    return attachments.length >= MAX_ATTACHMENTS ? 'limit' : null;
}

// Readers accept a PDF whose header is anywhere in its first kilobyte.
export const isPdf = (bytes) => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

const TAIL_BYTES = 32_768;

/** Tells a file under another name. A PDF's end, with its id and its index, is enough. */
export const fingerprintOf = (bytes) => CRC32.buf(bytes.subarray(-TAIL_BYTES));

/** A whole PDF has an end mark after its last object. One that was saved in steps has earlier marks too. */
export function isWholePdf(bytes) {
    const tail = String.fromCharCode(...bytes.subarray(-TAIL_BYTES));
    const end = tail.lastIndexOf('%%EOF');
    return end >= 0 && !/\d\s+\d+\s+obj\b/.test(tail.slice(end));
}
