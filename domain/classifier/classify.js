import { followUpFor } from './followUp.js';
import { propose } from './proposal.js';
import { isInForce, rankCodes } from './ranking.js';
import { explainAlternative, explainProposal } from './reasoning.js';
import { readDescription } from './terms.js';

// Six digits may be a date or a weight, so they count only when named as a code, starred, or spaced as the list does.
const CITED_CODE =
    /\b(?:cer|eer|ewc|low|cod(?:e|ice)?)\W{0,3}(?:\d\d[ .]?){3}(?!\d)|\b(?:\d\d[ .]?){3}\*|\b\d\d \d\d \d\d\b/gi;

const codesCitedIn = (text) =>
    (text.match(CITED_CODE) ?? []).map((cited) => cited.replace(/\D/g, '')).filter(isInForce);

/** An answer to the hazard question counts as a verdict on the whole waste, whatever the text says. */
const answeredHazard = (hazard, stance) => ({
    ...hazard,
    stance,
    kind: stance === 'stated' ? 'declared' : 'cleared',
    contested: false,
    answered: true,
});

/**
 * Proposes a code for a description, or returns null. `answer` replies to an earlier result's `followUp`:
 * `{ origin: '1601' }` or `{ hazard: 'stated' | 'denied' }`.
 */
export function classify(network, text, state, answer) {
    const description = readDescription(text);
    const hazard = answer?.hazard ? answeredHazard(description.hazard, answer.hazard) : description.hazard;
    const clues = { hazard, citedCodes: codesCitedIn(text), state, origin: answer?.origin };
    const { scores, words } = network.weigh(description);
    const ranking = rankCodes(network, scores, clues);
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
        followUp: answer ? null : followUpFor(proposal, ranking),
    };
}
