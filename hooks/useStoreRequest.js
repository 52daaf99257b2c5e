import { useCallback, useState } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import { BillingFault } from '../services/Billing';

const PATIENCE_MS = 8000;

/** Runs one request to the store. `problem` says why the last one gave no answer. */
export function useStoreRequest() {
    const { showFault } = useFeedback();
    const [state, setState] = useState({ busy: false, problem: null });

    const run = useCallback(
        async (request) => {
            setState({ busy: true, problem: null });
            // A late answer still counts: the request goes on behind the message.
            const timer = setTimeout(() => setState({ busy: false, problem: 'slow' }), PATIENCE_MS);
            let problem = null;
            try {
                await request();
            } catch (error) {
                if (error instanceof BillingFault) problem = error.reason;
                else showFault(error);
            }
            clearTimeout(timer);
            setState({ busy: false, problem });
        },
        [showFault],
    );

    return { ...state, run };
}
