import { substanceById } from './library.js';
import { added, doubtsOn, largest, less, lower, NOTHING, upTo, ZERO } from './range.js';
import { termsAt } from './terms.js';

const ASPIRATION = { class: 'Asp. Tox. 1', h: 'H304' };
const OTHER_HYDROCARBONS = { it: 'Idrocarburi diversi dai C5-C8', en: 'Hydrocarbons other than C5-C8' };

/** The products that hydrocarbons of known origin can be assessed as. */
export const KNOWN_PRODUCTS = ['diesel', 'petrol', 'kerosene', 'heavy-fuel-oil', 'base-oil', 'coal-tar', 'creosote'];

// A carbon range may hold C5-C8 unless its name says that it starts above them.
const isHeavyBand = ({ name }) => {
    const [, below, carbons] = /([<≤]?)[\s=]*[ec]*\s*(\d+)/i.exec(name) ?? [];
    return !below && Number(carbons) > 8;
};

/** Carbon ranges may overlap or not, so they are at least the largest and at most their sum. */
function bandsRange(bands) {
    const ranges = bands.map(({ range }) => range);
    const sum = added(ranges);
    if (ranges.length < 2) return sum;
    return { ...sum, low: largest(ranges).low, doubts: [...sum.doubts, ...doubtsOn(sum, 'fractions')] };
}

/** The report's hydrocarbon lines, with their `total`: the largest reading that counts nothing twice. */
export function hydrocarbonsIn(totals) {
    const line = (fraction) => totals.own(`hydrocarbons-${fraction}`);
    const bands = totals.linesOf('hydrocarbons-band');
    const [volatile, printedTotal] = [line('c5-c8'), line('total')];
    const light = largest([line('light'), bandsRange(bands.filter((band) => !isHeavyBand(band)))]);
    const measuredHeavy = largest([line('c10-c40'), line('heavy'), bandsRange(bands.filter(isHeavyBand))]);
    const fats = totals.own('oils-and-fats');
    const heavy = measuredHeavy ?? (fats && !printedTotal ? upTo(fats, 'oilsAndFats') : null);

    const pairs = [
        [line('light'), line('heavy')],
        [volatile, line('c10-c40')],
    ].filter((pair) => pair.every(Boolean));
    const candidates = pairs.length ? pairs : [[largest([light, volatile]), heavy]];
    return {
        total: largest([printedTotal, light, volatile, heavy, ...candidates.map(added)]),
        volatile,
        light,
        heavy,
        printedTotal,
    };
}

/** The C5-C8 part. Unless it was measured, it is anything up to the lines that could hold it. */
export function volatilePart({ volatile, light, heavy, printedTotal }) {
    if (volatile) return volatile;
    const holder = light ?? (printedTotal && { ...printedTotal, high: less(printedTotal.high, heavy?.low ?? ZERO) });
    return holder ? upTo(holder, 'fractions') : NOTHING;
}

const withAspiration = (substance) => ({ ...substance, classification: [...substance.classification, ASPIRATION] });

/** Two terms at most: split any further, parts of one oil would fall under the cut-off. */
export function hydrocarbonTerms(hydrocarbons, origin) {
    const { total } = hydrocarbons;
    if (!total) return [];
    if (origin) return origin.substance ? [termsAt(total, origin.substance)] : [];

    const volatile = volatilePart(hydrocarbons);
    const lightEntry = withAspiration(substanceById('hydrocarbons-c5-c8'));
    const restEntry = { ...withAspiration(substanceById('hydrocarbons-c10-c40')), name: OTHER_HYDROCARBONS };
    const split = (light) => {
        const rest = { ...total, low: less(total.low, light.low), high: less(total.high, light.high) };
        return [termsAt(light, lightEntry), termsAt(rest, restEntry)];
    };
    const leastLight = split({ ...volatile, high: volatile.low, doubts: [] });
    const mostLight = split({ ...volatile, high: lower(volatile.high, total.high) });
    return leastLight.map((terms, index) => ({ ...terms, cautious: mostLight[index].high }));
}
