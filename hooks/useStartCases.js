import { useCaseStore } from '../contexts/CasesContext';
import { useOpen } from './useOpen';

/** Gives the function that makes a draft of each seed, and opens them as one job. */
export function useStartCases() {
    const store = useCaseStore();
    const open = useOpen();
    return (seeds) => open('Job', { caseIds: seeds.map(store.create) });
}
