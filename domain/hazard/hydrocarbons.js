import { carbonRangeOf } from '../lab/groupNames.js';
import { foldText } from '../text.js';
import { substanceById } from './library.js';
import { added, doubtsOn, largest, less, lower, NOTHING, upTo, ZERO } from './range.js';
import { termsAt } from './terms.js';

const ASPIRATION = { class: 'Asp. Tox. 1', h: 'H304' };
const OTHER_HYDROCARBONS = { it: 'Idrocarburi diversi dai C5-C8', en: 'Hydrocarbons other than C5-C8' };

/** The products that hydrocarbons of known origin can be assessed as. */
export const KNOWN_PRODUCTS = ['diesel', 'petrol', 'kerosene', 'heavy-fuel-oil', 'base-oil', 'coal-tar', 'creosote'];

/** The most that bands with no carbon number in common come to. */
function mostApart(bands) {
    const chains = [];
    for (const { from, to, range } of [...bands].sort((a, b) => a.from - b.from)) {
        const before = largest([NOTHING, ...chains.filter((chain) => chain.to <= from).map((chain) => chain.range)]);
        chains.push({ to, range: added([before, range]) });
    }
    return largest(chains.map(({ range }) => range));
}

/** Bands are at least the sum of those that cannot overlap, and at most the sum of all. */
function bandsRange(bands) {
    const sum = added(bands.map(({ range }) => range));
    if (bands.length < 2) return sum;
    const apart = (...families) => mostApart(bands.filter(({ family }) => families.includes(family)));
    const { low } = largest([
        added([apart('aliphatic'), apart('aromatic')]),
        apart('aliphatic', null),
        apart('aromatic', null),
    ]);
    return { ...sum, low, doubts: [...sum.doubts, ...doubtsOn(sum, 'fractions')] };
}

/** The report's hydrocarbon lines, with their `total`: the largest reading that counts nothing twice. */
export function hydrocarbonsIn(totals) {
    const line = (fraction) => totals.own(`hydrocarbons-${fraction}`);
    const bands = totals
        .linesOf('hydrocarbons-band')
        .map(({ name, range }) => ({ ...carbonRangeOf(foldText(name)), range }));
    // A band may hold C5-C8 unless its name says that it starts above them.
    const heavyBands = bands.filter(({ from }) => from > 8);
    const withBandsOutside = (range, from, to) =>
        range && added([range, bandsRange(heavyBands.filter((band) => band.to <= from || band.from >= to))]);
    const [volatile, printedTotal] = [line('c5-c8'), line('total')];
    const light = largest([line('light'), bandsRange(bands.filter((band) => !heavyBands.includes(band)))]);
    const fromC10 = withBandsOutside(line('c10-c40'), 10, 40);
    const measuredHeavy = largest([fromC10, withBandsOutside(line('heavy'), 12, Infinity), bandsRange(heavyBands)]);
    const fats = totals.own('oils-and-fats');
    const heavy = measuredHeavy ?? (fats && !printedTotal ? upTo(fats, 'oilsAndFats') : null);

    const pairs = [
        [line('light'), line('heavy')],
        [volatile, fromC10],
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
