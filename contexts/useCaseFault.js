import { useCallback } from 'react';
import { useFeedback } from './FeedbackContext';
import { CaseFault } from '../domain/cases/fault';
import { i18n } from '../locales';

/** `reportAs(reason, title?)` makes a `catch` handler that shows the failure in words and resolves to false. */
export function useCaseFault() {
    const { showFault } = useFeedback();
    return useCallback(
        (usualReason, title) => (error) => {
            const reason = error instanceof CaseFault ? error.reason : usualReason;
            showFault(new Error(i18n.t(`cases.faults.${reason}`), { cause: error }), title);
            return false;
        },
        [showFault],
    );
}
