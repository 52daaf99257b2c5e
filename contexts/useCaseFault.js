import { useCallback } from 'react';
import { useFeedback } from './FeedbackContext';
import { CaseFault } from '../domain/cases/fault';
import { i18n } from '../locales';

/** `reportAs(reason)` makes a `catch` handler that shows the failure in words and resolves to false. */
export function useCaseFault() {
    const { showFault } = useFeedback();
    return useCallback(
        (usualReason) => (error) => {
            const reason = error instanceof CaseFault ? error.reason : usualReason;
            showFault(new Error(i18n.t(`cases.faults.${reason}`), { cause: error }));
            return false;
        },
        [showFault],
    );
}
