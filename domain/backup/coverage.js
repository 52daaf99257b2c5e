import * as v from 'valibot';

/** When this device last made a backup, and for each case the latest signature that some backup holds. */
export const backupLogSchema = v.object({ madeAt: v.nullable(v.string()), signedAt: v.record(v.string(), v.string()) });

export const EMPTY_BACKUP_LOG = { madeAt: null, signedAt: {} };

/** `rows` are listing rows. */
export const countUnprotected = (rows, log) =>
    rows.filter(({ id, signedAt }) => signedAt && signedAt !== log.signedAt[id]).length;

/** `{ [id]: moment }` for the last signature of each of these cases that has one. */
export const signaturesOf = (cases) =>
    Object.fromEntries(cases.flatMap(({ id, revisions }) => revisions.slice(-1).map(({ signedAt }) => [id, signedAt])));

/** Adds the signatures of a restored backup. An old backup takes nothing away from what a newer one holds. */
export function withRestored(log, signatures) {
    const later = Object.entries(signatures).filter(([id, signedAt]) => signedAt > (log.signedAt[id] ?? ''));
    return { ...log, signedAt: { ...log.signedAt, ...Object.fromEntries(later) } };
}
