import { codesCitedIn } from './citedCodes.js';
import { followUpFor } from './followUp.js';
import { readHazard } from './hazard.js';
import { decidingClause, hasRole, likeliestOf, readNote, wordsUnder } from './note.js';
import { propose } from './proposal.js';
import { rankCodes } from './ranking.js';
import { EXCLUSIONS, NOTE_KINDS } from './readings.js';
import { explainAlternative, explainProposal } from './reasoning.js';
import { splitList } from './streams.js';
import { quoteOf, tokenise } from './tokens.js';

export const LEAST_CHANCE_OF = { exclusion: 0.5, possibleExclusion: 0.15, several: 0.5 };
const SILENCE = Object.fromEntries(NOTE_KINDS.map((kind) => [kind, kind === 'silent' ? 1 : 0]));

function noteOf({ read }, text) {
    const tokens = tokenise(text);
    return tokens.length > 0 ? readNote(read, text, tokens) : null;
}

const exclusionOf = ({ kinds }, least) =>
    EXCLUSIONS.reduce((sum, name) => sum + kinds[name], 0) >= least ? likeliestOf(EXCLUSIONS, kinds) : null;

/** The namer's scores for a note about one waste, with the `clues` that the rules add to them. */
function weighNote({ read, namer }, note, { state, answer, sharedWords = [] }) {
    const { hazard, words } = readHazard(note, read, { state, answer: answer?.hazard });
    const { tokens, text } = note;
    const clues = {
        ...codesCitedIn(quoteOf(text, tokens[0], tokens[tokens.length - 1])),
        note,
        hazard,
        state,
        scope: answer?.kind ?? answer?.origin ?? '',
        possibleExclusion: exclusionOf(note, LEAST_CHANCE_OF.possibleExclusion),
    };
    // A figure says which side a waste is on, not which waste it is.
    const stance = hazard.isOnlyElements ? 'silent' : hazard.stance;
    return { clues, ...namer.weigh([...words, ...sharedWords], stance) };
}

function resultOf({ namer }, { clues, scores, words }) {
    const ranking = rankCodes(namer, scores, clues);
    const proposal = propose(ranking, clues);
    if (!proposal) return null;
    return {
        code: proposal.code,
        reasoning: explainProposal(proposal, words, clues),
        confidence: proposal.confidence,
        alternatives: proposal.alternatives.map((code) => ({
            code,
            reasoning: explainAlternative(code, proposal, words),
        })),
        followUp: followUpFor(proposal, ranking, clues),
        figures: clues.hazard.rows,
    };
}

/** One item of a list, as a note of its own. It is read again only if something in it speaks of hazard. */
function itemNote({ read }, text, tokens) {
    if (tokens.some((token) => hasRole(token, 'clause'))) return readNote(read, text, tokens);
    return { text, tokens, kinds: SILENCE, leastKinds: SILENCE };
}

/** A result for each waste of a list. Wastes listed together tend to share an origin, so each sways the others. */
function streamsOf(model, note, answers = []) {
    const { heading, items } = splitList(note.tokens);
    if (items.length < 2) return null;
    const sharedWords = wordsUnder('silent', { tokens: heading });
    // A verdict in the heading is about every item.
    const sharedClause = heading.some((token) => hasRole(token, 'clause')) ? heading : [];
    const weighed = items.map((tokens, at) =>
        weighNote(model, itemNote(model, note.text, [...sharedClause, ...tokens]), {
            answer: answers[at],
            sharedWords,
        }),
    );
    const rankings = weighed.map(({ scores, clues }) => rankCodes(model.namer, scores, clues));

    return weighed.map((own, at) => {
        const chapterShares = {};
        for (const { leaders, chanceOf } of rankings.filter((_, other) => other !== at)) {
            for (const code of leaders) {
                const chapter = code.slice(0, 2);
                chapterShares[chapter] = (chapterShares[chapter] ?? 0) + chanceOf(code) / (items.length - 1);
            }
        }
        const text = quoteOf(note.text, items[at][0], items[at][items[at].length - 1]);
        return { text, code: null, ...resultOf(model, { ...own, clues: { ...own.clues, chapterShares } }) };
    });
}

/**
 * Proposes a code for a description, or returns null. `answer` replies to earlier results' `followUp`, by topic:
 * `{ origin: '1601', hazard: 'denied' }`. Its `streams` hold such an answer for each waste of a list.
 */
export function classify(model, text, state, answer) {
    const note = noteOf(model, text);
    if (!note || exclusionOf(note, LEAST_CHANCE_OF.exclusion)) return null;
    const whole = resultOf(model, weighNote(model, note, { state, answer }));
    const streams = note.kinds.several >= LEAST_CHANCE_OF.several && streamsOf(model, note, answer?.streams);
    const proposed = streams ? streams.filter(({ code }) => code) : [];
    if (new Set(proposed.map(({ code }) => code)).size < 2) return whole;
    const { text: _, ...first } = proposed[0];
    return { ...(whole ?? { ...first, confidence: 'low' }), streams };
}

/** Why a description gets no code, if it is outside waste law: `{ ground, quote }`, with one of EXCLUSIONS. Else null. */
export function findExclusion(model, text) {
    const note = noteOf(model, text);
    const ground = note && exclusionOf(note, LEAST_CHANCE_OF.exclusion);
    return ground ? { ground, quote: decidingClause(note) } : null;
}
