import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useRecordStore } from '../contexts/RecordsContext';
import { useStorageAreas } from '../contexts/StorageAreasContext';
import { BackupFault, LIMITS } from '../domain/backup/format';
import { backupSummary, restorePreview } from '../domain/backup/wording';
import { dayOf, displayMoment } from '../domain/dates';
import { fileNameOf } from '../domain/documents/fileName';
import { formatNumber } from '../domain/numbers';
import { useText } from './useText';

const REDRAW_MS = 100;

// The ZIP libraries load on first use.
const service = () => require('../services/backup');

/** The `progress` that `services/backup` takes. It lets the screen redraw, and stops the job once it is cancelled. */
function progressIn(showProgress, t) {
    let isCancelled = false;
    const cancel = () => (isCancelled = true);
    return (phase) => {
        let shownAt = -Infinity;
        return async (share) => {
            if (Date.now() - shownAt >= REDRAW_MS) {
                showProgress({ title: t(`backup.phases.${phase}`), share, cancel: phase === 'saving' ? null : cancel });
                await new Promise((resolve) => setTimeout(resolve));
                shownAt = Date.now();
            }
            if (isCancelled) throw new BackupFault('cancelled');
        };
    };
}

/** `backUp` and `restore`, each with its questions, progress and outcome. */
export function useBackup() {
    const { t, language } = useText();
    const store = useCaseStore();
    const records = useRecordStore();
    const { askForReminders } = useStorageAreas();
    const { confirm, inform, notify, showFault, showProgress } = useFeedback();

    async function run(job, usualReason) {
        try {
            return await job(progressIn(showProgress, t));
        } catch (fault) {
            const reason = fault instanceof BackupFault ? fault.reason : usualReason;
            const limits = {
                gigabytes: LIMITS.bytes / 1e9,
                files: formatNumber(LIMITS.entries, language),
                megabytes: LIMITS.entryBytes / 1e6,
            };
            if (reason !== 'cancelled') showFault(new Error(t(`backup.faults.${reason}`, limits), { cause: fault }));
            return null;
        } finally {
            await records.reloadAll();
            showProgress(null);
        }
    }

    async function backUp() {
        const question = {
            title: t('backup.askTitle'),
            message: t('backup.askMessage'),
            confirmLabel: t('backup.ask'),
        };
        if (!(await confirm(question))) return;
        const now = new Date();
        const name = `${fileNameOf(t('backup.file'), dayOf(now), now.toTimeString().slice(0, 8))}.zip`;
        const askIfSaved = () =>
            confirm({
                title: t('backup.savedTitle'),
                message: t('backup.savedMessage', { name }),
                confirmLabel: t('backup.saved'),
            });
        const outcome = await run((progress) => service().makeBackup(store, name, progress, askIfSaved), 'notWritten');
        if (outcome) inform({ title: t('backup.made'), message: backupSummary({ ...outcome, name }, language) });
    }

    async function agree({ createdAt, counts }) {
        showProgress(null);
        const title = t('backup.preview.title', { moment: displayMoment(createdAt) });
        const { message, hasChanges } = restorePreview(counts, language);
        if (hasChanges) return confirm({ title, message, confirmLabel: t('backup.preview.confirm') });
        return inform({ title, message }).then(() => false);
    }

    async function restore() {
        const counts = await run((progress) => service().restoreBackup(store, agree, progress), 'unreadable');
        if (!counts) return;
        notify(t('backup.restored'));
        if (counts.storageAreas > 0) askForReminders();
    }

    return { backUp, restore };
}
