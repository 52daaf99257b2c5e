import loadWeights from '../data/classifier/loadWeights.cjs';
import { findHeading } from '../domain/catalogue/entries.js';
import { classify, findExclusion } from '../domain/classifier/classify.js';
import { HAZARD_ANSWERS } from '../domain/classifier/followUp.js';
import { LONGEST_DESCRIPTION } from '../domain/classifier/limits.js';
import { openModel } from '../domain/classifier/model.js';
import { isInForce } from '../domain/classifier/ranking.js';
import { answerQuestion, LONGEST_QUESTION } from '../domain/laws/assistant.js';
import { PHYSICAL_STATES } from '../domain/physicalStates.js';

const ATTEMPTS = 2;

export class ModelUnavailableError extends Error {}

let model;

function openedModel() {
    try {
        model ??= openModel(loadWeights());
        return model;
    } catch (cause) {
        throw new ModelUnavailableError('The classifier model is missing or damaged', { cause });
    }
}

function checkAnswer({ hazard, origin, kind, streams = [] }) {
    if (hazard && !HAZARD_ANSWERS.includes(hazard))
        throw new RangeError(`The answer on hazard must be one of: ${HAZARD_ANSWERS.join(', ')}`);
    for (const start of [origin, kind].filter(Boolean)) {
        if (!findHeading(start) && !isInForce(start))
            throw new RangeError(`The answer "${start}" is not a chapter, a subchapter or a code in force`);
    }
    streams.filter(Boolean).forEach(checkAnswer);
}

function checkInput(text, state, answer) {
    if (answer) checkAnswer(answer);
    if (typeof text !== 'string') throw new TypeError('The description must be a string');
    if (text.length > LONGEST_DESCRIPTION)
        throw new RangeError(`The description is over ${LONGEST_DESCRIPTION} characters`);
    if (state && !PHYSICAL_STATES.includes(state))
        throw new RangeError(`The state must be one of: ${PHYSICAL_STATES.join(', ')}`);
}

export const LocalModel = {
    /**
     * Resolves to `{ code, reasoning, confidence, alternatives, followUp, figures, streams? }`, or to null for "No reliable proposal".
     * Whatever model stands behind it, a code that is not in force is discarded and asked for once more.
     */
    async classify(text, state, answer) {
        checkInput(text, state, answer);
        for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
            const result = classify(openedModel(), text, state, answer);
            if (!result) return null;
            const alternatives = result.alternatives.filter(({ code }) => isInForce(code));
            if (isInForce(result.code)) return { ...result, alternatives };
        }
        return null;
    },

    /** Why `classify` gave null, if the description is outside waste law: `{ ground, quote }`. Otherwise null. */
    async exclusion(text) {
        checkInput(text);
        return findExclusion(openedModel(), text);
    },

    /**
     * Resolves to `{ text, citations }`, or to null when the library has no answer. Whatever model stands behind it,
     * an answer without a citation is discarded. Without a `language`, it answers in that of the question.
     */
    async answer(question, language) {
        if (typeof question !== 'string') throw new TypeError('The question must be a string');
        if (question.length > LONGEST_QUESTION)
            throw new RangeError(`The question is over ${LONGEST_QUESTION} characters`);
        const answer = answerQuestion(question, language);
        return answer?.citations.length > 0 ? answer : null;
    },
};
