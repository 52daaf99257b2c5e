import { getDocumentAsync } from 'expo-document-picker';
import { attachmentProblem, fingerprintOf, isPdf, isWholePdf } from '../domain/cases/attachments.js';
import { isDraft, isOnIssuedSheet, newAttachment } from '../domain/cases/wasteCase.js';
import { removeFile, removeTemporaryFile, writeBytes } from './files';
import { pickedBytes } from './pickedBytes';

const pathsOf = ({ photos, attachments }) => [...photos, ...attachments].map(({ path }) => path);

/** An edit that may take photos or attachments away. A file stays for as long as an issued sheet names it. */
export async function editDroppingFiles(store, caseId, changes) {
    const before = pathsOf(store.get(caseId));
    if (!(await store.edit(caseId, changes))) return;
    const after = store.get(caseId);
    const unused = before.filter((path) => !pathsOf(after).includes(path) && !isOnIssuedSheet(after, path));
    for (const path of unused) await removeFile(path);
}

async function attach(store, caseId, kind, picked) {
    const problem = attachmentProblem(picked, store.get(caseId).attachments);
    if (problem) return problem;
    const bytes = await pickedBytes(picked);
    if (!isPdf(bytes)) return 'notPdf';
    if (!isWholePdf(bytes)) return 'incomplete';
    const attachment = { ...newAttachment(caseId, kind, picked.name, bytes.length), fingerprint: fingerprintOf(bytes) };
    await writeBytes(attachment.path, bytes);
    // Copying takes a moment, in which the case may have been signed or deleted.
    if (!store.get(caseId) || !isDraft(store.get(caseId))) return removeFile(attachment.path).then(() => 'failed');
    await store.edit(caseId, ({ attachments }) => ({ attachments: [...attachments, attachment] }));
    return null;
}

/** Asks for PDFs and adds each, unchanged, to a draft. Resolves to `{ error, name }` for each one refused. */
export async function pickAttachments(store, caseId, kind) {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, base64: false });
    const refused = [];
    for (const picked of assets ?? []) {
        const error = await attach(store, caseId, kind, picked).catch(() => 'failed');
        if (error) refused.push({ error, name: picked.name });
        await removeTemporaryFile(picked.uri);
    }
    return refused;
}
