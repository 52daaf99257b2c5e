import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCaseStore } from '../contexts/CasesContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { hasStoredCases } from '../services/caseStorage';

/** Whether a route with this `access` is `open` or `locked`, or `checking` while the stored cases are looked for. */
export function useAccess(access) {
    const { active } = useSubscription();
    const [hasCases, setHasCases] = useState(null);
    const dependsOnCases = access === 'archive' && !active;
    // A restore can bring the first cases.
    const loaded = useStore(useCaseStore(), (state) => dependsOnCases && state.loaded);

    // If storage cannot say, the archive opens and reports the failure: cases must never seem lost.
    useEffect(() => {
        if (dependsOnCases) hasStoredCases().then(setHasCases, () => setHasCases(true));
    }, [dependsOnCases, loaded]);

    if (access === 'free' || active) return 'open';
    if (!dependsOnCases) return 'locked';
    if (hasCases === null) return 'checking';
    return hasCases ? 'open' : 'locked';
}
