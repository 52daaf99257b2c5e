import { codesCitedIn } from './citedCodes.js';
import { followUpFor } from './followUp.js';
import { readHazard } from './hazard.js';
import { exclusionOf, textOf } from './note.js';
import { propose } from './proposal.js';
import { rankCodes } from './ranking.js';
import { explainAlternative, explainProposal } from './reasoning.js';

// With this chance of being outside waste law, a note gets a code and a remark.
const POSSIBLE_EXCLUSION = 0.15;
const MOST_CONTEXT_WEIGHT = 4;

/** In a long message, the words around the waste share a fixed weight, so that they cannot drown its name. */
function withBoundedContext(words) {
    const isAround = ({ token: { roles } }) => roles.context + roles.aside > 0.5;
    const total = words.filter(isAround).reduce((sum, { weight }) => sum + weight, 0);
    if (total <= MOST_CONTEXT_WEIGHT) return words;
    return words.map((word) =>
        isAround(word) ? { ...word, weight: (word.weight * MOST_CONTEXT_WEIGHT) / total } : word,
    );
}

/** The namer's scores for a note about one waste, with the `clues` that the rules add to them. */
export function weighNote({ read, namer }, note, { state, answer, sharedWords = [] }) {
    const { hazard, words } = readHazard(note, read, { state, answer: answer?.hazard });
    const clues = {
        ...codesCitedIn(textOf(note)),
        note,
        hazard,
        state,
        scope: answer?.kind ?? answer?.origin ?? '',
        possibleExclusion: exclusionOf(note, POSSIBLE_EXCLUSION),
    };
    // A figure says which side a waste is on, not which waste it is.
    const stance = hazard.isOnlyElements ? 'silent' : hazard.stance;
    return { clues, ...namer.weigh(withBoundedContext([...words, ...sharedWords]), stance) };
}

/** The proposal for a weighed note as `classify` returns it, or null. */
export function resultOf({ namer }, { clues, words, ...weighed }) {
    const ranking = rankCodes(namer, weighed, clues);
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
