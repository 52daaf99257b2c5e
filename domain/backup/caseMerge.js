import CRC32 from 'crc-32';
import { parse } from 'valibot';
import { caseName } from '../cases/values.js';
import { caseFolder, isDraft, storedCaseSchema } from '../cases/wasteCase.js';
import { withPaths } from '../filePaths.js';

export const numberedName = (wasteCase) => [wasteCase.reference, caseName(wasteCase)].filter(Boolean).join(' · ');

/** What a case says, leaving out when it was saved and whether its sheet was shared. */
function contentOf(wasteCase) {
    const { updatedAt, earlierVersions, status, ...content } = parse(storedCaseSchema, wasteCase);
    return JSON.stringify([content, isDraft(wasteCase)]);
}

const descendsFrom = (later, earlier) =>
    later.earlierVersions.includes(earlier.updatedAt) &&
    earlier.revisions.every(({ signedAt }, index) => signedAt === later.revisions[index]?.signedAt);

/** The same for the same version, so that a second restore finds the copy that the first one made. */
const copyIdOf = ({ id, updatedAt }) => id + (CRC32.str(updatedAt) >>> 0).toString(36).toUpperCase();

/**
 * What to do with a backup's case: `add`, `update` the device's older version, `copy` it beside a version that was
 * changed separately, or `keep` what the device has. `id` is where the backup's version is, or will be.
 */
export function restoreActionFor(incoming, { get, isUnreadable }) {
    const { id } = incoming;
    const local = get(id);
    if (!local && !isUnreadable(id)) return { action: 'add', id };
    if (local && (descendsFrom(local, incoming) || contentOf(local) === contentOf(incoming))) {
        return { action: 'keep', id };
    }
    if (local && descendsFrom(incoming, local)) return { action: 'update', id };
    const copyId = copyIdOf(incoming);
    return { action: get(copyId) || isUnreadable(copyId) ? 'keep' : 'copy', id: copyId };
}

/** `revisions` are the numbers that each side has signed in its own way. `local` is null if it cannot be read. */
export const conflictBetween = (incoming, local) => ({
    name: numberedName(incoming),
    revisions: incoming.revisions
        .filter(({ signedAt }, index) => local?.revisions[index] && local.revisions[index].signedAt !== signedAt)
        .map(({ number }) => number),
});

/** Maps the paths of one case's files to those of another's. */
export const movingPaths = (fromId, toId) => (path) => path.replace(`${caseFolder(fromId)}/`, `${caseFolder(toId)}/`);

/** The case under another id. It keeps its reference, which its sheets print. */
export const conflictCopyOf = (incoming, id) => ({
    ...withPaths(incoming, movingPaths(incoming.id, id)),
    id,
    isConflictCopy: true,
});
