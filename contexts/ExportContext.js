import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { currentRevision } from '../domain/cases/record';
import { useCaseFault } from '../hooks/useCaseFault';
import { shareArchive, shareDraft, shareIssued } from '../services/caseExports';
import { discardExports } from '../services/share';
import { useArchive } from './ArchiveContext';
import { useProfile } from './ProfileContext';

const ExportContext = createContext(null);

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export const ExportProvider = ({ children }) => {
    const { archive } = useArchive();
    const { profile } = useProfile();
    const reportAs = useCaseFault();
    const [progress, setProgress] = useState(null);
    // State would let a second tap through before the next render.
    const isRunning = useRef(false);

    useEffect(() => {
        discardExports().catch(reportAs('cache'));
    }, [reportAs]);

    const value = useMemo(() => {
        async function run(work) {
            if (isRunning.current) return;
            isRunning.current = true;
            const onProgress = (done, total) => {
                setProgress({ done, total });
                return nextTurn();
            };
            setProgress({ done: 0, total: 0 });
            await work(onProgress).catch(reportAs('export'));
            isRunning.current = false;
            setProgress(null);
        }

        async function markExported(caseId, revision) {
            const isUnshared = (record) => record?.status === 'signed' && currentRevision(record) === revision;
            if (!isUnshared(archive.get(caseId))) return;
            await archive
                .commit(caseId, (record) => (isUnshared(record) ? { ...record, status: 'exported' } : record))
                .catch(reportAs('change'));
        }

        return {
            progress,
            shareDocument: (record, kind, language, revision = currentRevision(record)) =>
                run(async (onProgress) => {
                    if (!revision) return shareDraft(record, profile, kind, language, onProgress);
                    await shareIssued(revision, kind, language, onProgress);
                    return kind === 'sheet' && markExported(record.id, revision);
                }),
            shareList: ({ rows, names }, language) =>
                run((onProgress) => {
                    const records = rows.map(({ id }) => archive.get(id));
                    return shareArchive(records, names, language, onProgress);
                }),
        };
    }, [archive, profile, progress, reportAs]);

    return <ExportContext value={value}>{children}</ExportContext>;
};

/** One export runs at a time; `progress` is `{ done, total }` while it does, else null. */
export const useExports = () => useContext(ExportContext);
