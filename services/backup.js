import { EMPTY_BACKUP_LOG, signaturesOf, withRestored } from '../domain/backup/coverage.js';
import { BackupFault } from '../domain/backup/format.js';
import { openBackup } from '../domain/backup/read.js';
import { applyRestore, planRestore } from '../domain/backup/restore.js';
import { planBackup, writeBackup } from '../domain/backup/write.js';
import { createBackupFile, pickBackupFile } from './backupFile';
import { fileSize, readBytes, removeFile, removeFolder, writeBytes } from './files';
import { readRecord, recordKeys, setRecordAside, writeRecord } from './records';

// `progress(phase)` gives the `onProgress(share)` of that phase.

const device = { readRecord, writeRecord, setRecordAside, fileSize, readBytes, writeBytes, removeFile, removeFolder };

/** The log only decides whether a reminder shows, so one that cannot be read starts again. */
const readLog = () => readRecord('backupLog').catch(() => null);

/**
 * Resolves to what was left out of the backup and how many cases are in it, or to null if it was not saved.
 * Where the saved file cannot be read back, `askIfSaved()` decides whether it counts.
 */
export async function makeBackup(store, name, progress, askIfSaved) {
    const file = await createBackupFile(name);
    if (!file) return null;
    try {
        await progress('preparing')(0);
        const cases = await store.snapshot();
        const idsWithWork = new Set((await recordKeys('work:')).map((key) => key.split(':').pop()));
        const plan = await planBackup(cases, device, progress('preparing'));
        await writeBackup(plan, device, file.append, progress('writing'));
        await openBackup(file.finish(), progress('checking')).catch((fault) => {
            throw fault.reason === 'cancelled' ? fault : new BackupFault('notWritten', fault);
        });
        await progress('saving')(1);
        if (!(await file.deliver(askIfSaved))) return null;
        await writeRecord('backupLog', { madeAt: new Date().toISOString(), signedAt: signaturesOf(cases) });
        return {
            caseCount: cases.length,
            unsavedCases: cases.filter(({ id }) => idsWithWork.has(id)),
            missingFileCount: plan.missingFileCount,
            unreadableCount: plan.unreadableCount + store.getState().unreadableIds.length,
        };
    } finally {
        await file.close();
    }
}

/**
 * Checks the backup that the user picks, and restores it if `agree({ createdAt, counts })` resolves to true.
 * Resolves to those counts, or to null if nothing was restored.
 */
export async function restoreBackup(store, agree, progress) {
    const open = await pickBackupFile();
    if (!open) return null;
    await progress('checking')(0);
    const source = await open();
    try {
        const backup = await openBackup(source, progress('checking'));
        const counts = await planRestore(backup, await store.localCases(), device, progress('comparing'));
        if (!(await agree({ createdAt: backup.createdAt, counts }))) return null;

        const signatures = {};
        const note = (wasteCase) => Object.assign(signatures, signaturesOf([wasteCase]));
        await store
            .restoreMany((local) => applyRestore(backup, local, device, progress('restoring'), note))
            .catch((fault) =>
                Promise.reject(new BackupFault(fault.reason === 'cancelled' ? 'stopped' : 'incomplete', fault)),
            );
        await writeRecord('backupLog', withRestored((await readLog()) ?? EMPTY_BACKUP_LOG, signatures));
        return counts;
    } finally {
        await source.close();
    }
}
