import { CaseFault } from '../domain/cases/fault.js';
import { caseFolder } from '../domain/cases/wasteCase.js';
import { issueRevision } from '../domain/documents/issue.js';
import { encodeRecord } from '../domain/records.js';
import { printSizeProblem } from './caseExports';
import { copyFile, fileExists, removeFolder, writeText } from './files';
import { discardPickedPictures } from './images';
import { readRecord, readRecords, recordKeys, removeRecord, writeRecord } from './records.js';
import { discardExports } from './share';

const KEY_START = 'case:';

/** Reads keys only. */
export const hasStoredCases = async () => (await recordKeys(KEY_START)).length > 0;

/** Another browser tab may have signed the case since this one read it. */
async function refuseIfOutdated({ id, revisions }) {
    const stored = await readRecord(KEY_START + id);
    if (stored?.revisions?.some(({ signedAt }, index) => signedAt !== revisions[index]?.signedAt)) {
        throw new CaseFault('signedElsewhere');
    }
}

/** Takes a case or a tombstone. */
export async function writeCase(wasteCase) {
    if (!wasteCase.deleted) await refuseIfOutdated(wasteCase);
    await writeRecord(KEY_START + wasteCase.id, wasteCase);
}

/** Every readable case, and the ids of deletions left unfinished and of records that could not be read. */
export async function readCases() {
    const stored = await readRecords(await recordKeys(KEY_START));
    const readable = stored.filter(({ fault }) => !fault).map(({ data }) => data);
    return {
        cases: readable.filter(({ deleted }) => !deleted),
        deletedIds: readable.filter(({ deleted }) => deleted).map(({ id }) => id),
        unreadableIds: stored.filter(({ fault }) => fault).map(({ key }) => key.slice(KEY_START.length)),
    };
}

/** Finishes a deletion. The tombstone goes last, so that a failure or a kill is taken up at the next load. */
export async function purgeCase(caseId, { photoImport }) {
    if (!(await readRecord(KEY_START + caseId))?.deleted) return;
    await removeFolder(caseFolder(caseId));
    await discardExports();
    if (!photoImport) await discardPickedPictures();
    const workKeys = (await recordKeys('work:')).filter((key) => key.endsWith(`:${caseId}`));
    for (const key of [...workKeys, KEY_START + caseId]) await removeRecord(key);
}

const allExist = async (paths) => (await Promise.all(paths.map(fileExists))).every(Boolean);

/** Writes the files of a draft's next revision, and gives the signed case that names them. */
export async function writeRevision(draft, profile, signing) {
    await refuseIfOutdated(draft);
    const { wasteCase, revision, frozen, logoCopy } = issueRevision(draft, profile, signing);
    const images = [profile.logoPath, ...draft.photos.map(({ path }) => path)].filter(Boolean);
    if (!(await allExist(images))) throw new CaseFault('missingImage');
    if (!(await allExist(draft.attachments.map(({ path }) => path)))) throw new CaseFault('missingAttachment');
    if (await printSizeProblem(draft, profile)) throw new CaseFault('tooLarge');
    if (logoCopy) await copyFile(profile.logoPath, logoCopy);
    await writeText(revision.path, encodeRecord(frozen));
    return wasteCase;
}
