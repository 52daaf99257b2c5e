import { createContext, useContext, useMemo, useState } from 'react';
import { createArchive } from '../domain/cases/archive';
import { useCaseFault } from '../hooks/useCaseFault';
import { clearRemains, readCases, writeCase } from '../services/caseStore';

const ArchiveContext = createContext(null);

/** Reads the cases once, when they are first needed. After a failure, the next call tries again. */
function createLoader(archive, setState, reportAs) {
    let loading = null;
    async function read() {
        const { records, buriedIds, damagedCount } = await readCases();
        archive.fill(records);
        setState({ status: 'ready', damagedCount });
        await Promise.all(buriedIds.map(clearRemains)).catch(reportAs('leftovers'));
    }
    function fail() {
        loading = null;
        setState({ status: 'failed', damagedCount: 0 });
    }
    return () => (loading ??= read().catch(fail));
}

export const ArchiveProvider = ({ children }) => {
    const reportAs = useCaseFault();
    const [state, setState] = useState({ status: 'loading', damagedCount: 0 });
    const [archive] = useState(() => createArchive(writeCase));
    const [load] = useState(() => createLoader(archive, setState, reportAs));
    const value = useMemo(() => ({ ...state, archive, load }), [state, archive, load]);
    return <ArchiveContext value={value}>{children}</ArchiveContext>;
};

/** `{ archive, load, status, damagedCount }`. The status is `loading`, `ready` or `failed`. */
export const useArchive = () => useContext(ArchiveContext);
