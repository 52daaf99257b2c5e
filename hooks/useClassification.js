import { useEffect, useMemo, useState } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import { answerOf } from '../domain/classifier/enquiry';
import { LocalModel, ModelUnavailableError } from '../services/LocalModel';

async function outcomeOf({ text, state, answers }) {
    try {
        const result = await LocalModel.classify(text, state, answerOf(answers));
        return result ? { result } : { exclusion: await LocalModel.exclusion(text) };
    } catch (error) {
        if (error instanceof ModelUnavailableError) return { unavailable: true };
        throw error;
    }
}

/** `{ text, state, answers }` with the classifier's `result`, its `exclusion` or `unavailable`. Null until asked. */
export function useClassification({ asked, state, answers }) {
    const { showFault } = useFeedback();
    const [outcome, setOutcome] = useState(null);
    const question = useMemo(() => asked && { text: asked, state, answers }, [asked, state, answers]);

    useEffect(() => {
        if (!question) return undefined;
        let isWanted = true;
        outcomeOf(question).then((found) => isWanted && setOutcome({ ...question, ...found }), showFault);
        return () => {
            isWanted = false;
        };
    }, [question, showFault]);

    return outcome?.text === asked ? outcome : null;
}
