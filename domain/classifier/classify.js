import { findEntry } from '../catalogue/entries.js';
import { followUpFor } from './followUp.js';
import { propose } from './proposal.js';
import { rankCodes } from './ranking.js';
import { explainAlternative, explainProposal } from './reasoning.js';
import { readDescription } from './terms.js';

const codesIn = (text) =>
    (text.match(/\b\d\d([ .]?)\d\d\1\d\d\b/g) ?? []).map((code) => code.replace(/\D/g, '')).filter(findEntry);

/** An answer to the hazard question counts as a verdict on the whole waste, whatever the text says. */
const answeredHazard = (hazard, stance) => ({
    ...hazard,
    stance,
    kind: stance === 'stated' ? 'condemned' : 'cleared',
    answered: true,
});

/**
 * Proposes a code for a description, or returns null. `answer` replies to an earlier result's `followUp`:
 * `{ origin: '1601' }` or `{ hazard: 'stated' | 'denied' }`.
 */
export function classify(network, text, state, answer) {
    const description = readDescription(text);
    const typedCodes = codesIn(text);
    const { scores, words } = network.weigh(description);
    if (typedCodes.length === 0 && !words.some(({ known }) => known) && words.length === 0) return null;

    const hazard = answer?.hazard ? answeredHazard(description.hazard, answer.hazard) : description.hazard;
    const clues = { hazard, typedCodes, state, origin: answer?.origin };
    const ranking = rankCodes(network, scores, clues);
    const proposal = propose(ranking, hazard);
    if (!proposal) return null;

    return {
        code: proposal.code,
        reasoning: explainProposal(proposal, words, clues),
        confidence: proposal.confidence,
        alternatives: proposal.alternatives.map((code) => ({
            code,
            reasoning: explainAlternative(code, proposal, words),
        })),
        followUp: answer ? null : followUpFor(proposal, ranking),
    };
}
