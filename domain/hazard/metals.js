import { compoundFactor, defaultSubstance, ELEMENTS, substanceById, symbolOf } from './library.js';
import { doubtsOn, lower, upTo, without, ZERO } from './range.js';
import { measuredSubstances, termsAt } from './terms.js';

const chromiumViRange = (totals) =>
    totals.whole('Cr VI') ?? (totals.own('Cr') && !totals.chosenFor('Cr') ? upTo(totals.own('Cr'), 'chromium') : null);

const rangeOf = (id, totals) => (id === 'Cr VI' ? chromiumViRange(totals) : totals.whole(id));

function elementTerms(id, totals, compounds) {
    const chosen = totals.chosenFor(id);
    const substance = chosen ?? defaultSubstance(id);
    const reported = rangeOf(id, totals);
    if (!substance || !reported) return [];

    // The metal of a compound that the report gives as such must not be counted a second time.
    const bound = compounds
        .filter((compound) => compound.substance.element.symbol === symbolOf(id))
        .reduce((total, compound) => total.plus(compound.range.low.div(compound.substance.element.factor)), ZERO);
    const range = without(reported, bound);
    const { cautious, isMeasured } = ELEMENTS.compounds[symbolOf(id)] ?? {};
    const isAssumed = !chosen && !isMeasured;
    const termsAs = (compound, amount) =>
        termsAt(amount, compound, { factor: compoundFactor(id, compound), isAssumed });

    const terms = termsAs(substance, range);
    if (!isAssumed || cautious === substance.id) return [terms];
    const doubts = range.isFound ? [...range.doubts, ...doubtsOn(range, 'compound')] : range.doubts;
    return [{ ...terms, cautious: termsAs(substanceById(cautious), { ...range, doubts }).high }];
}

/** Each element as one compound. With no Cr VI result, total chromium is a ceiling for it. */
export function metalTerms(totals) {
    const compounds = measuredSubstances(totals).filter(({ substance }) => substance.element);
    return [...new Set([...totals.ids.filter(symbolOf), 'Cr VI'])].flatMap((id) => elementTerms(id, totals, compounds));
}

/** The chromates that the Cr VI could form with each metal. They exclude each other, so each needs a run of its own. */
export function chromateTerms(totals) {
    const chromium = chromiumViRange(totals);
    const { fromCrViMgKg, salts } = ELEMENTS.chromates;
    if (!chromium || chromium.high.lt(fromCrViMgKg) || totals.chosenFor('Cr VI')) return [];

    return salts.flatMap(({ id, metalPerCrVi }) => {
        const salt = substanceById(id);
        const { symbol, factor } = salt.element;
        const metal = totals.own(symbol);
        if (!metal || totals.chosenFor(symbol)) return [];
        const range = {
            ...upTo(chromium, totals.own('Cr VI') ? 'chromate' : 'chromium'),
            high: lower(metal.high, chromium.high.times(metalPerCrVi)),
        };
        return termsAt(range, salt, { factor, isAssumed: true }).high;
    });
}
