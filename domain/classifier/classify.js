import { isBareList } from './listItems.js';
import { decidingClause, exclusionOf, readNote } from './note.js';
import { resultOf, weighNote } from './oneWaste.js';
import { LIST_CHANCE, streamsOf } from './streams.js';
import { tokenise } from './tokens.js';

function noteOf({ read }, text) {
    const tokens = tokenise(text);
    return tokens.length > 0 ? readNote(read, text, tokens) : null;
}

/**
 * Proposes a code for a description, or returns null. `answer` replies to earlier results' `followUp`, by topic:
 * `{ origin: '1601', hazard: 'denied' }`. Its `streams` hold such an answer for each waste of a list.
 */
export function classify(model, text, state, answer) {
    const note = noteOf(model, text);
    if (!note || exclusionOf(note)) return null;
    const isShown = note.kinds.several >= (isBareList(note.tokens) ? LIST_CHANCE.shownIfBare : LIST_CHANCE.shown);
    const streams =
        isShown || note.kinds.several >= LIST_CHANCE.doubted ? streamsOf(model, note, answer?.streams) : null;
    const { clues, ...weighed } = weighNote(model, note, { state, answer });
    const whole = resultOf(model, { ...weighed, clues: { ...clues, mayBeList: Boolean(streams) } });
    if (!streams || !isShown) return whole;
    const { text: _, ...first } = streams.find(({ code }) => code);
    return { ...(whole ?? { ...first, confidence: 'low' }), streams };
}

/** Why a description gets no code, if it is outside waste law: `{ ground, quote }`, with one of EXCLUSIONS. Else null. */
export function findExclusion(model, text) {
    const note = noteOf(model, text);
    const ground = note && exclusionOf(note);
    return ground ? { ground, quote: decidingClause(note) } : null;
}
