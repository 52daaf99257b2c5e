import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { currentRevision } from '../domain/cases/wasteCase';
import { shareArchive, shareAttachment, shareDraft, shareIssued, shareIssuedSheets } from '../services/caseExports';
import { BACKUP_CACHE, emptyCache } from '../services/files';
import { discardExports } from '../services/share';
import { useCaseStore } from './CasesContext';
import { useProfile } from './ProfileContext';
import { useCaseFault } from './useCaseFault';

const ExportContext = createContext(null);

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export const ExportProvider = ({ children }) => {
    const store = useCaseStore();
    const { profile } = useProfile();
    const reportAs = useCaseFault();
    const [progress, setProgress] = useState(null);
    // State would let a second tap through before the next render.
    const isRunning = useRef(false);

    useEffect(() => {
        Promise.all([discardExports(), emptyCache(BACKUP_CACHE)]).catch(reportAs('cache'));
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

        const markExported = (wasteCase, revision = currentRevision(wasteCase)) =>
            store.markExported(wasteCase.id, revision).catch(reportAs('change'));

        return {
            progress,
            shareDocument: (wasteCase, kind, language, revision = currentRevision(wasteCase)) =>
                run(async (onProgress) => {
                    if (!revision) return shareDraft(wasteCase, profile, kind, language, onProgress);
                    await shareIssued(revision, kind, language, onProgress);
                    return kind === 'sheet' && markExported(wasteCase, revision);
                }),
            shareSheets: (cases, language) =>
                run((onProgress) =>
                    shareIssuedSheets(cases, language, onProgress, (shared) =>
                        Promise.all(shared.map((wasteCase) => markExported(wasteCase))),
                    ),
                ),
            shareAttachment: (attachment) => run(() => shareAttachment(attachment)),
            shareList: ({ rows, names }, language) =>
                run((onProgress) => {
                    const cases = rows.map(({ id }) => store.get(id));
                    return shareArchive(cases, names, language, onProgress);
                }),
        };
    }, [store, profile, progress, reportAs]);

    return <ExportContext value={value}>{children}</ExportContext>;
};

/** One export runs at a time; `progress` is `{ done, total }` while it does, else null. */
export const useExports = () => useContext(ExportContext);
