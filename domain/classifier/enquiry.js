// An enquiry is what the user has told the classifier: the text, the physical state and the questions answered.
import * as v from 'valibot';
import { PHYSICAL_STATES } from '../physicalStates.js';

/** The place of the note as a whole, beside the numbered wastes of a list. */
export const WHOLE_NOTE = -1;

export const enquirySchema = v.object({
    typed: v.string(),
    // The text that was last sent to the classifier, which the answers are about.
    asked: v.nullable(v.string()),
    state: v.nullable(v.picklist(PHYSICAL_STATES)),
    isOneWaste: v.boolean(),
    answers: v.array(
        v.object({ place: v.number(), topic: v.string(), options: v.array(v.string()), chosen: v.string() }),
    ),
});

export const EMPTY_ENQUIRY = { typed: '', asked: null, state: null, isOneWaste: false, answers: [] };

export const asking = (enquiry, text) =>
    text === enquiry.asked ? enquiry : { ...enquiry, asked: text, isOneWaste: false, answers: [] };

export const answersAt = (answers, place) => answers.filter((answer) => answer.place === place);

/** Records an answer, or with no `chosen` takes it back. Questions that followed from the old answer go with it. */
export function answering(enquiry, place, { topic, options }, chosen) {
    const own = answersAt(enquiry.answers, place);
    const changed = own.findIndex((answer) => answer.topic === topic);
    const dropped = changed < 0 ? [] : own.slice(changed);
    const kept = enquiry.answers.filter((answer) => !dropped.includes(answer));
    return { ...enquiry, answers: chosen ? [...kept, { place, topic, options, chosen }] : kept };
}

/** The answers as `LocalModel.classify` takes them. */
export function answerOf(answers) {
    const at = (place) => Object.fromEntries(answersAt(answers, place).map(({ topic, chosen }) => [topic, chosen]));
    const length = Math.max(WHOLE_NOTE, ...answers.map(({ place }) => place)) + 1;
    return { ...at(WHOLE_NOTE), streams: Array.from({ length }, (_, place) => at(place)) };
}

/** What a new case takes from a result, whichever code the user settles on. */
export const caseSeedOf = ({ code, confidence, reasoning }, text, state) => ({
    description: text,
    ...(state && { physicalState: state }),
    classification: { text, code, confidence, reasoning },
});
