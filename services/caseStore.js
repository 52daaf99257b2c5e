import { assert } from 'valibot';
import { CaseFault } from '../domain/cases/fault.js';
import { caseFolder, storedCaseSchema } from '../domain/cases/record.js';
import { issueRevision } from '../domain/documents/issue.js';
import { encodeRecord } from '../domain/records.js';
import { copyFile, fileExists, removeFolder, writeText } from './files';
import { discardPickedPictures } from './images';
import { readRecords, recordKeys, removeRecord, writeRecord } from './records.js';
import { discardExports } from './share';

const KEY_START = 'case:';

/** Reads keys only. */
export const hasStoredCases = async () => (await recordKeys(KEY_START)).length > 0;

/** Refuses a case that could not be read back, rather than let it replace a good one. */
export async function writeCase(record) {
    assert(storedCaseSchema, record);
    await writeRecord(KEY_START + record.id, record);
}

/** Every readable case, the ids of deletions left unfinished, and how many records could not be read. */
export async function readCases() {
    const stored = await readRecords(await recordKeys(KEY_START), storedCaseSchema);
    const readable = stored.filter(({ fault }) => !fault).map(({ data }) => data);
    return {
        records: readable.filter(({ deleted }) => !deleted),
        buriedIds: readable.filter(({ deleted }) => deleted).map(({ id }) => id),
        damagedCount: stored.length - readable.length,
    };
}

/** Finishes a deletion. The tombstone goes last, so that a failure or a kill is taken up at the next load. */
export async function clearRemains(caseId) {
    await removeFolder(caseFolder(caseId));
    await discardExports();
    await discardPickedPictures();
    await removeRecord(KEY_START + caseId);
}

/** Writes the frozen files first and the case last: until that one write, the case is still a whole draft. */
export const signCase = (archive, caseId, profile, signing) =>
    archive.commit(caseId, async (draft) => {
        const { record, revision, frozen, logoCopy } = issueRevision(draft, profile, signing);
        const images = [profile.logoPath, ...draft.photos.map(({ path }) => path)].filter(Boolean);
        if ((await Promise.all(images.map(fileExists))).includes(false)) throw new CaseFault('missingImage');
        if (logoCopy) await copyFile(profile.logoPath, logoCopy);
        await writeText(revision.path, encodeRecord(frozen));
        return record;
    });
