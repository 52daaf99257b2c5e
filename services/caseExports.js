import { CaseFault } from '../domain/cases/fault.js';
import { currentRevision } from '../domain/cases/wasteCase.js';
import { dayOf } from '../domain/dates.js';
import { archiveCsv } from '../domain/documents/csv.js';
import { fileNameOf } from '../domain/documents/fileName.js';
import { CONTENT_BUILDERS } from '../domain/documents/issue.js';
import { photosOverLimit } from '../domain/documents/printSize.js';
import { imagePathsOf, pagesHtml, renderDocument, renderPages } from '../domain/documents/render.js';
import { RECORD_KINDS } from '../domain/recordKinds.js';
import { decodeRecord } from '../domain/records.js';
import { translatorFor } from '../locales/index.js';
import { fileExists, fileSize, readDataUri, readText } from './files';
import { LONGEST_BUNDLE, shareCsv, sharePdf, shareStoredPdf } from './share';

/** The client and the job, where all the cases have the same. */
const sharedNames = (cases) =>
    ['client', 'job'].map((field) => (cases.every((one) => one[field] === cases[0][field]) ? cases[0][field] : ''));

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
async function readIssued(revision, kind, language, onProgress) {
    try {
        const frozen = decodeRecord(await readText(revision.path), RECORD_KINDS.revision);
        const content = frozen[kind][language];
        return { content, images: await readImages(content, onProgress), signature: frozen.signature };
    } catch (error) {
        throw new CaseFault('issuedFiles', error);
    }
}

export async function shareIssued(revision, kind, language, onProgress) {
    const { content, images, signature } = await readIssued(revision, kind, language, onProgress);
    await shareContent(content, images, signature);
}

/**
 * The current sheets of signed cases as one PDF, or as few as a phone can print. `onShared(cases)` follows each PDF.
 */
export async function shareIssuedSheets(cases, language, onProgress, onShared) {
    // A restore can leave two versions of one case, and only the user knows which holds.
    if (new Set(cases.map(({ reference }) => reference)).size < cases.length) throw new CaseFault('twoVersions');
    const title = translatorFor(language)('documents.sheet.plural');
    let part = { number: 1, cases: [], pages: [], length: 0 };
    async function sharePart(isOnlyPart) {
        const name = fileNameOf(title, ...sharedNames(cases), dayOf(new Date()), isOnlyPart ? '' : `${part.number}`);
        await sharePdf(pagesHtml({ language, title }, part.pages), name, { keepEarlier: part.number > 1 });
        await onShared(part.cases);
        part = { number: part.number + 1, cases: [], pages: [], length: 0 };
    }

    for (const [index, wasteCase] of cases.entries()) {
        const report = () => onProgress(index, cases.length);
        await report();
        const { content, images, signature } = await readIssued(currentRevision(wasteCase), 'sheet', language, report);
        const pages = renderPages(content, images, signature);
        const { length } = pagesHtml(content, pages);
        if (index > 0 && part.length + length > LONGEST_BUNDLE) await sharePart(false);
        part.cases.push(wasteCase);
        part.pages.push(pages);
        part.length += length;
    }
    if (cases.length > 0) await sharePart(part.number === 1);
}

export async function shareAttachment({ path, name }) {
    if (!(await fileExists(path))) throw new CaseFault('issuedFiles');
    await shareStoredPdf(path, fileNameOf(name.replace(/\.pdf$/i, '')) || 'pdf');
}

/** Null if Android can print the case's documents. It holds on every platform, since a backup can move the case. */
export async function printSizeProblem({ photos }, { logoPath }) {
    const sizeOf = async (path) => (path && (await fileSize(path))) || 0;
    const count = photosOverLimit(await Promise.all(photos.map(({ path }) => sizeOf(path))), await sizeOf(logoPath));
    return count > 0 ? { error: 'tooLargeToPrint', count } : null;
}

export async function shareDraft(wasteCase, profile, kind, language, onProgress) {
    const content = CONTENT_BUILDERS[kind](wasteCase, profile, language);
    const images = await readImages(content, onProgress).catch((error) => {
        throw new CaseFault('missingImage', error);
    });
    await shareContent(content, images);
}

/** `filterNames` are the chosen client and job, for the file's name. */
export async function shareArchive(cases, filterNames, language, onProgress) {
    const name = fileNameOf(translatorFor(language)('documents.csv.file'), ...filterNames, dayOf(new Date()));
    await shareCsv(await archiveCsv(cases, language, onProgress), name);
}
