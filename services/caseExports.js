import { CaseFault } from '../domain/cases/fault.js';
import { dayOf } from '../domain/dates.js';
import { archiveCsv } from '../domain/documents/csv.js';
import { fileNameOf } from '../domain/documents/fileName.js';
import { CONTENT_BUILDERS } from '../domain/documents/issue.js';
import { imagePathsOf, renderDocument } from '../domain/documents/render.js';
import { RECORD_KINDS } from '../domain/recordKinds.js';
import { decodeRecord } from '../domain/records.js';
import { translatorFor } from '../locales/index.js';
import { readDataUri, readText } from './files';
import { shareCsv, sharePdf } from './share';

const failAs = (reason) => (error) => Promise.reject(new CaseFault(reason, error));

async function readImages(content, onProgress) {
    const paths = imagePathsOf(content);
    const images = {};
    for (const [index, path] of paths.entries()) {
        await onProgress(index, paths.length);
        images[path] = await readDataUri(path);
    }
    return images;
}

const shareContent = (content, images, signature) =>
    sharePdf(renderDocument(content, images, signature), fileNameOf(...content.nameParts));

/** `kind` is `sheet` or `report`. Nothing here comes from the case, the profile or the app's own data. */
export async function shareIssued(revision, kind, language, onProgress) {
    const frozen = await readText(revision.path)
        .then((text) => decodeRecord(text, RECORD_KINDS.revision))
        .catch(failAs('issuedFiles'));
    const content = frozen[kind][language];
    await shareContent(content, await readImages(content, onProgress).catch(failAs('issuedFiles')), frozen.signature);
}

export async function shareDraft(wasteCase, profile, kind, language, onProgress) {
    const content = CONTENT_BUILDERS[kind](wasteCase, profile, language);
    await shareContent(content, await readImages(content, onProgress).catch(failAs('missingImage')));
}

/** `filterNames` are the chosen client and job, for the file's name. */
export async function shareArchive(cases, filterNames, language, onProgress) {
    const name = fileNameOf(translatorFor(language)('documents.csv.file'), ...filterNames, dayOf(new Date()));
    await shareCsv(await archiveCsv(cases, language, onProgress), name);
}
