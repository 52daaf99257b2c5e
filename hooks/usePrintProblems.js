import { useEffect, useState } from 'react';
import { useProfile } from '../contexts/ProfileContext';
import { printSizeProblem } from '../services/caseExports';

/** By id, why each of these cases is too large to print, if it is. Signing checks again, so a failure here can pass. */
export function usePrintProblems(cases) {
    const { profile } = useProfile();
    const [problems, setProblems] = useState({});
    useEffect(() => {
        let isCurrent = true;
        const check = async (wasteCase) => [wasteCase.id, await printSizeProblem(wasteCase, profile).catch(() => null)];
        Promise.all(cases.map(check)).then((found) => isCurrent && setProblems(Object.fromEntries(found)));
        return () => void (isCurrent = false);
    }, [cases, profile]);
    return problems;
}
